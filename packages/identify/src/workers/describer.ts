import type { Picture } from "../picture";

const FORMAT_VERSION = 1;

/** The version, then the share of each of 64 colours. */
export function describe({ pixels }: Picture): Uint8Array {
  const counts = new Float32Array(64);
  for (let at = 0; at < pixels.length; at += 3) {
    const bin = pixels.subarray(at, at + 3).reduce((sum, value) => sum * 4 + (value >> 6), 0);
    counts[bin] = (counts[bin] ?? 0) + 3 / pixels.length;
  }
  return Uint8Array.of(FORMAT_VERSION, ...counts.map((share) => 255 * Math.sqrt(share)));
}
