import { corner, gap, palette, type Tone, thumb } from "@studshelf/design";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { feelTick } from "@/device/haptics";
import { Txt } from "./Txt";
import { useAction } from "./use-action";

export interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; tone?: Tone }[];
  value: Value | undefined;
  onChange(value: Value): unknown;
}

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const [change] = useAction(onChange);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const on = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={on}
            onPress={() => {
              feelTick();
              change(option.value);
            }}
            style={({ pressed }) => [
              styles.segment,
              pressed && styles.pressed,
              on && { backgroundColor: palette[option.tone ?? "accent"] },
            ]}
          >
            <Txt
              kind="label"
              tone={on ? "onAccent" : "secondary"}
              center
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Txt>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: 2,
    borderRadius: corner.small + 3,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  segment: {
    flex: 1,
    minHeight: thumb,
    padding: gap.xs,
    justifyContent: "center",
    borderRadius: corner.small,
  },
  pressed: { backgroundColor: palette.raised },
});
