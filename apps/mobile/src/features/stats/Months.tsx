import { localDay, type Stats } from "@studshelf/core";
import { blend, palette } from "@studshelf/design";
import { addMonths } from "date-fns/addMonths";
import { intlFormat } from "date-fns/intlFormat";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { layout } from "@/components/layout";
import { RoundButton } from "@/components/RoundButton";
import { Segments } from "@/components/Segments";
import { Txt } from "@/components/Txt";
import { countOf, formatMoney } from "@/format";
import { useToday } from "@/hooks/use-today";
import { Bars } from "./Bars";

const MONTHS_SHOWN = 12;

const MEASURES = [
  { value: "spent", label: "Spending" },
  { value: "built", label: "Builds" },
] as const;

const initial = new Intl.DateTimeFormat(undefined, { month: "narrow" });

/** Twelve months at a time, with the figures of the chosen one. Months count back from this one. */
export function Months({ stats }: { stats: Stats }): ReactElement {
  const today = parseISO(useToday());
  const [measure, setMeasure] = useState<"spent" | "built">("spent");
  const [chosen, setChosen] = useState(0);
  const [width, setWidth] = useState(0);
  const { currency } = stats.spending[0];

  const month = (back: number): { date: Date; spent: string; built: number } => {
    const date = addMonths(today, -back);
    return { date, spent: "0", built: 0, ...stats.months.get(localDay(date).slice(0, 7)) };
  };
  const oldest = (Math.floor(chosen / MONTHS_SHOWN) + 1) * MONTHS_SHOWN - 1;
  const bars = Array.from({ length: MONTHS_SHOWN }, (_, at) => oldest - at).map((back) => ({
    value: Number(month(back)[measure]),
    label: initial.format(month(back).date),
    color: blend(palette.accent, palette.card, back === chosen ? 1 : 0.5),
    onPress: () => setChosen(back),
  }));
  const { date, spent, built } = month(chosen);

  return (
    <Card>
      <Segments label="By month" options={MEASURES} value={measure} onChange={setMeasure} />
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <Bars bars={bars} width={width} height={106} />}
      </View>
      <View style={layout.row}>
        <RoundButton
          label="Month before"
          icon="chevron-back"
          onPress={() => setChosen(chosen + 1)}
        />
        <View aria-live="polite" style={layout.fill}>
          <Txt kind="strong" center>
            {intlFormat(date, { month: "long", year: "numeric" })}
          </Txt>
          <Txt
            kind="note"
            tone="secondary"
            center
          >{`${formatMoney({ amount: spent, currency })} spent · ${countOf(built, "set")} built`}</Txt>
        </View>
        <RoundButton
          label="Month after"
          icon="chevron-forward"
          disabled={!chosen}
          onPress={() => setChosen(chosen - 1)}
        />
      </View>
      <Txt kind="note" tone="faint" center>
        Counts sets with a date, and prices in {currency}.
      </Txt>
    </Card>
  );
}
