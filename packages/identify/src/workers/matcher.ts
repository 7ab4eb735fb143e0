import type { Brand } from "@studshelf/core";
import type { CatalogPage } from "../catalog-source";
import { sortReading } from "../evidence/box-text";
import { KnownSets } from "../evidence/known-sets";
import { type Identification, reachVerdict } from "../evidence/verdict";
import type { Reading } from "../reading/reading";

const knownSets = new KnownSets();
/** Kept here with what it stands for, so that a thread that replaces a dead one starts over. */
let cursor: string | undefined;

export function learnedUntil(): string | undefined {
  return cursor;
}

export function learn({ after, page }: { after: string | undefined; page: CatalogPage }): void {
  if (after !== cursor) return;
  for (const set of page.sets) {
    if (set.withdrawn) knownSets.remove(set.id);
    else knownSets.put(set);
  }
  cursor = page.cursor ?? cursor;
}

export function judge(found: { reading: Reading; brands: readonly Brand[] }): Identification[] {
  return reachVerdict(knownSets, sortReading(found.reading, found.brands));
}
