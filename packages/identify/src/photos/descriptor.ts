import { sumOf } from "../sum";
import { DESCRIPTOR_BYTES, DESCRIPTOR_NORM } from "./features";
import { MAP, MAP_COUNT, mapsAround, PATCH_SIDE } from "./patch";
import type { Spot } from "./spots";

/** For each map, its cosine waves: two digits count the half periods across and down. */
type WavesOfMaps = Partial<Record<keyof typeof MAP, string>>;

/** These change least with the view. They come first, since the index files a spot under them. */
const STEADY_WAVES: WavesOfMaps = {
  edgeX: "00 10 20 30",
  edgeY: "00 01 02 03",
  lineX: "00 10 01",
  lineY: "00",
  redness: "00 01",
  yellowness: "00 10",
};

const FINE_WAVES: WavesOfMaps = {
  edgeX: "01 11 21 12",
  edgeY: "10 11 21 12",
  lineX: "20 02 11 30 03 21 12",
  lineY: "10 01 20 02 11 30 03 21 12",
  cornerX: "00 10 01 20 02 11",
  cornerY: "00 10 01 20 02",
  texture: "10 01 20 02 11",
  redness: "10 20 02 11",
  yellowness: "01 20 02 11",
};

const WAVES = 4;
/** The width of the bell by which a wave fades towards the rim, as a share of the patch. */
const FADE = 0.4;
const COLOR_GAIN = 5 / PATCH_SIDE;
/** A patch's mean colour changes with the light, so it counts for less than its pattern. */
const MEAN_COLOR_GAIN = 3 / PATCH_SIDE;
const MAX_VALUE = 127;

const COMPONENTS = [STEADY_WAVES, FINE_WAVES]
  .flatMap((table) => Object.entries(table))
  .flatMap(([name, waves]) => waves.split(" ").map((wave) => ({ name, wave })))
  .map(({ name, wave }, at) => {
    const map = MAP[name as keyof typeof MAP];
    const gain = wave === "00" ? MEAN_COLOR_GAIN : COLOR_GAIN;
    const colorGain = map >= MAP.redness ? gain : 0;
    return { at, map, across: Number(wave[0]), down: Number(wave[1]), colorGain };
  });

/** A faded cosine of length 1. All but the flat one sum to zero, and so ignore a map's mean. */
function waveOf(halfPeriods: number): number[] {
  const places = Array.from({ length: PATCH_SIDE }, (_, at) => (at + 0.5) / PATCH_SIDE);
  const fade = (place: number): number => Math.exp(-0.5 * ((place - 0.5) / FADE) ** 2);
  const faded = (place: number): number => fade(place) * Math.cos(Math.PI * halfPeriods * place);
  const mean = halfPeriods ? sumOf(places, faded) / sumOf(places, fade) : 0;
  const heights = places.map((place) => faded(place) - mean * fade(place));
  return heights.map((height) => height / Math.hypot(...heights));
}

const WAVE_TABLE = Float32Array.from(Array.from({ length: WAVES }, (_, at) => waveOf(at)).flat());

const wavesOfRows = new Float32Array(MAP_COUNT * PATCH_SIDE * WAVES);
const amounts = new Float32Array(DESCRIPTOR_BYTES);

/** Sums from both ends at once, since a wave's second half mirrors its first. */
function amountOfWave(wave: number, values: Float32Array, from: number, stride: number): number {
  const mirror = wave % 2 ? -1 : 1;
  let height = wave * PATCH_SIDE;
  let sum = 0;
  for (
    let near = from, far = from + (PATCH_SIDE - 1) * stride;
    near < far;
    near += stride, far -= stride
  ) {
    sum += ((values[near] ?? 0) + mirror * (values[far] ?? 0)) * (WAVE_TABLE[height++] ?? 0);
  }
  return sum;
}

function describeSpot(spot: Spot, angle: number, descriptor: Int8Array): void {
  const maps = mapsAround(spot, angle);
  for (let at = 0; at < wavesOfRows.length; at++) {
    wavesOfRows[at] = amountOfWave(at % WAVES, maps, ((at / WAVES) | 0) * PATCH_SIDE, 1);
  }
  let [edgeEnergy, colorEnergy] = [Number.EPSILON, 0];
  for (const { at, map, across, down, colorGain } of COMPONENTS) {
    const amount = amountOfWave(down, wavesOfRows, map * PATCH_SIDE * WAVES + across, WAVES);
    amounts[at] = amount;
    if (colorGain) colorEnergy += (amount * colorGain) ** 2;
    else edgeEnergy += amount * amount;
  }
  // Edges are brought to length 1 whatever their contrast; colours keep their strength beside them.
  const edgeGain = 1 / Math.sqrt(edgeEnergy);
  const gain = DESCRIPTOR_NORM / Math.sqrt(1 + colorEnergy);
  for (const { at, colorGain } of COMPONENTS) {
    const value = Math.round((amounts[at] ?? 0) * (colorGain || edgeGain) * gain);
    descriptor[at] = Math.max(-MAX_VALUE, Math.min(MAX_VALUE, value));
  }
}

/**
 * One descriptor after another, as seen with the head tilted by `angle`. Bricks repeat their shapes
 * in every set, so a descriptor holds both the edges and the colours around its spot.
 */
export function describeSpots(spots: readonly Spot[], angle: number): Int8Array {
  const descriptors = new Int8Array(spots.length * DESCRIPTOR_BYTES);
  for (const [at, spot] of spots.entries()) {
    describeSpot(spot, angle, descriptors.subarray(at * DESCRIPTOR_BYTES));
  }
  return descriptors;
}
