import { buildDays, localDay, type OwnedSet } from "@studshelf/core";
import type { ReactElement } from "react";
import { Card, RowCard } from "@/components/Card";
import { Figure, Figures } from "@/components/Figure";
import { layout } from "@/components/layout";
import { Fact } from "@/components/Row";
import { Txt } from "@/components/Txt";
import { countOf, dotted, formatDay, formatMoney } from "@/format";
import { ValueFigure } from "../catalog/CatalogFacts";

export function OwnFacts({ set }: { set: OwnedSet }): ReactElement {
  const { price, currency, purchaseDate, quantity, startedOn, builtOn, location, tags, notes } =
    set;
  const paid = price === null ? undefined : formatMoney({ amount: price, currency });
  const days = buildDays(set);
  return (
    <>
      <Figures>
        <Figure
          label={quantity > 1 ? "Paid for each" : "Paid"}
          value={paid ?? "Unknown"}
          notes={[
            dotted(paid && !Number(price) && "A gift", purchaseDate && formatDay(purchaseDate)),
          ]}
        />
        <ValueFigure facts={set.catalog} paid={paid} />
      </Figures>
      <RowCard>
        <Fact label="Quantity" value={String(quantity)} />
        {startedOn && <Fact label="Started" value={formatDay(startedOn)} />}
        {builtOn && <Fact label="Finished" value={formatDay(builtOn)} />}
        {days && <Fact label="The build took" value={countOf(days, "day")} />}
        {location && <Fact label="Kept in" value={location} />}
        {tags.length > 0 && <Fact label="Tags" value={tags.join(", ")} />}
        <Fact label="Added" value={formatDay(localDay(set.addedAt))} />
      </RowCard>
      {notes ? (
        <Card style={layout.tight}>
          <Txt kind="note" tone="secondary">
            Notes
          </Txt>
          <Txt selectable>{notes}</Txt>
        </Card>
      ) : null}
    </>
  );
}
