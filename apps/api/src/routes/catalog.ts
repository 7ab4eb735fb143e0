import { type catalogContract, Failure, SET_NOT_IN_CATALOG, UNKNOWN_BRAND } from "@studshelf/core";
import type { Handlers } from "../http/handlers";
import type { Parts } from "../parts";

export function catalogRoutes({
  stores: { catalog },
  brands,
}: Parts): Handlers<typeof catalogContract> {
  async function brandId(name: string): Promise<string> {
    const brand = await brands.find(name);
    if (!brand) throw new Failure("not_found", UNKNOWN_BRAND);
    return brand.id;
  }

  return {
    brands: async () => ({ items: await catalog.brands() }),

    searchCatalog: async ({ query: { q, brand } }) => ({
      items: await catalog.search(q, brand ? await brandId(brand) : undefined),
    }),

    async lookUpSet({ query }) {
      const set = await catalog.lookUp({
        brandId: await brandId(query.brand),
        setNumber: query.number,
      });
      if (!set) throw new Failure("not_found", SET_NOT_IN_CATALOG);
      return set;
    },

    nearNumbers: async ({ query }) => ({
      items: await catalog.near({ brandId: await brandId(query.brand), setNumber: query.number }),
    }),
  };
}
