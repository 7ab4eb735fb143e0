import { LIMITS } from "@studshelf/core";
import { gap } from "@studshelf/design";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Icon } from "../Icon";
import { RoundButton } from "../RoundButton";
import { fieldStyles, inputLook } from "./Field";

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
  after?: ReactNode;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
  autoFocus,
  after,
}: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, styles.box, focused && fieldStyles.focused]}>
      <Icon name="search-outline" size={18} tone="faint" />
      <TextInput
        {...inputLook}
        {...{ placeholder, value, autoFocus }}
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.searchLength}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={fieldStyles.input}
      />
      {value ? (
        <RoundButton bare label="Clear search" icon="close" onPress={() => onChange("")} />
      ) : (
        after
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingLeft: gap.md } });
