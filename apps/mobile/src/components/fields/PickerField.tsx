import { joinedWords } from "@studshelf/core";
import { corner, gap, palette } from "@studshelf/design";
import { type ReactElement, useMemo, useRef, useState } from "react";
import { AccessibilityInfo, Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { Dropdown, type IDropdownRef } from "react-native-element-dropdown";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../Icon";
import { layout } from "../layout";
import { RoundButton } from "../RoundButton";
import { Row } from "../Row";
import { Txt } from "../Txt";
import { useSheets } from "../use-sheets";
import { Field, type FieldProps } from "./Field";
import { Opener } from "./Opener";
import { SearchField } from "./SearchField";

interface PickerOption {
  value: string;
  label: string;
  /** Shown beside the label, and searched with it. */
  note?: string;
  /** Other names, which show only in a search that they match. */
  aliases?: readonly string[];
}

export interface PickerFieldProps extends FieldProps {
  value: string;
  onChange(value: string): void;
  options: readonly PickerOption[];
  placeholder?: string;
  noMatch?: string;
  /** Stands in place of the labelled box. */
  trigger?(chosen: string, open: () => void): ReactElement;
}

function matching(options: readonly PickerOption[], typed: string): PickerOption[] {
  const fits = (text: string): boolean => joinedWords(text).includes(joinedWords(typed));
  return options.flatMap((option) => {
    if (!typed || fits(option.label + (option.note ?? ""))) return option;
    const note = option.aliases?.find(fits);
    return note ? { ...option, note } : [];
  });
}

/** Picks one of many. The dropdown's own trigger and rows have no role, so ours stand in them. */
export function PickerField({
  value,
  onChange,
  options,
  placeholder = "Choose",
  noMatch = "Nothing matches.",
  trigger,
  ...field
}: PickerFieldProps): ReactElement {
  const dropdown = useRef<IDropdownRef>(null);
  const [typed, setTyped] = useState("");
  const { top } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width - 2 * gap.lg, 400);
  const { choose } = useSheets();
  const fitting = useMemo(() => matching(options, typed), [options, typed]);
  const close = (): void => dropdown.current?.close();

  const chosen = options.find((option) => option.value === value)?.label;

  async function open(): Promise<void> {
    // VoiceOver sees the dropdown's whole modal as one element, so it gets a sheet instead.
    const hasVoiceOver = Platform.OS === "ios" && (await AccessibilityInfo.isScreenReaderEnabled());
    if (hasVoiceOver) onChange((await choose(field.label, fitting, chosen)) ?? value);
    else dropdown.current?.open();
  }

  const picker = (
    <Dropdown
      ref={dropdown}
      mode="modal"
      dropdownPosition="bottom"
      search
      autoScroll={false}
      data={fitting}
      labelField="label"
      valueField="value"
      onChange={(option) => onChange(option.value)}
      onBlur={() => setTyped("")}
      backgroundColor={palette.scrim}
      containerStyle={[styles.list, { marginTop: top, width }]}
      placeholderStyle={styles.unused}
      flatListProps={{
        accessibilityLabel: undefined,
        ListEmptyComponent: (
          <Txt tone="secondary" style={styles.noMatch}>
            {noMatch}
          </Txt>
        ),
      }}
      renderRightIcon={() => null}
      renderLeftIcon={() =>
        trigger?.(chosen ?? placeholder, open) ?? (
          <Opener
            {...field}
            text={chosen}
            placeholder={placeholder}
            icon="chevron-down"
            onPress={open}
          />
        )
      }
      renderInputSearch={() => (
        <View style={layout.row}>
          <View style={layout.fill}>
            <SearchField
              label={`Search: ${field.label}`}
              placeholder="Search"
              value={typed}
              onChange={setTyped}
            />
          </View>
          <RoundButton bare label="Close" icon="close" onPress={close} />
        </View>
      )}
      renderItem={(option) => (
        <Row
          label={option.label}
          value={option.note}
          trailing={option.value === value && <Icon name="checkmark" tone="accent" />}
          onPress={() => {
            close();
            onChange(option.value);
          }}
        />
      )}
    />
  );
  return trigger ? picker : <Field {...field}>{picker}</Field>;
}

const styles = StyleSheet.create({
  unused: { display: "none" },
  // At the top, and short enough to stay above the keyboard.
  list: {
    position: "absolute",
    top: gap.lg,
    left: "auto",
    alignSelf: "center",
    height: 380,
    padding: gap.md,
    borderRadius: corner.large,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  noMatch: { paddingVertical: gap.lg },
});
