import { cv, type Mat, matOf, type Own, resized } from "../opencv";
import type { Picture } from "../picture";

/** A pixel whose channels are all above this belongs to a studio's white backdrop. */
export const BACKDROP_LEVEL = 235;

const MARGIN = 0.04;
const MAX_ENLARGEMENT = 2;

interface Subject {
  image: Mat;
  /** Where it was cut from the picture, and by how much it was then enlarged. */
  left: number;
  top: number;
  zoom: number;
}

/** The picture without its white surround, brought to about `area` pixels. */
export function subjectOf(picture: Picture, area: number, own: Own): Subject {
  const { width, height, pixels } = picture;
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 3) {
      const darkest = Math.min(pixels[at] ?? 0, pixels[at + 1] ?? 0, pixels[at + 2] ?? 0);
      if (darkest > BACKDROP_LEVEL) continue;
      left = Math.min(left, x);
      right = Math.max(right, x + 1);
      top = Math.min(top, y);
      bottom = y + 1;
    }
  }
  const span = (from: number, to: number, side: number): [start: number, length: number] => {
    const margin = Math.ceil(MARGIN * Math.max(right - left, bottom - top));
    const start = Math.max(0, from - margin);
    return from < to ? [start, Math.min(side, to + margin) - start] : [0, side];
  };
  const [[x, across], [y, down]] = [span(left, right, width), span(top, bottom, height)];
  const subject = own(own(matOf(picture)).roi(new cv.Rect(x, y, across, down)));
  const zoom = Math.min(MAX_ENLARGEMENT, Math.sqrt(area / (across * down)));
  const image = own(resized(subject, Math.ceil(across * zoom), Math.ceil(down * zoom)));
  return { image, left: x, top: y, zoom };
}
