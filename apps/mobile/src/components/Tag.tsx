import { blend, corner, gap, palette, type Tone } from "@studshelf/design";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Txt } from "./Txt";

export function Tag({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: blend(palette[tone], palette.canvas, 0.14) }]}>
      <Txt kind="tiny" tone={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: gap.sm, paddingVertical: gap.xs, borderRadius: corner.pill },
});
