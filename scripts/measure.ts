export type Table = string[][];

export const count = (value: number): string => Math.round(value).toLocaleString("en");

export const ms = (time: number): string => `${time < 10 ? time.toFixed(1) : count(time)} ms`;

export async function timed(work: () => unknown): Promise<number> {
  const start = performance.now();
  await work();
  return performance.now() - start;
}

/** One after another, so that none disturbs the next. */
export async function inOrder<Item, Result>(
  items: Iterable<Item>,
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) results.push(await work(item));
  return results;
}

export const repeat = <Result>(
  times: number,
  work: (run: number) => Promise<Result>,
): Promise<Result[]> => inOrder(Array(times).keys(), work);

function percentile(times: number[], share: number): string {
  return ms(times.toSorted((a, b) => a - b)[Math.ceil(times.length * share) - 1] ?? Number.NaN);
}

export const median = (times: number[]): string => percentile(times, 0.5);
export const p95 = (times: number[]): string => percentile(times, 0.95);

export function markdown([header = [], ...rows]: Table): string {
  return [header, header.map(() => "---"), ...rows]
    .map((row) => `| ${row.join(" | ")} |`)
    .join("\n");
}
