import { palette, type Tone, textStyles } from "@studshelf/design";
import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";

interface Props extends TextProps {
  kind?: keyof typeof textStyles;
  tone?: Tone;
  center?: boolean;
}

export function Txt({ kind = "body", tone = "text", center, style, ...text }: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[styles[kind], tones[tone], center && styles.center, style]}
    />
  );
}

const styles = StyleSheet.create({ ...textStyles, center: { textAlign: "center" } });

const tones: Record<string, TextStyle> = StyleSheet.create(
  Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }])),
);
