import { corner, palette } from "@studshelf/design";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

/** `share` runs from 0 to 1. Without a label it only decorates a number beside it. */
export function Progress({ label, share }: { label?: string; share: number }): ReactElement {
  const percent = Math.round(Math.min(share, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: "stretch", borderRadius: corner.pill, backgroundColor: palette.hairline },
  bar: { height: 5, borderRadius: corner.pill, backgroundColor: palette.accent },
});
