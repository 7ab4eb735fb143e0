import { corner, gap } from "@studshelf/design";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AccentFill } from "./AccentFill";
import { Icon } from "./Icon";
import { Springy } from "./Springy";

export function AddButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Springy aria-label={label} onPress={onPress} style={styles.button}>
      <AccentFill />
      <Icon name="add" size={30} tone="onAccent" />
    </Springy>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: gap.lg,
    bottom: gap.lg,
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.medium,
    overflow: "hidden",
    boxShadow: "0 6px 18px #00000080",
  },
});
