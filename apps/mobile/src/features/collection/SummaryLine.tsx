import { tallyOf } from "@studshelf/core";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/components/layout";
import { QuietButton } from "@/components/QuietButton";
import { RISING_MS } from "@/components/Rising";
import { Txt } from "@/components/Txt";
import { type Option, useSheets } from "@/components/use-sheets";
import { countOf, dotted } from "@/format";
import { type Order, prepareOrders, SORT_LABELS } from "./browse";
import type { Browsing } from "./use-browsing";
import type { Selection } from "./use-selection";

const ORDERS: Option<Order>[] = [
  { label: "Date added, newest first", value: { by: "added", descending: true } },
  { label: "Date added, oldest first", value: { by: "added", descending: false } },
  { label: "Name, A to Z", value: { by: "name", descending: false } },
  { label: "Name, Z to A", value: { by: "name", descending: true } },
  { label: "Pieces, most first", value: { by: "pieces", descending: true } },
  { label: "Pieces, fewest first", value: { by: "pieces", descending: false } },
];

export function SummaryLine({
  browsing,
  selection,
}: {
  browsing: Browsing;
  selection: Selection;
}): ReactElement {
  const { all, shown, order, setOrder } = browsing;
  const { choose } = useSheets();
  const { sets, pieces } = useMemo(() => tallyOf(shown), [shown]);
  const current = ORDERS.find(
    ({ value }) => value.by === order.by && value.descending === order.descending,
  )?.label;

  async function chooseOrder(): Promise<void> {
    // The sorting is done while the user reads the choices.
    setTimeout(() => prepareOrders(all), RISING_MS);
    setOrder((await choose("Sort by", ORDERS, current)) ?? order);
  }

  if (selection.ids) {
    const hasAll = selection.sets.length === shown.length;
    return (
      <View style={styles.line}>
        <Txt kind="label" aria-live="polite" style={layout.fill}>
          {countOf(selection.sets.length, "entry")} selected
        </Txt>
        <QuietButton
          label={hasAll ? "Select none" : "Select all"}
          onPress={() => selection.select(hasAll ? [] : shown)}
        />
        <QuietButton label="Done" onPress={selection.end} />
      </View>
    );
  }
  return (
    <View style={styles.line}>
      <Txt kind="note" tone="secondary" style={layout.fill}>
        {dotted(countOf(sets, "set"), countOf(pieces, "piece"))}
      </Txt>
      {shown.length > 0 && <QuietButton label="Select" onPress={() => selection.select([])} />}
      <QuietButton
        label={SORT_LABELS[order.by]}
        spoken={`Sort: ${current}`}
        icon={order.descending ? "arrow-down" : "arrow-up"}
        onPress={chooseOrder}
      />
    </View>
  );
}

const styles = StyleSheet.create({ line: { ...layout.wideRow, ...layout.gutter } });
