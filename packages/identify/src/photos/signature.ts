/**
 * The signs of the descriptors' values, two 32-bit words to a spot. Each value is about as often
 * positive as negative, so spots that look alike differ in few of these bits.
 */
export function signaturesOf(descriptors: Int8Array): Int32Array {
  const words = new Int32Array(descriptors.length >> 5);
  for (let at = 0; at < words.length; at++) {
    let word = 0;
    for (let bit = 0; bit < 32; bit++) word |= ((descriptors[32 * at + bit] ?? 0) >>> 31) << bit;
    words[at] = word;
  }
  return words;
}

/** How many bits are set in two words together. */
export function countBits(first: number, second: number): number {
  const a = (first - ((first >>> 1) & 0x55555555)) | 0;
  const b = (second - ((second >>> 1) & 0x55555555)) | 0;
  const nibbles =
    (a & 0x33333333) + ((a >>> 2) & 0x33333333) + (b & 0x33333333) + ((b >>> 2) & 0x33333333);
  return Math.imul((nibbles & 0x0f0f0f0f) + ((nibbles >>> 4) & 0x0f0f0f0f), 0x01010101) >>> 24;
}
