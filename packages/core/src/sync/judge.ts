import { type BadgeAward, type BadgeCode, newAwards } from "../badges";
import { setKey } from "../set-number";
import { countSet, type Tally } from "../tally";
import type { Step } from "./batch";

interface Standing {
  /** From before the batch. Judging moves it on. */
  tally: Tally;
  earned: readonly BadgeCode[];
  /** For the sets of `keysLackingPieces`. */
  catalogPieces: ReadonlyMap<string, number | null>;
}

const piecesIn = (set: Step["is"]): string =>
  set && "pieces" in set ? `${set.quantity} × ${set.pieces || setKey(set)}` : "";

/** The sets whose piece count, being the catalog's, must be known in order to count a batch. */
export function keysLackingPieces(steps: readonly Step[]): string[] {
  return steps
    .filter(({ was, is }) => piecesIn(was) !== piecesIn(is))
    .flatMap(({ was, is }) => [was, is])
    .flatMap((set) => (set && "pieces" in set && !set.pieces ? setKey(set) : []));
}

/** The badges that a batch earns, judged at the end of each of its actions. */
export function judgeActions(steps: readonly Step[], standing: Standing): BadgeAward[] {
  const awards: BadgeAward[] = [];
  const count = (set: Step["is"], sign: 1 | -1): void => {
    if (!set || !("pieces" in set)) return;
    const pieces = set.pieces || (standing.catalogPieces.get(setKey(set)) ?? 0);
    countSet(standing.tally, { ...set, pieces }, sign);
  };
  for (const { was, is, endsActionAt } of steps) {
    count(was, -1);
    count(is, 1);
    if (!endsActionAt) continue;
    const earned = [...standing.earned, ...awards.map((award) => award.badgeCode)];
    awards.push(...newAwards(standing.tally, earned, endsActionAt));
  }
  return awards;
}
