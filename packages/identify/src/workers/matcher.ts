import type { Brand } from "@studshelf/core";
import type { CatalogPage } from "../catalog-source";
import { sortReading } from "../evidence/box-text";
import { KnownSets } from "../evidence/known-sets";
import { type Identification, rankSuspects, verdictOn } from "../evidence/verdict";
import { compareFits, type Fit } from "../photos/compare";
import { sightOf } from "../photos/extract";
import type { Sight } from "../photos/features";
import { type Lead, PhotoIndex } from "../photos/photo-index";
import type { Picture } from "../picture";
import { quarterTurnsOf, type Reading } from "../reading/reading";

export { fit } from "./fit";

interface Read {
  reading: Reading;
  brands: readonly Brand[];
}

interface Seen {
  sight: Sight;
  leads: Lead[];
}

const LEADS_BY_TEXT = 5;

const knownSets = new KnownSets();
const photoIndex = new PhotoIndex();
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
    photoIndex.put(set.id, set.withdrawn ? null : set.photoFeatures);
  }
  cursor = page.cursor ?? cursor;
}

export function look(picture: Picture): Seen {
  const sight = sightOf(picture);
  return { sight, leads: photoIndex.leadsFor(sight) };
}

export function leadsInText({ reading, brands }: Read): Lead[] {
  const turn = quarterTurnsOf(reading);
  return rankSuspects(knownSets, sortReading(reading, brands), new Map())
    .slice(0, LEADS_BY_TEXT)
    .map(({ set }) => ({ setId: set.id, turn }));
}

export function judge({
  reading,
  brands,
  sight,
  fits,
}: Read & { sight: Sight; fits: Fit[] }): Identification[] {
  const matches = compareFits(fits, sight, reading.lines);
  return verdictOn(rankSuspects(knownSets, sortReading(reading, brands), matches));
}
