import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Card } from "./Card";
import { Txt } from "./Txt";

/** Roughly how wide a digit of a figure is. */
const DIGIT_WIDTH = 12.5;

interface Props {
  label: string;
  value: string;
  notes?: (string | false | null | undefined)[];
}

/** A tile with one number. A long number, or large text, gives it a line of its own. */
export function Figure({ label, value, notes = [] }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = Math.max(value.length * DIGIT_WIDTH, 125) * fontScale + 30;
  const note = notes.filter(Boolean).join("\n");
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}. ${note}`}
      style={[styles.tile, { flexBasis }]}
    >
      <Txt kind="note" tone="secondary">
        {label}
      </Txt>
      <Txt kind="figure">{value}</Txt>
      {note ? (
        <Txt kind="note" tone="secondary">
          {note}
        </Txt>
      ) : null}
    </Card>
  );
}

export function Figures({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.tiles}>{children}</View>;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  tile: { flexGrow: 1, flexShrink: 1, gap: 0 },
});
