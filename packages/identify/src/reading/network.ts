import { readFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import { InferenceSession, Tensor } from "onnxruntime-node";
import { cv, type Mat, withMats } from "../opencv";
import { pointIn, type Region } from "./region";
import { streamline } from "./streamline";

type Network = (input: Tensor) => Promise<Float32Array>;

const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  // One core is left for comparing the photos.
  intraOpNumThreads: availableParallelism() > 2 ? 2 : 1,
  extra: { session: { intra_op: { allow_spinning: "0" } } },
  // Every picture has another size, so a memory plan for one only holds on to memory.
  enableMemPattern: false,
};

/** Loads an ONNX model that has one input and one output. */
export async function loadNetwork(path: string): Promise<Network> {
  const session = await InferenceSession.create(streamline(await readFile(path)), SESSION_OPTIONS);
  return async (input) => {
    const feeds = Object.fromEntries(session.inputNames.map((name) => [name, input]));
    const [output] = Object.values(await session.run(feeds));
    return output?.data as Float32Array;
  };
}

/** PP-OCR takes a blue, a green and a red plane, with values from -1 to 1. */
function tensorOf({ data, rows, cols }: Mat): Tensor {
  const area = rows * cols;
  const planes = new Float32Array(3 * area);
  for (let plane = 0; plane < 3; plane++) {
    for (let at = 0; at < area; at++) {
      planes[plane * area + at] = (data[3 * at + 2 - plane] ?? 0) / 127.5 - 1;
    }
  }
  return new Tensor("float32", planes, [1, 3, rows, cols]);
}

/** The region, made level and brought to the given size, as a network's input. */
export function cutOut(
  image: Mat,
  region: Region,
  width: number,
  height: number,
  interpolation: number,
): Tensor {
  const sourceOf = (column: number, row: number): number[] => {
    const along = ((column + 0.5) / width - 0.5) * region.length;
    const across = ((row + 0.5) / height - 0.5) * region.height;
    return Object.values(pointIn(region, along, across));
  };
  const corners = [0, 0, width, 0, 0, height];
  const sources = [...sourceOf(0, 0), ...sourceOf(width, 0), ...sourceOf(0, height)];
  return withMats((own) => {
    const triangle = (points: number[]): Mat => own(cv.matFromArray(3, 1, cv.CV_32FC2, points));
    const toSource = own(cv.getAffineTransform(triangle(corners), triangle(sources)));
    const cut = own(new cv.Mat());
    const method = interpolation | cv.WARP_INVERSE_MAP;
    cv.warpAffine(image, cut, toSource, new cv.Size(width, height), method, cv.BORDER_REPLICATE);
    return tensorOf(cut);
  });
}
