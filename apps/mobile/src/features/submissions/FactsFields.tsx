import type { ReactElement } from "react";
import { View } from "react-native";
import { CurrencyField } from "@/components/fields/CurrencyField";
import { DateField } from "@/components/fields/DateField";
import { TextField } from "@/components/fields/TextField";
import { layout } from "@/components/layout";
import { BrandField } from "../sets/BrandField";
import { type FactsForm, FACT_LABELS as LABELS } from "./facts-form";

export function FactsFields({ form: { field, text } }: { form: FactsForm }): ReactElement {
  return (
    <>
      <View style={layout.columns}>
        <BrandField half placeholder="Choose" {...field("brandId")} />
        <TextField
          half
          label={LABELS.setNumber}
          autoCapitalize="characters"
          autoCorrect={false}
          {...text("setNumber")}
        />
      </View>
      <TextField label={LABELS.name} autoCapitalize="words" {...text("name")} />
      <View style={layout.columns}>
        <TextField half label={LABELS.pieces} inputMode="numeric" {...text("pieces")} />
        <TextField half label={LABELS.year} inputMode="numeric" {...text("year")} />
      </View>
      <TextField label={LABELS.theme} {...text("theme")} />
      <TextField
        label={LABELS.ean}
        hint="The digits under the bars"
        inputMode="numeric"
        {...text("ean")}
      />
      <DateField label={LABELS.releaseDate} {...field("releaseDate")} />
      <DateField label={LABELS.retireDate} {...field("retireDate")} />
      <View style={layout.columns}>
        <TextField half label={LABELS.msrp} inputMode="decimal" {...text("msrp")} />
        <CurrencyField half label={LABELS.msrpCurrency} {...field("msrpCurrency")} />
      </View>
      <View style={layout.columns}>
        <TextField half label={LABELS.estValue} inputMode="decimal" {...text("estValue")} />
        <CurrencyField half label={LABELS.valueCurrency} {...field("valueCurrency")} />
      </View>
      <DateField label={LABELS.valueDate} {...field("valueDate")} />
    </>
  );
}
