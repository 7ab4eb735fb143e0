import { DESCRIPTOR_BYTES, type Place } from "./features";
import { fromRoughPlace, type PhotoSummary } from "./format";
import { countBits, signaturesOf } from "./signature";

interface Neighbor {
  photo: number;
  place: Place;
}

interface Hit {
  bits: number;
  photo: number;
  roughPlace: number;
}

/** A spot is filed under this many of its signature's first bits. */
const KEY_BITS = 16;
const KEYS = 1 << KEY_BITS;
const KEY_MASK = KEYS - 1;
/** The photo; the signature's first word, with the rough place where the key was; its second. */
const WORDS_PER_SPOT = 3;
/** Filing moves the whole index, so it is done for many photos at once. */
const PHOTOS_PER_FILING = 4000;
/** Room that is never written to takes no memory. */
const SPARE_FACTOR = 3;
/** A search also tries every flip of the key's least certain bits. */
const DOUBTFUL_BITS = 5;
const MAX_DIFFERING_BITS = 13;
/** Bounds the time of a search. The keys that it passes over are too common to tell much. */
const MAX_SPOTS_SEARCHED = 5000;
const MAX_NEIGHBORS = 16;

function keysNear(descriptor: Int8Array, key: number): number[] {
  // Each entry is a bit's certainty and then its number, so that a plain sort ranks the bits.
  const ranked = new Uint16Array(KEY_BITS)
    .map((_, bit) => Math.abs(descriptor[bit] ?? 0) * KEY_BITS + bit)
    .sort();
  const keys = [key];
  for (let rank = 0; rank < DOUBTFUL_BITS; rank++) {
    const flip = 1 << ((ranked[rank] ?? 0) % KEY_BITS);
    keys.push(...keys.map((near) => near ^ flip));
  }
  return keys;
}

function wordsByKey(photos: PhotoSummary[]): Int32Array {
  const counts = new Int32Array(KEYS);
  for (const { signatures } of photos) {
    for (let at = 0; at < signatures.length; at += 2) {
      const key = (signatures[at] ?? 0) & KEY_MASK;
      counts[key] = (counts[key] ?? 0) + WORDS_PER_SPOT;
    }
  }
  return counts;
}

function insertInOrder(hits: Hit[], hit: Hit): void {
  hits.splice(hits.findLastIndex(({ bits }) => bits <= hit.bits) + 1, 0, hit);
}

/** Finds, among millions of spots, those that look like a given one. */
export class SpotIndex {
  /** Every spot, in the order of the keys, and then room for more. */
  private words = new Int32Array();
  /** Where each key's spots begin in `words`, and last where all end. */
  private readonly starts = new Int32Array(KEYS + 1);
  private unfiled: (PhotoSummary & { photo: number })[] = [];

  add(photo: number, summary: PhotoSummary): void {
    if (this.unfiled.push({ ...summary, photo }) >= PHOTOS_PER_FILING) this.file();
  }

  /** The spots most like the one at `spot` in `descriptors`, the nearest first. */
  neighbors(descriptors: Int8Array, spot: number): Neighbor[] {
    if (this.unfiled.length) this.file();
    const { words, starts } = this;
    const descriptor = descriptors.subarray(spot * DESCRIPTOR_BYTES, (spot + 1) * DESCRIPTOR_BYTES);
    const [first = 0, second = 0] = signaturesOf(descriptor);
    const nearest: Hit[] = [];
    let budget = MAX_SPOTS_SEARCHED * WORDS_PER_SPOT;
    let limit = MAX_DIFFERING_BITS;
    for (const key of keysNear(descriptor, first & KEY_MASK)) {
      const start = starts[key] ?? 0;
      const end = starts[key + 1] ?? 0;
      if (end - start > budget) continue;
      budget -= end - start;
      for (let at = start; at < end; at += WORDS_PER_SPOT) {
        const word = words[at + 1] ?? 0;
        const bits = countBits((word ^ first) >>> KEY_BITS, (words[at + 2] ?? 0) ^ second);
        if (bits > limit) continue;
        insertInOrder(nearest, { bits, photo: words[at] ?? 0, roughPlace: word & KEY_MASK });
        if (nearest.length > MAX_NEIGHBORS) limit = (nearest.pop()?.bits ?? 0) - 1;
      }
    }
    return nearest.map(({ photo, roughPlace }) => ({ photo, place: fromRoughPlace(roughPlace) }));
  }

  private file(): void {
    const free = this.makeRoom();
    const { words } = this;
    for (const { photo, signatures, roughPlaces } of this.unfiled) {
      for (let spot = 0; spot < roughPlaces.length; spot++) {
        const first = signatures[2 * spot] ?? 0;
        const at = free[first & KEY_MASK] ?? 0;
        words[at] = photo;
        words[at + 1] = (first & ~KEY_MASK) | (roughPlaces[spot] ?? 0);
        words[at + 2] = signatures[2 * spot + 1] ?? 0;
        free[first & KEY_MASK] = at + WORDS_PER_SPOT;
      }
    }
    this.unfiled = [];
  }

  /** Opens a gap for the unfiled spots after those of each key, and says where each gap begins. */
  private makeRoom(): Int32Array {
    const { starts } = this;
    const needed = wordsByKey(this.unfiled);
    let shift = needed.reduce((sum, count) => sum + count);
    const total = (starts[KEYS] ?? 0) + shift;
    if (total > this.words.length) {
      const larger = new Int32Array(SPARE_FACTOR * total);
      larger.set(this.words.subarray(0, starts[KEYS]));
      this.words = larger;
    }
    const gaps = new Int32Array(KEYS);
    for (let key = KEYS - 1; key >= 0; key--) {
      const [start, end] = [starts[key] ?? 0, starts[key + 1] ?? 0];
      starts[key + 1] = end + shift;
      shift -= needed[key] ?? 0;
      this.words.copyWithin(start + shift, start, end);
      gaps[key] = end + shift;
    }
    return gaps;
  }
}
