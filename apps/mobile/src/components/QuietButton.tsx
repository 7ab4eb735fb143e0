import { gap, thumb } from "@studshelf/design";
import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Txt } from "./Txt";
import { useAction } from "./use-action";

interface Props {
  label: string;
  spoken?: string;
  icon?: IconName;
  onPress(): unknown;
}

/** A small text button for the line above a list. */
export function QuietButton({ label, spoken = label, icon, onPress }: Props): ReactElement {
  const [run] = useAction(onPress);
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      onPress={() => run()}
      style={({ pressed }) => [styles.button, pressed && layout.pressed]}
    >
      <Txt kind="label" tone="secondary" maxFontSizeMultiplier={1.3}>
        {label}
      </Txt>
      {icon && <Icon name={icon} size={14} tone="secondary" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: gap.xs,
    minHeight: thumb,
    minWidth: thumb,
  },
});
