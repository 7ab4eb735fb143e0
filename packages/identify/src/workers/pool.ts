import { Piscina } from "piscina";

type Tasks<Module> = Record<keyof Module, (input: never) => unknown>;

/** Threads that run the functions which `Module` exports. One that dies is replaced. */
export interface Pool<Module extends Tasks<Module>> {
  run<Name extends keyof Module & string>(
    name: Name,
    ...input: Parameters<Module[Name]>
  ): Promise<Awaited<ReturnType<Module[Name]>>>;
  close(): Promise<void>;
}

/** V8 lets garbage pile up in proportion to its limits, which are gigabytes by default. */
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 512 };

/** No thread starts before the first task. */
export function createPool<Module extends Tasks<Module>>(
  worker: "reader" | "matcher" | "describer",
  size: { minThreads: number; maxThreads: number; idleTimeout?: number },
): Pool<Module> {
  let threads: Piscina | undefined;
  return {
    run(name, ...[input]) {
      threads ??= new Piscina({
        ...size,
        filename: new URL(`${worker}.ts`, import.meta.url).href,
        resourceLimits: HEAP_LIMITS,
        execArgv: ["--import", new URL("typescript-loader.mjs", import.meta.url).href],
      });
      return threads.run(input, { name });
    },
    async close() {
      await threads?.close();
    },
  };
}
