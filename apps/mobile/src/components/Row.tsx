import { gap, type Tone } from "@studshelf/design";
import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Txt } from "./Txt";
import { useAction } from "./use-action";

/** A named value. */
export function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Txt tone="secondary" style={styles.name}>
        {label}
      </Txt>
      <Txt kind="strong" style={styles.value}>
        {value}
      </Txt>
    </View>
  );
}

interface Props {
  label: string;
  hint?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A chevron unless given. */
  trailing?: ReactNode;
  onPress(): unknown;
}

export function RowText({
  label,
  hint,
  tone,
}: Pick<Props, "label" | "hint" | "tone">): ReactElement {
  return (
    <View style={layout.fill}>
      <Txt tone={tone}>{label}</Txt>
      {Boolean(hint) && (
        <Txt kind="note" tone="secondary">
          {hint}
        </Txt>
      )}
    </View>
  );
}

/** A row that leads somewhere or does something. */
export function Row({
  label,
  hint,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: Props): ReactElement {
  const [run, busy] = useAction(onPress);
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      onPress={() => run()}
      style={({ pressed }) => [styles.row, pressed && layout.pressed]}
    >
      {icon ? <Icon name={icon} tone={tone ?? "secondary"} /> : leading}
      <RowText label={label} hint={hint} tone={tone} />
      {value ? (
        <Txt tone="secondary" numberOfLines={1} style={styles.name}>
          {value}
        </Txt>
      ) : null}
      {trailing ?? <Icon name="chevron-forward" size={16} tone="faint" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.wideRow, minHeight: 46, paddingVertical: gap.sm },
  name: { maxWidth: "50%" },
  value: { flex: 1, textAlign: "right", fontSize: 15 },
});
