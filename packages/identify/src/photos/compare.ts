import type { TextLine } from "../reading/reading";
import { isWithin } from "../reading/region";
import { sumOf } from "../sum";
import type { PhotoFeatures, Sight } from "./features";
import { findFaces } from "./geometry";
import { sameness } from "./miniature";
import { areTwins, pairSpots } from "./pair-spots";
import { paletteLikeness } from "./palette";
import type { Lead } from "./photo-index";

/** How well a catalog photo fits a picture. */
export interface PhotoMatch {
  /** The spots that lie alike in both. Lettering is left out, and shared spots count in part. */
  ownSpots: number;
  /** The share of the photo's spots that were found on one face, lettering and all. */
  coverage: number;
  colorLikeness: number;
  sameness: number;
}

export interface Fit extends Omit<PhotoMatch, "ownSpots"> {
  setId: string;
  /** For each face that was found, the picture's spots on it. */
  faces: number[][];
  /** How many spots of a face prove nothing. */
  byChance: number;
}

/** Any few pairs fit some affine map. */
const PAIRS_BY_CHANCE = 2;
/** Twins that lie on no face are the same bricks built otherwise, and some of those line up too. */
const CHANCE_PER_STRAY_TWIN = 0.12;
/** How far beside a line a spot still shows mostly lettering, in sizes of the spot. */
const LETTERING_REACH = 2;
const MIN_LETTERS = 2;

/** Logos and warnings are the same on many boxes, and what they say has been read already. */
function spotsOnLettering({ turns: [upright] }: Sight, lines: readonly TextLine[]): boolean[] {
  const words = lines.filter(({ text }) => text.length >= MIN_LETTERS);
  return (upright?.places ?? []).map((place) =>
    words.some((word) => isWithin(word, place, LETTERING_REACH * place.size)),
  );
}

export function fitPhoto(sight: Sight, { setId, turn }: Lead, photo: PhotoFeatures): Fit {
  const spots = sight.turns[turn];
  const pairs = spots ? pairSpots(spots, photo) : [];
  const faces = findFaces(pairs);
  const placed = new Set(faces.flat());
  const strayTwins = pairs.filter((pair) => areTwins(pair) && !placed.has(pair));
  return {
    setId,
    faces: faces.map((face) => face.map(({ spot }) => spot)),
    byChance: PAIRS_BY_CHANCE + CHANCE_PER_STRAY_TWIN * strayTwins.length,
    coverage: (faces[0]?.length ?? 0) / (photo.places.length || 1),
    colorLikeness: paletteLikeness(photo.palette, sight.palette),
    sameness: sameness(sight.miniature, photo.miniature),
  };
}

/** Shares the picture's spots out among the photos that claim them. The result is by set. */
export function compareFits(
  fits: readonly Fit[],
  sight: Sight,
  lines: readonly TextLine[],
): Map<string, PhotoMatch> {
  const worstFirst = fits.toSorted((a, b) => a.faces.flat().length - b.faces.flat().length);
  const bestOfEachSet = [...new Map(worstFirst.map((fit) => [fit.setId, fit])).values()];

  const claims = new Map<number, number>();
  for (const spot of bestOfEachSet.flatMap(({ faces }) => faces.flat())) {
    claims.set(spot, (claims.get(spot) ?? 0) + 1);
  }
  const onLettering = spotsOnLettering(sight, lines);
  const worth = (spot: number): number => (onLettering[spot] ? 0 : 1 / (claims.get(spot) ?? 1));

  return new Map(
    bestOfEachSet.map(({ setId, faces, byChance, ...likeness }) => {
      const ownSpots = sumOf(faces, (face) => Math.max(0, sumOf(face, worth) - byChance));
      return [setId, { ...likeness, ownSpots }];
    }),
  );
}
