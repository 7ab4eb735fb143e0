import type { TextLine } from "../reading/reading";
import { isWithin } from "../reading/region";
import { sumOf } from "../sum";
import type { PhotoFeatures, Sight } from "./features";
import { findFaces, type Pair } from "./geometry";
import { pairSpots } from "./pair-spots";
import { paletteLikeness } from "./palette";
import type { Lead } from "./photo-index";

/** How well a catalog photo fits a picture. */
export interface PhotoMatch {
  /** The spots that lie alike in both. Lettering is left out, and shared spots count in part. */
  ownSpots: number;
  /** The share of the photo's spots that were found on one face, lettering and all. */
  coverage: number;
  colorLikeness: number;
}

/** Any few pairs fit some affine map. */
const PAIRS_BY_CHANCE = 2.5;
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

/** Compares a picture with the photo of each lead; the result is by set. */
export function comparePhotos(
  sight: Sight,
  lines: readonly TextLine[],
  leads: readonly Lead[],
  photos: ReadonlyMap<string, PhotoFeatures>,
): Map<string, PhotoMatch> {
  const fits = [...photos].map(([setId, photo]) => {
    const [faces = []] = sight.turns
      .filter((_, turn) => leads.some((lead) => lead.setId === setId && lead.turn === turn))
      .map((spots) => findFaces(pairSpots(spots, photo)))
      .sort((a, b) => b.flat().length - a.flat().length);
    return { setId, photo, faces };
  });

  const claims = new Map<number, number>();
  for (const { spot } of fits.flatMap(({ faces }) => faces.flat())) {
    claims.set(spot, (claims.get(spot) ?? 0) + 1);
  }
  const onLettering = spotsOnLettering(sight, lines);
  const worth = ({ spot }: Pair): number => (onLettering[spot] ? 0 : 1 / (claims.get(spot) ?? 1));

  return new Map(
    fits.map(({ setId, photo, faces }) => [
      setId,
      {
        ownSpots: sumOf(faces, (face) => Math.max(0, sumOf(face, worth) - PAIRS_BY_CHANCE)),
        coverage: (faces[0]?.length ?? 0) / (photo.places.length || 1),
        colorLikeness: paletteLikeness(photo.palette, sight.palette),
      },
    ]),
  );
}
