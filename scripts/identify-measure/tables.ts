import { basename } from "node:path";
import { CONFIDENT_SCORE, setKey } from "@studshelf/core";
import { count, markdown, median, ms, p95 } from "../measure";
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

export function accuracyTable(outcomes: Outcome[]): string {
  const names = [...new Set(outcomes.map(({ row }) => row))];
  const rows = [...Object.values(ROWS), LEFT_OUT_ROW]
    .flatMap((kind) => names.filter((name) => name.startsWith(kind)))
    .map((name) => {
      const all = outcomes.filter(({ row }) => row === name);
      const right = all.filter(isRight);
      const wrong = all.filter((outcome) => !isRight(outcome));
      const counted = [right, right.filter(isConfident), wrong.filter(isConfident)];
      return [name, count(all.length), ...counted.map((part) => share(part, all))];
    });
  return markdown([
    ["Pictures", "Count", "First", "First and confident", "Wrong and confident"],
    ...rows,
  ]);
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
      first ? [[basename(path), row, setKey(first), String(first.confidence)]] : [],
    );
  return markdown([["Wrong and confident", "Among", "Taken for", "Confidence"], ...rows]);
}

export function speedTable(runs: Run[]): string {
  const rows = runs.map(({ photos, answers }) => {
    const [cold = 0, ...warm] = answers.map((answer) => answer.ms);
    const otherRoute = p95(answers.map(({ otherRouteMs }) => otherRouteMs));
    const memory = Math.max(...answers.map(({ megabytes }) => megabytes));
    const times = [ms(cold), median(warm), p95(warm), otherRoute];
    return [count(photos), count(answers.length), ...times, `${count(memory)} MB`];
  });
  return markdown([
    ["Catalog photos", "Requests", "First request", "p50", "p95", "Another route, p95", "Memory"],
    ...rows,
  ]);
}
