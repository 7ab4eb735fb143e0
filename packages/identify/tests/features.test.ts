import { createHash } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { DESCRIPTOR_BYTES, MINIATURE_BYTES, PALETTE_BYTES } from "../src/photos/features";
import {
  decodeFeatures,
  decodeSummary,
  encodeFeatures,
  PHOTO_SUMMARY_BYTES,
} from "../src/photos/format";
import { findFaces } from "../src/photos/geometry";
import { countBits } from "../src/photos/signature";
import { SpotIndex } from "../src/photos/spot-index";

const SEEDED = { seed: 7 };

function noise(seed, outputLength) {
  return new Uint8Array(createHash("shake256", { outputLength }).update(String(seed)).digest());
}

function madeUpFeatures(seed, spots) {
  const steps = noise(`places ${seed}`, 2 * spots);
  return {
    palette: noise(seed, PALETTE_BYTES),
    miniature: noise(`miniature ${seed}`, MINIATURE_BYTES),
    places: Array.from({ length: spots }, (_, at) => ({
      x: steps[2 * at] * 1.5,
      y: steps[2 * at + 1] * 1.5,
      size: 4,
    })),
    descriptors: new Int8Array(noise(seed, spots * DESCRIPTOR_BYTES)),
  };
}

test("features come back as they were stored, wherever their bytes lie", () => {
  const property = fc.property(fc.nat(), fc.nat(600), (seed, spots) => {
    const features = madeUpFeatures(seed, spots);
    const unaligned = Buffer.concat([Buffer.of(0), encodeFeatures(features)]).subarray(1);
    expect(decodeFeatures(unaligned)).toEqual(features);
  });
  fc.assert(property, { ...SEEDED, numRuns: 10 });
});

test("features of another version are passed over", () => {
  const bytes = encodeFeatures(madeUpFeatures(1, 5));
  bytes[0]++;
  expect([decodeSummary(bytes), decodeFeatures(bytes)]).toEqual([undefined, undefined]);
});

test("the index finds every photo's spots, however adding and searching take turns", () => {
  const property = fc.property(fc.array(fc.boolean(), { maxLength: 8 }), (searches) => {
    const index = new SpotIndex();
    const photos = [];
    for (const search of [...searches, true]) {
      photos.push(madeUpFeatures(photos.length, 20));
      const head = encodeFeatures(photos.at(-1)).subarray(0, PHOTO_SUMMARY_BYTES);
      index.add(photos.length - 1, decodeSummary(head));
      if (!search) continue;
      for (const [photo, { places, descriptors }] of photos.entries()) {
        const found = places.map((_, spot) => index.neighbors(descriptors, spot)[0].photo);
        expect(new Set(found)).toEqual(new Set([photo]));
      }
    }
  });
  fc.assert(property, { ...SEEDED, numRuns: 15 });
});

test("a zoomed and sheared view is one face, without the pairs that lie elsewhere", () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const property = fc.property(
    fc.nat(),
    between(0.4, 3),
    between(-0.15, 0.15),
    (seed, zoom, shear) => {
      const isStray = (spot) => spot % 20 === 0;
      const pairs = madeUpFeatures(seed, 60).places.map((known, spot) => {
        const x = zoom * (known.x + shear * known.y + (isStray(spot) ? 90 : 0));
        return { spot, known, seen: { x, y: zoom * known.y + 50, size: zoom * known.size } };
      });
      expect(findFaces(pairs)).toEqual([pairs.filter(({ spot }) => !isStray(spot))]);
    },
  );
  fc.assert(property, { ...SEEDED, numRuns: 30 });
});

test("counts the bits of any two words", () => {
  const ones = (word) => (word >>> 0).toString(2).replaceAll("0", "").length;
  const property = fc.property(fc.integer(), fc.integer(), (a, b) => {
    expect(countBits(a, b)).toBe(ones(a) + ones(b));
  });
  fc.assert(property, { ...SEEDED, examples: [[-1, -1]] });
});
