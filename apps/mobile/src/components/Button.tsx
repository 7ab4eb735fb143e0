import { corner, gap, palette, type Tone, thumb } from "@studshelf/design";
import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { feelTick } from "@/device/haptics";
import { useSettled } from "@/hooks/use-settled";
import { AccentFill } from "./AccentFill";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Springy } from "./Springy";
import { useTapGuard } from "./TapGuard";
import { Txt } from "./Txt";
import { useAction } from "./use-action";

const TONES = {
  main: "onAccent",
  outline: "text",
  danger: "danger",
  link: "accent",
  pill: "accent",
} as const satisfies Record<string, Tone>;

export interface ButtonProps {
  label: string;
  /** For a screen reader, where `label` alone would not say enough. */
  spoken?: string;
  /** While a promise that it returns is pending, the button is busy. */
  onPress(): unknown;
  look?: keyof typeof TONES;
  icon?: IconName;
  disabled?: boolean;
  /** For work that the keyboard can start too. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spoken,
  onPress,
  look = "outline",
  icon,
  disabled,
  busy: busyElsewhere,
  style,
}: ButtonProps): ReactElement {
  const guard = useTapGuard();
  const [run, running] = useAction(onPress);
  // A save on the device is over before a spinner would mean anything.
  const busy = useSettled(running || busyElsewhere);
  const tone = disabled ? "faint" : TONES[look];
  const isSmall = look === "pill" || look === "link";
  return (
    <Springy
      aria-label={spoken ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => {
        feelTick();
        guard();
        run();
      }}
      style={[styles.button, styles[look], style]}
    >
      {look === "main" && !disabled && <AccentFill />}
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !busy && <Icon name={icon} size={18} tone={tone} />}
      <Txt kind={isSmall ? "label" : "strong"} tone={tone} center style={layout.shrink}>
        {label}
      </Txt>
    </Springy>
  );
}

const bordered = { borderWidth: 1, borderColor: palette.outline };

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    justifyContent: "center",
    minHeight: 48,
    paddingHorizontal: gap.md,
    paddingVertical: gap.xs,
    borderRadius: corner.medium,
    overflow: "hidden",
  },
  main: { backgroundColor: palette.raised },
  outline: bordered,
  danger: bordered,
  link: { minHeight: thumb, paddingHorizontal: gap.sm },
  pill: { ...bordered, minHeight: thumb, borderRadius: corner.pill },
});
