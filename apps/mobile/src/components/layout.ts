import { gap } from "@studshelf/design";
import { StyleSheet } from "react-native";

/** The few arrangements that every screen uses. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: gap.sm },
  wideRow: { flexDirection: "row", alignItems: "center", gap: gap.md },
  columns: { flexDirection: "row", gap: gap.md },
  wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: gap.sm },
  tight: { gap: gap.xs },
  stack: { gap: gap.md },
  gutter: { paddingHorizontal: gap.lg },
  bleed: { marginHorizontal: -gap.lg },
  pressed: { opacity: 0.6 },
  /** Lets a list's last row scroll clear of the floating button. */
  underButton: { paddingBottom: 88 },
});
