import { withMats } from "../opencv";
import type { Picture } from "../picture";
import { describeSpots } from "./descriptor";
import type { PhotoFeatures, Sight } from "./features";
import { miniatureOf } from "./miniature";
import { paletteOf } from "./palette";
import { findSpots } from "./spots";
import { subjectOf } from "./subject";

const CATALOG_PIXELS = 180_000;
const CATALOG_SPOTS = 600;
/** More than of a catalog photo, since the set may fill only a part of a user's picture. */
const SIGHT_PIXELS = 500_000;
/** Most pictures are upright, so the other turns get less of the time. */
const SPOTS_BY_TURN = [1500, 450, 450, 450];

export function featuresOf(photo: Picture): PhotoFeatures {
  return withMats((own) => {
    const { image } = subjectOf(photo, CATALOG_PIXELS, own);
    const spots = findSpots(image, CATALOG_SPOTS);
    return {
      places: spots,
      descriptors: describeSpots(spots, 0),
      palette: paletteOf(image),
      miniature: miniatureOf(image),
    };
  });
}

export function sightOf(picture: Picture): Sight {
  return withMats((own) => {
    const { image, left, top, zoom } = subjectOf(picture, SIGHT_PIXELS, own);
    const allSpots = findSpots(image, Math.max(...SPOTS_BY_TURN));
    const turns = SPOTS_BY_TURN.map((count, turn) => {
      const spots = allSpots.slice(0, count);
      const angle = (turn * Math.PI) / 2;
      const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
      const places = spots.map((spot) => {
        const [x, y] = [left + spot.x / zoom, top + spot.y / zoom];
        return { x: x * cos + y * sin, y: y * cos - x * sin, size: spot.size / zoom };
      });
      return { places, descriptors: describeSpots(spots, angle) };
    });
    return { turns, palette: paletteOf(image), miniature: miniatureOf(image) };
  });
}
