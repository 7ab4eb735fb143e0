import { CURRENCY_NAMES } from "@studshelf/core";
import type { ReactElement } from "react";
import { PickerField, type PickerFieldProps } from "./PickerField";

const COMMON = ["USD", "EUR", "GBP", "CAD", "AUD", "CHF", "CNY"];

const OPTIONS = [...new Set([...COMMON, ...Object.keys(CURRENCY_NAMES)])].map((code) => ({
  value: code,
  label: code,
  note: CURRENCY_NAMES[code],
}));

export function CurrencyField(props: Omit<PickerFieldProps, "options">): ReactElement {
  return <PickerField {...props} options={OPTIONS} />;
}
