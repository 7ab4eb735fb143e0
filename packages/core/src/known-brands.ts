import { type Brand, brandSlug, LEGO_ID, sortBrands } from "./brand";

const FEATURED = ["Mould King", "Lumibricks"];

/** Each brand's name, then its aliases. */
const NAMES: readonly (readonly [name: string, ...aliases: string[]])[] = [
  ["BlueBrixx"],
  ["CaDA", "Double Eagle"],
  ["COBI"],
  ["LEGO"],
  ["Lumibricks", "Funwhole"],
  ["Mould King", "Mold King"],
  ["nanoblock"],
  ["Other"],
  ["Pantasy"],
  ["Reobrix"],
  ["Sluban"],
];

/** The brands that every server starts with, and that a device knows before its first sync. */
export const KNOWN_BRANDS: readonly Brand[] = sortBrands(
  NAMES.map(([name, ...aliases]) => {
    const id = brandSlug(name);
    return { id, name, aliases, isFeatured: FEATURED.includes(name), isMainstream: id === LEGO_ID };
  }),
);
