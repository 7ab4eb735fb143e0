import type { Tally } from "@studshelf/core";
import { palette, thumb } from "@studshelf/design";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { countOf } from "@/format";
import { collectionWith } from "../collection/opening";
import { STATUS_OPTIONS } from "../sets/status";
import { Bars } from "./Bars";
import { LegendRow } from "./LegendRow";

const ROWS_HEIGHT = STATUS_OPTIONS.length * thumb;

/** A row for each status, with the chart lying on its side between the names and the figures. */
export function StatusBars({ tally: { byStatus } }: { tally: Tally }): ReactElement {
  const [length, setLength] = useState(0);
  const bars = STATUS_OPTIONS.map(({ value, tone }) => ({
    value: byStatus[value],
    color: palette[tone],
  }));
  return (
    <Card>
      <View role="group" aria-label="Sets by status">
        <View
          style={styles.room}
          onLayout={({ nativeEvent }) => setLength(nativeEvent.layout.width)}
        >
          {length > 0 && (
            <View style={[styles.onItsSide, { height: length }]}>
              <Bars bars={bars} width={ROWS_HEIGHT} height={length} />
            </View>
          )}
        </View>
        {STATUS_OPTIONS.map(({ value: status, label }) => (
          <LegendRow
            key={status}
            label={label}
            figure={countOf(byStatus[status], "set")}
            onPress={() => router.navigate(collectionWith({ status }))}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  room: {
    position: "absolute",
    left: 100,
    right: 72,
    height: ROWS_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  onItsSide: { overflow: "hidden", transform: [{ rotate: "90deg" }] },
});
