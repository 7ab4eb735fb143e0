import { gap } from "@studshelf/design";
import type { ReactElement, ReactNode } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../Icon";
import { layout } from "../layout";
import { Txt } from "../Txt";
import { type FieldProps, fieldStyles } from "./Field";

interface Props extends FieldProps {
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  /** Takes the icon's place. */
  after?: ReactNode;
  onPress(): void;
}

/** A field's box that opens a picker. */
export function Opener({
  label,
  error,
  text,
  placeholder,
  icon,
  after,
  onPress,
}: Props): ReactElement {
  return (
    <View style={[fieldStyles.box, styles.box, error ? fieldStyles.wrong : null]}>
      <Pressable
        role="button"
        aria-label={`${label}: ${text ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={({ pressed }) => [styles.target, pressed && layout.pressed]}
      >
        <Txt tone={text ? "text" : "faint"} style={layout.fill}>
          {text ?? placeholder}
        </Txt>
        {!after && <Icon name={icon} size={18} tone="secondary" />}
      </Pressable>
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: "100%" },
  target: { ...layout.row, flex: 1, minHeight: 46, paddingHorizontal: gap.md },
});
