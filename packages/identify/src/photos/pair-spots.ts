import { DESCRIPTOR_BYTES, DESCRIPTOR_NORM, type Spots } from "./features";
import type { Pair } from "./geometry";
import { countBits, signaturesOf } from "./signature";

interface Lookalike extends Pair {
  distance: number;
  /** Towards 1 where another spot looks as much alike. */
  ambiguity: number;
}

/** Spots whose signatures differ in more are not compared further. */
const MAX_DIFFERING_BITS = 20;
const MAX_DISTANCE = 0.85 * DESCRIPTOR_NORM ** 2;
const MAX_DISTANCE_OF_TWINS = 0.2 * DESCRIPTOR_NORM ** 2;

export function areTwins({ distance }: Lookalike): boolean {
  return distance < MAX_DISTANCE_OF_TWINS;
}

/** Gives up once past `limit`, which the first values, being the largest, mostly settle. */
function squaredDistance(
  a: Int8Array,
  spotOfA: number,
  b: Int8Array,
  spotOfB: number,
  limit: number,
): number {
  const fromAToB = (spotOfB - spotOfA) * DESCRIPTOR_BYTES;
  const end = (spotOfA + 1) * DESCRIPTOR_BYTES;
  let sum = 0;
  for (let at = end - DESCRIPTOR_BYTES; at < end && sum < limit; at++) {
    const gap = (a[at] ?? 0) - (b[at + fromAToB] ?? 0);
    sum += gap * gap;
  }
  return sum;
}

/** The spots among `words` whose signature is near the given one. This is the hot loop. */
function nearSignatures(words: Int32Array, first: number, second: number): number[] {
  const spots: number[] = [];
  for (let at = 0; at < words.length; at += 2) {
    const bits = countBits(first ^ (words[at] ?? 0), second ^ (words[at + 1] ?? 0));
    if (bits <= MAX_DIFFERING_BITS) spots.push(at >> 1);
  }
  return spots;
}

/** Pairs the spots of two pictures one to one by their looks, the least ambiguous first. */
export function pairSpots(picture: Spots, photo: Spots): Lookalike[] {
  const seenWords = signaturesOf(picture.descriptors);
  const knownWords = signaturesOf(photo.descriptors);
  const pairs = new Map<number, Lookalike>();
  photo.places.forEach((known, at) => {
    let spot = 0;
    let distance = MAX_DISTANCE;
    let runnerUp = MAX_DISTANCE;
    for (const near of nearSignatures(
      seenWords,
      knownWords[2 * at] ?? 0,
      knownWords[2 * at + 1] ?? 0,
    )) {
      const gap = squaredDistance(picture.descriptors, near, photo.descriptors, at, runnerUp);
      if (gap < distance) spot = near;
      runnerUp = Math.min(runnerUp, Math.max(gap, distance));
      distance = Math.min(gap, distance);
    }
    const seen = picture.places[spot];
    if (seen && distance < (pairs.get(spot)?.distance ?? MAX_DISTANCE)) {
      pairs.set(spot, { spot, seen, known, distance, ambiguity: distance / (runnerUp || 1) });
    }
  });
  return [...pairs.values()].sort((a, b) => a.ambiguity - b.ambiguity);
}
