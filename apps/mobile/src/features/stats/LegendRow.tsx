import { corner, thumb } from "@studshelf/design";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { layout } from "@/components/layout";
import { Txt } from "@/components/Txt";

interface Props {
  label: string;
  figure: string;
  color?: string;
  onPress(): void;
}

/** A chart's text equivalent, and the way from it into Collection. */
export function LegendRow({ label, figure, color, onPress }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${figure}`}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && layout.pressed]}
    >
      {color && <View style={[styles.dot, { backgroundColor: color }]} />}
      <Txt kind="note" numberOfLines={2} maxFontSizeMultiplier={1.4} style={layout.fill}>
        {label}
      </Txt>
      <Txt kind="note" tone="secondary" maxFontSizeMultiplier={1.4}>
        {figure}
      </Txt>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: thumb },
  dot: { width: 9, height: 9, borderRadius: corner.pill },
});
