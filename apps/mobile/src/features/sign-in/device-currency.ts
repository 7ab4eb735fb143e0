import { currencySchema, DEFAULT_CURRENCY } from "@studshelf/core";
import { getLocales } from "expo-localization";

export function deviceCurrency(): string {
  return currencySchema.catch(DEFAULT_CURRENCY).parse(getLocales()[0].currencyCode);
}
