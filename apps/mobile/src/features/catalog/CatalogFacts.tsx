import { type CarriedFacts, retirementOn } from "@studshelf/core";
import type { ReactElement } from "react";
import { RowCard } from "@/components/Card";
import { Figure } from "@/components/Figure";
import { Fact } from "@/components/Row";
import { formatDay, formatMoney } from "@/format";
import { useToday } from "@/hooks/use-today";

export function CatalogFacts({ facts }: { facts: CarriedFacts }): ReactElement {
  const { theme, releaseDate, retireDate, msrp: amount, msrpCurrency: currency } = facts;
  const today = useToday();
  const isRetired = retireDate && retirementOn(retireDate, today).phase === "retired";
  return (
    <RowCard>
      {theme && <Fact label="Theme" value={theme} />}
      {amount && currency && <Fact label="List price" value={formatMoney({ amount, currency })} />}
      {releaseDate && <Fact label="Released" value={formatDay(releaseDate)} />}
      {retireDate && (
        <Fact label={isRetired ? "Retired" : "Expected to retire"} value={formatDay(retireDate)} />
      )}
    </RowCard>
  );
}

/** The catalog's estimate or, as the totals count it, the price paid. */
export function ValueFigure({
  facts,
  paid,
}: {
  facts: CarriedFacts | null;
  paid?: string;
}): ReactElement {
  const { estValue: amount, valueCurrency: currency, valueDate } = facts ?? {};
  if (!amount || !currency) {
    return (
      <Figure
        label="Estimated value"
        value={paid ?? "Unknown"}
        notes={[paid ? "as paid; no estimate yet" : "no estimate yet"]}
      />
    );
  }
  return (
    <Figure
      label="Estimated value"
      value={formatMoney({ amount, currency })}
      notes={[valueDate && `as of ${formatDay(valueDate)}`]}
    />
  );
}
