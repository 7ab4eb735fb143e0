import type { Brand, CatalogSet } from "@studshelf/core";

/** What a box may say about its set. */
export type SetFacts = Pick<
  CatalogSet,
  "id" | "brandId" | "setNumber" | "name" | "pieces" | "ean" | "theme"
>;

export interface IndexedSet extends SetFacts {
  withdrawn: boolean;
  /** Only the first `PHOTO_SUMMARY_BYTES` are kept in memory, so the rest may be left off. */
  photoFeatures: Uint8Array | null;
}

export interface CatalogPage {
  sets: IndexedSet[];
  cursor: string | undefined;
  more: boolean;
}

/** Asked before each identification, so that a new set needs no restart. */
export interface CatalogSource {
  brands(): Promise<readonly Brand[]>;
  changedSince(cursor: string | undefined): Promise<CatalogPage>;
  /** The whole features of those of a few sets that have a photo, by set. */
  wholeFeatures(setIds: string[]): Promise<Map<string, Uint8Array>>;
}
