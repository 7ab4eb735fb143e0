import { corner, gap, palette } from "@studshelf/design";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { layout } from "./layout";
import { RowText } from "./Row";
import { useAction } from "./use-action";

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): unknown;
}

/** The whole row is the switch, since the system's own is smaller than a thumb. */
export function Toggle({ label, hint, value, onChange }: Props): ReactElement {
  const [change, busy] = useAction(onChange);
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-busy={busy}
      onPress={() => change(!value)}
      style={styles.row}
    >
      <RowText label={label} hint={hint} />
      <View style={[styles.track, value && styles.on, busy && styles.moving]}>
        <View style={styles.knob} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.wideRow, minHeight: 46, paddingVertical: gap.sm },
  track: { width: 48, padding: 3, borderRadius: corner.pill, backgroundColor: palette.outline },
  on: { alignItems: "flex-end", backgroundColor: palette.accent },
  moving: { alignItems: "center" },
  knob: { width: 22, height: 22, borderRadius: corner.pill, backgroundColor: palette.text },
});
