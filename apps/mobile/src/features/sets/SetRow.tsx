import { gap, palette } from "@studshelf/design";
import type { ComponentProps, ReactElement } from "react";
import { Pressable, type PressableProps, StyleSheet, View } from "react-native";
import { layout } from "@/components/layout";
import { SetLine } from "./SetLine";

interface Props extends ComponentProps<typeof SetLine>, Omit<PressableProps, "children" | "style"> {
  /** Reaches the screen's edges from inside a padded column. */
  bleed?: boolean;
}

export function SetRow({ set, trailing, children, bleed, ...pressable }: Props): ReactElement {
  const line = (
    <SetLine set={set} trailing={trailing}>
      {children}
    </SetLine>
  );
  const style = [styles.row, bleed && layout.bleed];
  if (!pressable.onPress)
    return (
      <View accessible style={style}>
        {line}
      </View>
    );
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {line}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: gap.lg,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.hairline,
  },
  pressed: { backgroundColor: palette.card },
});
