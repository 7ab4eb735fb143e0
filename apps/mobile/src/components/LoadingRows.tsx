import { corner, gap, palette } from "@studshelf/design";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { layout } from "./layout";

const WIDTHS = ["72%", "55%", "80%", "62%"] as const;

export function LoadingRows(): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );
  return (
    <Animated.View role="progressbar" aria-label="Loading" style={[styles.rows, { opacity }]}>
      {WIDTHS.map((width) => (
        <View key={width} style={layout.wideRow}>
          <View style={styles.picture} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: gap.lg, paddingVertical: gap.md },
  picture: { width: 56, height: 56, borderRadius: corner.small, backgroundColor: palette.raised },
  lines: { flex: 1, gap: gap.sm },
  line: { width: "40%", height: 12, borderRadius: corner.pill, backgroundColor: palette.raised },
});
