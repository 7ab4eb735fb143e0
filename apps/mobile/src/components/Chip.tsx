import { corner, gap, palette, thumb } from "@studshelf/design";
import type { ReactElement, ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { feelTick } from "@/device/haptics";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Txt } from "./Txt";

interface Props {
  label: string;
  spoken?: string;
  on?: boolean;
  /** A chip without one is a choice among its neighbours. */
  icon?: IconName;
  onPress(): void;
}

export function Chip({ label, spoken, on, icon, onPress }: Props): ReactElement {
  const tone = on ? "onAccent" : "secondary";
  return (
    <Pressable
      role={icon ? "button" : "radio"}
      aria-label={spoken ?? label}
      aria-checked={icon ? undefined : Boolean(on)}
      onPress={() => {
        feelTick();
        onPress();
      }}
      style={({ pressed }) => [styles.target, pressed && layout.pressed]}
    >
      <View style={[styles.chip, on && styles.on]}>
        <Txt kind="label" tone={tone} numberOfLines={1} style={layout.shrink}>
          {label}
        </Txt>
        {icon && <Icon name={icon} size={14} tone={tone} />}
      </View>
    </Pressable>
  );
}

/** Chips in a line that scrolls from edge to edge. */
export function ChipLine({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: gap.lg },
  target: { minHeight: thumb, minWidth: thumb, maxWidth: 260, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: gap.xs,
    minHeight: 36,
    paddingHorizontal: gap.md,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  on: { backgroundColor: palette.accent, borderColor: palette.accent },
});
