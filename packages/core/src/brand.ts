import { z } from "zod";
import { searchWords, squeeze } from "./text";

export const LEGO_ID = "lego";
export const OTHER_BRAND_ID = "other";

export const UNKNOWN_BRAND = "That brand is not known. Choose another one.";

export const brandIdSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,59}$/, "Choose a brand");

export const brandSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    isFeatured: z.boolean(),
    isMainstream: z.boolean(),
    aliases: z.array(z.string()),
  })
  .meta({ id: "Brand" });

export type Brand = z.infer<typeof brandSchema>;

export function brandSlug(name: string): string {
  return searchWords(name).join("-");
}

/** Finds a brand by its id, name or an alias, whatever the case, spaces and hyphens. */
export function brandFinder(brands: readonly Brand[]): (name: string) => Brand | undefined {
  const keyOf = (name: string): string => squeeze(name.replace(/[®™]/g, ""));
  const byName = new Map(
    brands.flatMap((brand) =>
      [brand.id, brand.name, ...brand.aliases].map((name) => [keyOf(name), brand] as const),
    ),
  );
  return (name) => byName.get(keyOf(name));
}

/** Featured brands, then LEGO, then the rest by name, with "Other" last. */
export function sortBrands(brands: readonly Brand[]): Brand[] {
  const rank = (brand: Brand): number =>
    [brand.isFeatured, brand.isMainstream, brand.id !== OTHER_BRAND_ID, true].indexOf(true);
  return [...brands].sort((a, b) => rank(a) - rank(b) || (a.id < b.id ? -1 : 1));
}
