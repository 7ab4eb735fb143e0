import type { MoneyTotals, Stats } from "@studshelf/core";
import type { ReactElement } from "react";
import { Figure, Figures } from "@/components/Figure";
import { countOf, formatMoney, formatNumber } from "@/format";

const without = (sets: number, what: string): string | false =>
  sets > 0 && `${countOf(sets, "set")} without ${what}`;

function MoneyFigure({
  label,
  totals: [headline, ...others],
  gap,
}: {
  label: string;
  totals: MoneyTotals;
  gap: string | false;
}): ReactElement {
  const apart = others.map(
    (total) => `and ${formatMoney(total)} (${countOf(total.sets, "set").replace(" ", "\u00a0")})`,
  );
  return <Figure label={label} value={formatMoney(headline)} notes={[...apart, gap]} />;
}

export function Totals({
  stats: { tally, spending, value, lacking },
}: {
  stats: Stats;
}): ReactElement {
  return (
    <Figures>
      <Figure
        label="Pieces"
        value={formatNumber(tally.pieces)}
        notes={[without(lacking.pieces, "a count")]}
      />
      <Figure label="Sets" value={formatNumber(tally.sets)} />
      <MoneyFigure label="Spending" totals={spending} gap={without(lacking.price, "a price")} />
      <MoneyFigure label="Estimated value" totals={value} gap={without(lacking.value, "a value")} />
    </Figures>
  );
}
