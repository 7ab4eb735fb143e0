import { basename } from "node:path";
import { CONFIDENT_SCORE, setKey } from "@studshelf/core";
import type { Answer } from "./server";
import { LEFT_OUT_ROW, ROWS, type Trial } from "./trials";

export type Outcome = Trial & Answer;

/** The answers of one server process, from its first on. */
export interface Run {
  photos: number;
  answers: Answer[];
}

function isRight({ set, first }: Outcome): boolean {
  return set !== undefined && first !== undefined && setKey(first) === setKey(set);
}

function isConfident({ first }: Outcome): boolean {
  return (first?.confidence ?? 0) >= CONFIDENT_SCORE;
}

function share(part: unknown[], whole: unknown[]): string {
  return `${part.length} (${((100 * part.length) / (whole.length || 1)).toFixed(1)}%)`;
}

function percentile(values: number[], rank: number): number {
  const sorted = values.toSorted((a, b) => a - b);
  return Math.round(sorted[Math.ceil((rank / 100) * sorted.length) - 1] ?? 0);
}

function markdown(head: string[], rows: (string | number)[][]): string {
  return [head, head.map(() => "---"), ...rows].map((row) => `| ${row.join(" | ")} |`).join("\n");
}

export function accuracyTable(outcomes: Outcome[]): string {
  const names = [...new Set(outcomes.map(({ row }) => row))];
  const rows = [...Object.values(ROWS), LEFT_OUT_ROW]
    .flatMap((kind) => names.filter((name) => name.startsWith(kind)))
    .map((name) => {
      const all = outcomes.filter(({ row }) => row === name);
      const right = all.filter(isRight);
      const wrong = all.filter((outcome) => !isRight(outcome));
      const counted = [right, right.filter(isConfident), wrong.filter(isConfident)];
      return [name, all.length, ...counted.map((part) => share(part, all))];
    });
  return markdown(
    ["Pictures", "Count", "First", "First and confident", "Wrong and confident"],
    rows,
  );
}

export function calibration(outcomes: Outcome[]): string {
  const confident = outcomes.filter(isConfident);
  const right = share(confident.filter(isRight), confident);
  return `Of ${confident.length} confident first answers, ${right} are right.`;
}

export function mistakes(outcomes: Outcome[]): string {
  const rows = outcomes
    .filter((outcome) => isConfident(outcome) && !isRight(outcome))
    .flatMap(({ path, row, first }) =>
      first ? [[basename(path), row, setKey(first), first.confidence]] : [],
    );
  return markdown(["Wrong and confident", "Among", "Taken for", "Confidence"], rows);
}

export function speedTable(runs: Run[]): string {
  const rows = runs.map(({ photos, answers }) => {
    const [cold = 0, ...warm] = answers.map(({ ms }) => ms);
    const otherRoute = percentile(
      answers.map(({ otherRouteMs }) => otherRouteMs),
      95,
    );
    const memory = Math.round(Math.max(...answers.map(({ megabytes }) => megabytes)));
    const times = [Math.round(cold), percentile(warm, 50), percentile(warm, 95), otherRoute];
    return [photos, answers.length, ...times.map((ms) => `${ms} ms`), `${memory} MB`];
  });
  return markdown(
    ["Catalog photos", "Requests", "First request", "p50", "p95", "Another route, p95", "Memory"],
    rows,
  );
}
