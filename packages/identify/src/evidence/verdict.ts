import type { PhotoMatch } from "../photos/compare";
import type { BoxText } from "./box-text";
import type { KnownSet, KnownSets } from "./known-sets";
import { weighPhoto } from "./weigh-photo";
import { bearsAnotherNumber, isMentioned, weighText } from "./weigh-text";

export interface Identification {
  catalogSetId: string;
  confidence: number;
}

interface Suspect {
  set: KnownSet;
  odds: number;
}

/** The logarithm of the odds for a set before any evidence. */
const PRIOR = -6;
/** Boxes of a series look alike, so no likeness outweighs a number that says otherwise. */
const PHOTO_AGAINST_NUMBER = 6.5;
const MAX_CANDIDATES = 3;
const MIN_CONFIDENCE = 0.01;
/**
 * Two sets that fit a picture equally well leave neither confident, unless they share their number:
 * then the box was read right, and the user is to pick the brand.
 */
const RIVALRY_OF_OTHER_NUMBERS = 3;

function confidenceIn(suspect: Suspect, suspects: readonly Suspect[]): number {
  const rivals = suspects
    .filter((other) => other !== suspect)
    .map(
      ({ set, odds }) => odds * (set.number === suspect.set.number ? 1 : RIVALRY_OF_OTHER_NUMBERS),
    );
  const chance = suspect.odds / (1 + suspect.odds + Math.max(0, ...rivals));
  return Math.floor(chance * 100) / 100;
}

function oddsOf(set: KnownSet, box: BoxText, catalog: KnownSets, match?: PhotoMatch): number {
  const limit = bearsAnotherNumber(set, box) ? PHOTO_AGAINST_NUMBER : Number.POSITIVE_INFINITY;
  const photoWeight = match ? Math.min(limit, weighPhoto(match, box)) : 0;
  return Math.exp(PRIOR + weighText(set, box, catalog) + photoWeight);
}

/** Every set for which anything speaks, the likeliest first. */
export function rankSuspects(
  catalog: KnownSets,
  box: BoxText,
  matches: ReadonlyMap<string, PhotoMatch>,
): Suspect[] {
  return catalog
    .all()
    .filter((set) => matches.has(set.id) || isMentioned(set, box, catalog))
    .map((set) => ({ set, odds: oddsOf(set, box, catalog, matches.get(set.id)) }))
    .sort((a, b) => b.odds - a.odds);
}

export function verdictOn(suspects: readonly Suspect[]): Identification[] {
  return suspects
    .slice(0, MAX_CANDIDATES)
    .map((suspect) => ({
      catalogSetId: suspect.set.id,
      confidence: confidenceIn(suspect, suspects),
    }))
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE);
}
