import {
  DESCRIPTOR_BYTES,
  MINIATURE_BYTES,
  PALETTE_BYTES,
  type PhotoFeatures,
  type Place,
} from "./features";
import { signaturesOf } from "./signature";

/** What the index holds of a photo: its colours, and its strongest spots in short. */
export interface PhotoSummary {
  palette: Uint8Array;
  signatures: Int32Array;
  roughPlaces: Uint16Array;
}

/** Others are passed over, so raising it needs a migration that describes every photo again. */
const FORMAT_VERSION = 1;
const SUMMARY_SPOTS = 400;
const STEPS_PER_PIXEL = 16;
const ROUGH_PIXELS = 10;
const ROUGH_SIZES_PER_OCTAVE = 3;

// The version and the count of spots, the summary, the miniature, every place, every descriptor.
const PALETTE_AT = 4;
const SIGNATURES_AT = PALETTE_AT + PALETTE_BYTES;
const ROUGH_PLACES_AT = SIGNATURES_AT + 8 * SUMMARY_SPOTS;
export const PHOTO_SUMMARY_BYTES = ROUGH_PLACES_AT + 2 * SUMMARY_SPOTS;
const PLACES_AT = PHOTO_SUMMARY_BYTES + MINIATURE_BYTES;

/** A place in 16 bits: six for each of x and y, and four for the size. */
function toRoughPlace({ x, y, size }: Place): number {
  const cell = (pixels: number): number => Math.min(63, Math.round(pixels / ROUGH_PIXELS));
  const sizeStep = Math.min(15, Math.round(Math.log2(size) * ROUGH_SIZES_PER_OCTAVE));
  return (cell(x) << 10) | (cell(y) << 4) | sizeStep;
}

export function fromRoughPlace(bits: number): Place {
  return {
    x: (bits >> 10) * ROUGH_PIXELS,
    y: ((bits >> 4) & 63) * ROUGH_PIXELS,
    size: 2 ** ((bits & 15) / ROUGH_SIZES_PER_OCTAVE),
  };
}

export function encodeFeatures(features: PhotoFeatures): Uint8Array {
  const { palette, miniature, places, descriptors } = features;
  const descriptorsAt = PLACES_AT + 6 * places.length;
  const buffer = new ArrayBuffer(descriptorsAt + descriptors.length);
  const signatures = signaturesOf(descriptors.subarray(0, SUMMARY_SPOTS * DESCRIPTOR_BYTES));
  const steps = places
    .flatMap(({ x, y, size }) => [x, y, size])
    .map((pixels) => Math.round(pixels * STEPS_PER_PIXEL));
  new Uint16Array(buffer).set([FORMAT_VERSION, places.length]);
  new Uint8Array(buffer, PALETTE_AT).set(palette);
  new Int32Array(buffer, SIGNATURES_AT, signatures.length).set(signatures);
  new Uint16Array(buffer, ROUGH_PLACES_AT).set(places.slice(0, SUMMARY_SPOTS).map(toRoughPlace));
  new Uint8Array(buffer, PHOTO_SUMMARY_BYTES).set(miniature);
  new Uint16Array(buffer, PLACES_AT).set(steps);
  new Int8Array(buffer, descriptorsAt).set(descriptors);
  return new Uint8Array(buffer);
}

/** Copies the bytes, since wider views need a buffer that starts where they do. */
function open(bytes: Uint8Array): { buffer: ArrayBuffer; spots: number } | undefined {
  if (bytes.length < PHOTO_SUMMARY_BYTES) return undefined;
  const { buffer } = new Uint8Array(bytes);
  const [version, spots = 0] = new Uint16Array(buffer, 0, 2);
  return version === FORMAT_VERSION ? { buffer, spots } : undefined;
}

export function decodeSummary(bytes: Uint8Array): PhotoSummary | undefined {
  const file = open(bytes);
  if (!file) return undefined;
  const spots = Math.min(file.spots, SUMMARY_SPOTS);
  return {
    palette: new Uint8Array(file.buffer.slice(PALETTE_AT, SIGNATURES_AT)),
    signatures: new Int32Array(file.buffer, SIGNATURES_AT, 2 * spots),
    roughPlaces: new Uint16Array(file.buffer, ROUGH_PLACES_AT, spots),
  };
}

export function decodeFeatures(bytes: Uint8Array): PhotoFeatures | undefined {
  const file = open(bytes);
  if (!file) return undefined;
  const steps = new Uint16Array(file.buffer, PLACES_AT, 3 * file.spots);
  const pixels = (at: number): number => (steps[at] ?? 0) / STEPS_PER_PIXEL;
  return {
    palette: new Uint8Array(file.buffer, PALETTE_AT, PALETTE_BYTES),
    miniature: new Uint8Array(file.buffer, PHOTO_SUMMARY_BYTES, MINIATURE_BYTES),
    places: Array.from({ length: file.spots }, (_, at) => ({
      x: pixels(3 * at),
      y: pixels(3 * at + 1),
      size: pixels(3 * at + 2),
    })),
    descriptors: new Int8Array(file.buffer, PLACES_AT + steps.byteLength),
  };
}
