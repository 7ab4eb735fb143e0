import type { PhotoMatch } from "../photos/compare";
import type { BoxText } from "./box-text";

/** What spots can add at most to the logarithm of the odds: sets of one series share many parts. */
const MAX_SPOTS_WEIGHT = 11;
/** The spots that earn half of that, in a picture of just the photo's colours. */
const SPOTS_FOR_HALF = 4;
/** A brand's boxes share frames and badges, so it takes more where the picture shows one. */
const SPOTS_FOR_HALF_ON_BOX = 10;
/** Finding all of a photo, and not only a part, tells it from the others of its series. */
const COVERAGE_WEIGHT = 6;
const SAMENESS_WEIGHT = 6.5;

/** Colour is no evidence by itself; it only says how much the spots are to be trusted. */
export function weighPhoto(
  { ownSpots, coverage, colorLikeness, sameness }: PhotoMatch,
  { brandsNamed, brandsHinted }: BoxText,
): number {
  const half = brandsNamed.size || brandsHinted.size ? SPOTS_FOR_HALF_ON_BOX : SPOTS_FOR_HALF;
  const spots = ownSpots * colorLikeness ** 2;
  return (
    (MAX_SPOTS_WEIGHT * spots) / (spots + half) +
    COVERAGE_WEIGHT * coverage ** 2 +
    SAMENESS_WEIGHT * sameness
  );
}
