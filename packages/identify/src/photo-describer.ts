import { decodeImage } from "./picture";
import type * as Describer from "./workers/describer";
import { createPool } from "./workers/pool";

export interface PhotoDescriber {
  /** The features by which a catalog photo is recognised, to be stored with its set. */
  describe(jpeg: Uint8Array): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Photos come in bursts; between them the threads give their memory back. */
const IDLE_MS = 10_000;

export function createPhotoDescriber(threads = 1): PhotoDescriber {
  const size = { minThreads: 0, maxThreads: threads, idleTimeout: IDLE_MS };
  const pool = createPool<typeof Describer>("describer", size);
  return {
    describe: async (jpeg) => pool.run("describe", await decodeImage(jpeg)),
    close: pool.close,
  };
}
