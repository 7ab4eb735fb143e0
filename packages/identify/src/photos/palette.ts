import type { Mat } from "../opencv";
import { PALETTE_BYTES } from "./features";
import { BACKDROP_LEVEL } from "./subject";

const LEVELS = Math.cbrt(PALETTE_BYTES);

/** For each colour, the root of its share of the subject, from 0 to 255. */
export function paletteOf({ data }: Mat): Uint8Array {
  const counts = new Float32Array(PALETTE_BYTES);
  const level = (value: number): number => (value * LEVELS) >> 8;
  let total = 0;
  for (let at = 0; at < data.length; at += 3) {
    const red = data[at] ?? 0;
    const green = data[at + 1] ?? 0;
    const blue = data[at + 2] ?? 0;
    if (Math.min(red, green, blue) > BACKDROP_LEVEL) continue;
    const color = (level(red) * LEVELS + level(green)) * LEVELS + level(blue);
    counts[color] = (counts[color] ?? 0) + 1;
    total++;
  }
  return Uint8Array.from(counts, (count) => Math.round(255 * Math.sqrt(count / (total || 1))));
}

/** From 0 for no colour in common to 1 for the same shares (the Bhattacharyya coefficient). */
export function paletteLikeness(a: Uint8Array, b: Uint8Array): number {
  let sum = 0;
  for (let at = 0; at < PALETTE_BYTES; at++) sum += (a[at] ?? 0) * (b[at] ?? 0);
  return sum / 255 ** 2;
}
