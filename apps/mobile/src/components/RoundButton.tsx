import { corner, palette, thumb } from "@studshelf/design";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Springy } from "./Springy";
import { useAction } from "./use-action";

interface Props {
  label: string;
  onPress(): unknown;
  icon?: IconName;
  /** Without its disc, for use inside a field. */
  bare?: boolean;
  disabled?: boolean;
  children?: ReactNode;
}

export function RoundButton({
  label,
  onPress,
  icon,
  bare,
  disabled,
  children,
}: Props): ReactElement {
  const [run] = useAction(onPress);
  return (
    <Springy
      aria-label={label}
      disabled={disabled}
      onPress={() => run()}
      style={[styles.button, !bare && styles.disc]}
    >
      {icon && <Icon name={icon} tone={disabled ? "outline" : "text"} />}
      {children}
    </Springy>
  );
}

const styles = StyleSheet.create({
  button: { width: thumb, height: thumb, alignItems: "center", justifyContent: "center" },
  disc: {
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
});
