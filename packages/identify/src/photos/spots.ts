import { cv, type Mat, resized, withMats } from "../opencv";
import type { Place } from "./features";

/** One image of the pyramid, with `channels` values to a pixel. */
export interface Layer {
  width: number;
  height: number;
  channels: number;
  /** How many of the subject's pixels one of this layer's spans. */
  step: number;
  values: Float32Array;
}

/** A blob that is found again when the subject is seen from nearer, farther or a little aside. */
export interface Spot extends Place {
  strength: number;
  /** The subject, blurred to suit the spot's size. */
  grey: Layer;
  color: Layer;
}

const LEVELS_PER_OCTAVE = 3;
const FIRST_BLUR = 1.2;
const CAMERA_BLUR = 0.5;
/** How far a blur's kernel reaches, in standard deviations. */
const KERNEL_REACH = 2.5;
const MIN_CONTRAST = 1.5;
const MAX_ELONGATION = 12;
const MIN_OCTAVE_SIDE = 16;
const BORDER = 3;
/** Large spots survive a change of view better, so size adds to strength. */
const SIZE_PREFERENCE = 0.75;

function blurAt(level: number): number {
  return FIRST_BLUR * 2 ** (level / LEVELS_PER_OCTAVE);
}

function layerOf(mat: Mat, step: number): Layer {
  const values = new Float32Array(mat.depth() === cv.CV_32F ? mat.data32F : mat.data);
  return { width: mat.cols, height: mat.rows, channels: mat.channels(), step, values };
}

function beatsAround(value: number, { values, width }: Layer, at: number): boolean {
  for (let row = at - width; row <= at + width; row += width) {
    for (let near = row - 1; near <= row + 1; near++) {
      if ((values[near] ?? 0) * value > value * value) return false;
    }
  }
  return true;
}

/** Where the parabola through three neighbours peaks, from -0.5 to 0.5. */
function peakOffset(before: number, middle: number, after: number): number {
  return (before - after) / (2 * (before - 2 * middle + after)) || 0;
}

function peaks(
  finer: Layer,
  layer: Layer,
  coarser: Layer,
  level: number,
): Omit<Spot, "grey" | "color">[] {
  const { values, width, height, step } = layer;
  const found = [];
  for (let y = BORDER; y < height - BORDER; y++) {
    for (let x = BORDER; x < width - BORDER; x++) {
      const at = y * width + x;
      const value = values[at] ?? 0;
      if (Math.abs(value) < MIN_CONTRAST || !beatsAround(value, layer, at)) continue;
      if (!beatsAround(value, finer, at) || !beatsAround(value, coarser, at)) continue;
      if (liesOnEdge(layer, at)) continue;
      const right = peakOffset(values[at - 1] ?? 0, value, values[at + 1] ?? 0);
      const down = peakOffset(values[at - width] ?? 0, value, values[at + width] ?? 0);
      const larger = peakOffset(finer.values[at] ?? 0, value, coarser.values[at] ?? 0);
      const size = blurAt(level + larger) * step;
      const strength = Math.abs(value) * size ** SIZE_PREFERENCE;
      found.push({ x: (x + right + 0.5) * step, y: (y + down + 0.5) * step, size, strength });
    }
  }
  return found;
}

/** A peak on a straight edge could as well be anywhere along it. */
function liesOnEdge({ values, width }: Layer, at: number): boolean {
  const near = (right: number, down: number): number => values[at + right + down * width] ?? 0;
  const across = near(-1, 0) + near(1, 0) - 2 * near(0, 0);
  const upright = near(0, -1) + near(0, 1) - 2 * near(0, 0);
  const diagonal = (near(1, 1) + near(-1, -1) - near(1, -1) - near(-1, 1)) / 4;
  return (across + upright) ** 2 >= MAX_ELONGATION * (across * upright - diagonal ** 2);
}

function spotsOfOctave(image: Mat, color: Layer, step: number): Spot[] {
  return withMats((own) => {
    const [grey, next, difference] = [own(new cv.Mat()), own(new cv.Mat()), own(new cv.Mat())];
    cv.cvtColor(image, next, cv.COLOR_RGB2GRAY);
    next.convertTo(grey, cv.CV_32F);
    const greys: Layer[] = [];
    const differences: Layer[] = [];
    for (let level = 0; level < LEVELS_PER_OCTAVE + 3; level++) {
      const blur = Math.sqrt(blurAt(level) ** 2 - (level ? blurAt(level - 1) : CAMERA_BLUR) ** 2);
      const taps = 2 * Math.ceil(KERNEL_REACH * blur) + 1;
      cv.GaussianBlur(grey, next, new cv.Size(taps, taps), blur);
      cv.subtract(next, grey, difference);
      next.copyTo(grey);
      if (level) differences.push(layerOf(difference, step));
      if (level < LEVELS_PER_OCTAVE) greys.push(layerOf(grey, step));
    }
    return greys.flatMap((grey, level) => {
      const [finer, layer, coarser] = differences.slice(level);
      const found = finer && layer && coarser ? peaks(finer, layer, coarser, level + 1) : [];
      return found.map((peak) => ({ ...peak, grey, color }));
    });
  });
}

/** The strongest peaks of a difference-of-Gaussians pyramid, as in SIFT, the strongest first. */
export function findSpots(subject: Mat, count: number): Spot[] {
  return withMats((own) => {
    let spots: Spot[] = [];
    let image = subject;
    for (let step = 1; Math.min(image.cols, image.rows) >= MIN_OCTAVE_SIDE; step *= 2) {
      const [width, height] = [image.cols >> 1, image.rows >> 1];
      const even = own(image.roi(new cv.Rect(0, 0, 2 * width, 2 * height)));
      const half = own(resized(even, width, height));
      spots = spots.concat(spotsOfOctave(image, layerOf(half, 2 * step), step));
      image = half;
    }
    return spots.sort((a, b) => b.strength - a.strength).slice(0, count);
  });
}
