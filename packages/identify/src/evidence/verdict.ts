import type { BoxText } from "./box-text";
import type { KnownSet, KnownSets } from "./known-sets";
import { isMentioned, weighText } from "./weigh-text";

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

export function reachVerdict(catalog: KnownSets, box: BoxText): Identification[] {
  const suspects = catalog
    .all()
    .filter((set) => isMentioned(set, box, catalog))
    .map((set) => ({ set, odds: Math.exp(PRIOR + weighText(set, box, catalog)) }))
    .sort((a, b) => b.odds - a.odds);
  return suspects
    .slice(0, MAX_CANDIDATES)
    .map((suspect) => ({
      catalogSetId: suspect.set.id,
      confidence: confidenceIn(suspect, suspects),
    }))
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE);
}
