import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { drawBricks } from "@studshelf/design";
import fc from "fast-check";
import sharp from "sharp";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";

const COLORS = ["#C91A09", "#0055BF", "#F2CD37", "#237841", "#A0A5A9", "#FE8A18", "#582A12"];

/** A studio picture of a heap of bricks, another for each seed. */
export function drawModel(seed) {
  const shift = fc.integer({ min: -4, max: 4 }).map((tenths) => tenths / 10);
  const brick = fc.tuple(fc.constantFrom(...COLORS), shift, shift, fc.constantFrom(1, 2));
  const columns = fc.sample(fc.noBias(fc.array(brick, { maxLength: 3 })), { seed, numRuns: 64 });
  const bricks = columns.flatMap((column, at) =>
    column.map(([color, right, down, width], z) => {
      return { x: (at % 8) + right, y: (at >> 3) + down, z, width, depth: 1, color };
    }),
  );
  const { viewBox, shapes } = drawBricks(bricks);
  const paths = shapes.map(({ path, fill }) => `<path d="${path}" fill="${fill}"/>`).join("");
  const svg = `<svg width="800" height="800" viewBox="${viewBox}">${paths}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: "white" }).jpeg().toBuffer();
}

export function drawPlain(width, height, background = "teal") {
  return sharp({ create: { width, height, channels: 3, background } });
}

const wasmPath = createRequire(import.meta.url).resolve("zxing-wasm/writer/zxing_writer.wasm");
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmPath) } });

export async function drawBarcode(digits, format) {
  const { svg } = await writeBarcode(digits, { format, scale: 4 });
  return drawPlain(800, 600)
    .composite([{ input: Buffer.from(svg) }])
    .jpeg()
    .toBuffer();
}
