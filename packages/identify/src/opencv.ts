import { createRequire } from "node:module";
import type * as OpenCv from "@techstark/opencv-js";
import type { Picture } from "./picture";

export type Mat = OpenCv.Mat;

/** Marks an OpenCV object to be freed when the surrounding `withMats` ends. */
export type Own = <Held extends { delete(): void }>(held: Held) => Held;

// The module has a `then` that resolves to itself, so `import` would never settle.
export const cv: typeof OpenCv = createRequire(import.meta.url)("@techstark/opencv-js");

await new Promise<void>((ready) => Object.assign(cv, { onRuntimeInitialized: ready }));

/** OpenCV's objects live in WebAssembly memory, which no garbage collector frees. */
export function withMats<Result>(work: (own: Own) => Result): Result {
  const owned: { delete(): void }[] = [];
  try {
    return work((held) => {
      owned.push(held);
      return held;
    });
  } finally {
    for (const held of owned) held.delete();
  }
}

export function matOf({ width, height, pixels }: Picture): Mat {
  const mat = new cv.Mat(height, width, cv.CV_8UC3);
  mat.data.set(pixels);
  return mat;
}

export function resized(source: Mat, width: number, height: number): Mat {
  const target = new cv.Mat();
  const method = width < source.cols ? cv.INTER_AREA : cv.INTER_LINEAR;
  cv.resize(source, target, new cv.Size(width, height), 0, 0, method);
  return target;
}
