import { corner, gap, palette, textStyles } from "@studshelf/design";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "../layout";
import { Txt } from "../Txt";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a line with its neighbour. */
  half?: boolean;
}

/** A control with its label above it and its error below. */
export function Field({
  label,
  hint,
  error,
  half,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[layout.tight, half && layout.fill]}>
      <Txt aria-hidden kind="label" tone="secondary">
        {label}
      </Txt>
      {children}
      {error ? (
        <Txt role="alert" kind="note" tone="danger">
          {error}
        </Txt>
      ) : null}
      {hint && !error ? (
        <Txt kind="note" tone="faint">
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 48,
    borderRadius: corner.small,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.accent },
  wrong: { borderColor: palette.danger },
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: gap.md,
    color: palette.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: 16,
    // The box's border shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});

export const inputLook = {
  placeholderTextColor: palette.faint,
  selectionColor: palette.accent,
  keyboardAppearance: "dark",
  maxFontSizeMultiplier: 1.6,
} as const;
