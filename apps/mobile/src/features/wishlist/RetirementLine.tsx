import { type Retirement, retireDateOf, retirementOn, type Wish } from "@studshelf/core";
import type { ReactElement } from "react";
import { Txt } from "@/components/Txt";
import { countOf, formatDay } from "@/format";

/** Makers move these dates, so they read as expected. */
function describe({ date, daysLeft, phase }: Retirement): string {
  if (phase === "retired") return "Retired";
  if (phase === "later") return `Expected to retire ${formatDay(date)}`;
  return `Expected to retire ${daysLeft ? `in ${countOf(daysLeft, "day")}` : "today"}`;
}

export function RetirementLine({
  wish,
  today,
}: {
  wish: Wish;
  today: string;
}): ReactElement | null {
  const date = retireDateOf(wish);
  if (!date) return null;
  const retirement = retirementOn(date, today);
  return (
    <Txt kind="note" tone={retirement.phase === "soon" ? "ember" : "faint"}>
      {describe(retirement)}
    </Txt>
  );
}
