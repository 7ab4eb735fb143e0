import type { Layer, Spot } from "./spots";

/** Edge, line and corner are the first three harmonics of the direction of the slope. */
export const MAP = {
  edgeX: 0,
  edgeY: 1,
  lineX: 2,
  lineY: 3,
  cornerX: 4,
  cornerY: 5,
  texture: 6,
  redness: 7,
  yellowness: 8,
} as const;

export const MAP_COUNT = Object.keys(MAP).length;
export const PATCH_SIDE = 14;

const AREA = PATCH_SIDE * PATCH_SIDE;
const PADDED = PATCH_SIDE + 2;
/** The patch's width, in sizes of its spot. */
const PATCH_SPAN = 12;
/** Keeps the noise of dark pixels from counting as colour. */
const DARK_LEVEL = 90;

const greys = new Float32Array(PADDED * PADDED);
const colors = new Float32Array(3 * PADDED * PADDED);
const maps = new Float32Array(MAP_COUNT * AREA);

function samplePatch(layer: Layer, spot: Spot, angle: number, patch: Float32Array): void {
  const { values, width, height, channels, step } = layer;
  const pitch = (PATCH_SPAN * spot.size) / PATCH_SIDE / step;
  const cos = Math.cos(angle) * pitch;
  const sin = Math.sin(angle) * pitch;
  const middle = (PADDED - 1) / 2;
  const centerX = spot.x / step - 0.5;
  const centerY = spot.y / step - 0.5;
  let filled = 0;
  for (let down = -middle; down <= middle; down++) {
    for (let across = -middle; across <= middle; across++) {
      const x = Math.max(0, Math.min(width - 1.001, centerX + across * cos - down * sin));
      const y = Math.max(0, Math.min(height - 1.001, centerY + across * sin + down * cos));
      const right = x - (x | 0);
      const lower = y - (y | 0);
      for (let channel = 0; channel < channels; channel++) {
        const at = ((y | 0) * width + (x | 0)) * channels + channel;
        const below = at + width * channels;
        const top = (values[at] ?? 0) * (1 - right) + (values[at + channels] ?? 0) * right;
        const bottom = (values[below] ?? 0) * (1 - right) + (values[below + channels] ?? 0) * right;
        patch[filled++] = top * (1 - lower) + bottom * lower;
      }
    }
  }
}

/** The maps of the patch around a spot, one after another. The next call overwrites them. */
export function mapsAround(spot: Spot, angle: number): Float32Array {
  samplePatch(spot.grey, spot, angle, greys);
  samplePatch(spot.color, spot, angle, colors);
  for (let at = 0; at < AREA; at++) {
    const from = (((at / PATCH_SIDE) | 0) + 1) * PADDED + (at % PATCH_SIDE) + 1;
    const slopeX = (greys[from + 1] ?? 0) - (greys[from - 1] ?? 0);
    const slopeY = (greys[from + PADDED] ?? 0) - (greys[from - PADDED] ?? 0);
    const slope = Math.sqrt(slopeX * slopeX + slopeY * slopeY) + Number.EPSILON;
    const cos = slopeX / slope;
    const sin = slopeY / slope;
    const strength = Math.sqrt(slope);
    maps[MAP.edgeX * AREA + at] = strength * cos;
    maps[MAP.edgeY * AREA + at] = strength * sin;
    maps[MAP.lineX * AREA + at] = strength * (cos * cos - sin * sin);
    maps[MAP.lineY * AREA + at] = strength * 2 * sin * cos;
    maps[MAP.cornerX * AREA + at] = strength * cos * (4 * cos * cos - 3);
    maps[MAP.cornerY * AREA + at] = strength * sin * (3 - 4 * sin * sin);
    maps[MAP.texture * AREA + at] = strength;
    const red = colors[3 * from] ?? 0;
    const green = colors[3 * from + 1] ?? 0;
    const blue = colors[3 * from + 2] ?? 0;
    const light = red + green + blue + DARK_LEVEL;
    maps[MAP.redness * AREA + at] = (red - green) / light;
    maps[MAP.yellowness * AREA + at] = ((red + green) / 2 - blue) / light;
  }
  return maps;
}
