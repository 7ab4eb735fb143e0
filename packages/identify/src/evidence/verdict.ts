import type { PhotoMatch } from "../photos/compare";
import type { BoxText } from "./box-text";
import type { KnownSet, KnownSets } from "./known-sets";
import { weighPhoto } from "./weigh-photo";
import { bearsAnotherNumber, mentionedSets, weighText } from "./weigh-text";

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
/** Two sets of different numbers that fit a picture equally well leave neither confident. */
const RIVALRY = 3;

function confidenceIn({ set, odds }: Suspect, suspects: readonly Suspect[]): number {
  const rival = suspects.find((other) => other.set.number !== set.number);
  // Sets of one number cast no doubt on the reading. They leave the user to pick the brand.
  const namesake = suspects.find((other) => other.set.number === set.number && other.set !== set);
  const against = Math.max(1 + RIVALRY * (rival?.odds ?? 0), namesake?.odds ?? 0);
  return Math.floor((100 * odds) / (odds + against)) / 100;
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
  return [...new Set([...mentionedSets(box, catalog), ...catalog.withIds(matches.keys())])]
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
