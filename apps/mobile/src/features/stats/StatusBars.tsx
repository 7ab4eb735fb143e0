import type { Tally } from "@studshelf/core";
import { palette } from "@studshelf/design";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { layout } from "@/components/layout";
import { countOf } from "@/format";
import { collectionWith } from "../collection/opening";
import { STATUS_OPTIONS } from "../sets/status";
import { Bars } from "./Bars";
import { LegendRow } from "./LegendRow";

export function StatusBars({ tally: { byStatus } }: { tally: Tally }): ReactElement {
  const bars = STATUS_OPTIONS.map(({ value: status, label, tone }) => ({
    name: label,
    value: byStatus[status],
    color: palette[tone],
    onPress: () => router.navigate(collectionWith({ status })),
  }));
  return (
    <Card style={layout.wideRow}>
      <Bars bars={bars} width={132} />
      <View role="group" aria-label="Sets by status" style={layout.fill}>
        {bars.map((bar) => (
          <LegendRow key={bar.name} {...bar} label={bar.name} figure={countOf(bar.value, "set")} />
        ))}
      </View>
    </Card>
  );
}
