import type { Brand, Status } from "@studshelf/core";
import type { Spelling } from "../cells/spelling";
import type { Collection } from "../collection";
import type { Mapping } from "../columns/roles";
import type { Sheet } from "../read/sheet";

/** All that the user can decide about an import. */
export interface ImportChoices {
  mapping: Mapping;
  /** For rows without a brand. */
  brandId: string | undefined;
  /** For rows whose status is missing or unknown. */
  status: Status;
  /** For prices without a currency. */
  currency: string;
  /** The brand id for each `UnknownBrand.key`. */
  brandMatches: ReadonlyMap<string, string>;
  /** The answers to `ImportPlan.questions`, by column. */
  spellings: ReadonlyMap<number, Spelling>;
}

/** What an import goes into. */
export interface ImportTarget {
  collection: Collection;
  brands: readonly Brand[];
  /** The `addedAt` of rows that bring none. */
  now: string;
}

export function suggestChoices(sheet: Sheet, currency: string): ImportChoices {
  return {
    mapping: sheet.suggestedMapping,
    brandId: sheet.layout?.brandId,
    status: "backlog",
    currency,
    brandMatches: new Map(),
    spellings: new Map(),
  };
}
