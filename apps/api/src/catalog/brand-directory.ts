import { type Brand, brandFinder, Failure, UNKNOWN_BRAND } from "@studshelf/core";
import type { CatalogStore } from "../stores/catalog";

export interface BrandDirectory {
  /** By id, name or alias. */
  find(name: string): Promise<Brand | undefined>;
  /** All brand ids, fresh enough to judge `wanted`. */
  ids(wanted: string[]): Promise<ReadonlySet<string>>;
  /** Fails unless a brand has this id. */
  require(id: string): Promise<void>;
}

/** Brands are only ever added, so the remembered ones are read again on a miss alone. */
export function brandDirectory(catalog: Pick<CatalogStore, "brands">): BrandDirectory {
  let known = { find: brandFinder([]), ids: new Set<string>() };

  async function reload(): Promise<typeof known> {
    const brands = await catalog.brands();
    known = { find: brandFinder(brands), ids: new Set(brands.map((brand) => brand.id)) };
    return known;
  }

  const ids: BrandDirectory["ids"] = async (wanted) =>
    (wanted.every((id) => known.ids.has(id)) ? known : await reload()).ids;

  return {
    ids,
    find: async (name) => known.find(name) ?? (await reload()).find(name),
    async require(id) {
      if (!(await ids([id])).has(id)) throw new Failure("invalid", UNKNOWN_BRAND);
    },
  };
}
