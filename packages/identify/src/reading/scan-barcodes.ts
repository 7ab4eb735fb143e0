import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { cv, matOf, withMats } from "../opencv";
import type { Picture } from "../picture";

// Left to itself, the library fetches its WebAssembly from a CDN.
const wasmPath = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer } });

export async function scanBarcodes(picture: Picture): Promise<string[]> {
  const data = withMats((own) => {
    const rgba = own(new cv.Mat());
    cv.cvtColor(own(matOf(picture)), rgba, cv.COLOR_RGB2RGBA);
    return new Uint8ClampedArray(rgba.data);
  });
  const found = await readBarcodes(
    { data, width: picture.width, height: picture.height, colorSpace: "srgb" },
    { formats: ["EAN13", "EAN8", "UPCA"], tryInvert: false },
  );
  return found.map(({ text }) => text);
}
