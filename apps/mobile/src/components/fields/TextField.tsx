import { fold } from "@studshelf/core";
import { gap } from "@studshelf/design";
import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { Chip } from "../Chip";
import { layout } from "../layout";
import { Field, type FieldProps, fieldStyles, inputLook } from "./Field";

const MOST_SUGGESTIONS = 6;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "onChange"> {
  value: string;
  onChange(text: string): void;
  ref?: Ref<TextInput>;
  before?: ReactNode;
  after?: ReactNode;
  /** Those that hold the typed text are offered below the field. */
  suggestions?: readonly string[];
}

export function Suggestions({
  among,
  typed,
  onPick,
}: {
  among: readonly string[];
  typed: string;
  onPick(text: string): void;
}): ReactElement | null {
  const fitting = among.filter((text) => text !== typed && fold(text).includes(fold(typed)));
  if (!fitting.length) return null;
  return (
    <View style={layout.wrap}>
      {fitting.slice(0, MOST_SUGGESTIONS).map((text) => (
        <Chip key={text} label={text} icon="add" onPress={() => onPick(text)} />
      ))}
    </View>
  );
}

export function TextField({
  label,
  hint,
  error,
  half,
  before,
  after,
  suggestions,
  onChange,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hint, error, half }}>
      <View
        style={[fieldStyles.box, focused && fieldStyles.focused, error ? fieldStyles.wrong : null]}
      >
        {before}
        <TextInput
          {...inputLook}
          {...input}
          aria-label={label}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[fieldStyles.input, input.multiline && styles.tall, style]}
        />
        {after}
      </View>
      {suggestions && <Suggestions among={suggestions} typed={input.value} onPick={onChange} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 96, paddingVertical: gap.md, textAlignVertical: "top" },
});
