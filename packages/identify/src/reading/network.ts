import { InferenceSession, Tensor } from "onnxruntime-node";
import type { Mat } from "../opencv";

type Network = (input: Tensor) => Promise<Float32Array>;

const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 2,
  // Every picture has another size, so a memory plan for one only holds on to memory.
  enableMemPattern: false,
  // A spinning thread would take the core on which the photos are compared.
  extra: { session: { intra_op: { allow_spinning: "0" } } },
};

/** Loads an ONNX model that has one input and one output. */
export async function loadNetwork(path: string): Promise<Network> {
  const session = await InferenceSession.create(path, SESSION_OPTIONS);
  return async (input) => {
    const feeds = Object.fromEntries(session.inputNames.map((name) => [name, input]));
    const [output] = Object.values(await session.run(feeds));
    return output?.data as Float32Array;
  };
}

/** PP-OCR takes a blue, a green and a red plane, with values from -1 to 1. */
export function tensorOf({ data, rows, cols }: Mat): Tensor {
  const area = rows * cols;
  const planes = new Float32Array(3 * area);
  for (let plane = 0; plane < 3; plane++) {
    for (let at = 0; at < area; at++) {
      planes[plane * area + at] = (data[3 * at + 2 - plane] ?? 0) / 127.5 - 1;
    }
  }
  return new Tensor("float32", planes, [1, 3, rows, cols]);
}
