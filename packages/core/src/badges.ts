import { z } from "zod";
import type { Tally } from "./tally";

export const BADGE_CODES = [
  "first_set",
  "ten_sets",
  "fifty_sets",
  "10k_pieces",
  "builder",
  "brand_explorer",
  "backlog_zero",
] as const;

export type BadgeCode = (typeof BADGE_CODES)[number];

export const badgeAwardSchema = z
  .object({ badgeCode: z.enum(BADGE_CODES), earnedAt: z.string() })
  .meta({ id: "BadgeAward" });

export type BadgeAward = z.infer<typeof badgeAwardSchema>;

interface Badge {
  name: string;
  goal: string;
  progress(tally: Tally): readonly [have: number, need: number];
}

export const BADGES: Record<BadgeCode, Badge> = {
  first_set: { name: "First Set", goal: "Own a set", progress: ({ sets }) => [sets, 1] },
  ten_sets: { name: "Ten Sets", goal: "Own 10 sets", progress: ({ sets }) => [sets, 10] },
  fifty_sets: { name: "Fifty Sets", goal: "Own 50 sets", progress: ({ sets }) => [sets, 50] },
  "10k_pieces": {
    name: "10k Pieces",
    goal: "Own 10,000 pieces",
    progress: ({ pieces }) => [pieces, 10_000],
  },
  builder: {
    name: "Builder",
    goal: "Build 10 sets",
    progress: ({ byStatus }) => [byStatus.built, 10],
  },
  brand_explorer: {
    name: "Brand Explorer",
    goal: "Own sets of 5 brands",
    progress: ({ byBrand }) => [byBrand.size, 5],
  },
  backlog_zero: {
    name: "Backlog Zero",
    goal: "Own 10 sets or more, with none in the backlog",
    progress: ({ sets, byStatus }) => [sets - byStatus.backlog, Math.max(sets, 10)],
  },
};

/** The badges that `tally` deserves and that are not among `earned`. */
export function newAwards(
  tally: Tally,
  earned: readonly BadgeCode[],
  earnedAt: string,
): BadgeAward[] {
  return BADGE_CODES.filter((code) => {
    const [have, need] = BADGES[code].progress(tally);
    return have >= need && !earned.includes(code);
  }).map((badgeCode) => ({ badgeCode, earnedAt }));
}
