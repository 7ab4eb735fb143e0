import { accentGradient } from "@studshelf/design";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

/** The gradient behind a screen's one main button. */
export function AccentFill(): ReactElement {
  return (
    <LinearGradient
      colors={accentGradient}
      start={[0, 0]}
      end={[1, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
