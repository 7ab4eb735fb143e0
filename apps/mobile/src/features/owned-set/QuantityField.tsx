import { LIMITS } from "@studshelf/core";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TextField, type TextFieldProps } from "@/components/fields/TextField";
import { RoundButton } from "@/components/RoundButton";

export function QuantityField(field: Omit<TextFieldProps, "label">): ReactElement {
  function step(by: number): void {
    const next = (Number.parseInt(field.value, 10) || 0) + by;
    field.onChange(String(Math.min(Math.max(next, 1), LIMITS.quantity)));
  }
  return (
    <TextField
      {...field}
      label="Quantity"
      inputMode="numeric"
      selectTextOnFocus
      before={<RoundButton bare label="One fewer" icon="remove" onPress={() => step(-1)} />}
      after={<RoundButton bare label="One more" icon="add" onPress={() => step(1)} />}
      style={styles.number}
    />
  );
}

const styles = StyleSheet.create({ number: { paddingHorizontal: 0, textAlign: "center" } });
