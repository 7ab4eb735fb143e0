import {
  CATALOG_FACT_NAMES,
  type CatalogFacts,
  catalogFactsSchema,
  currencySchema,
  pick,
  typedAmountSchema,
  UNKNOWN_FACTS,
} from "@studshelf/core";
import { z } from "zod";
import { type Form, useForm } from "@/components/fields/use-form";
import { countAsTyped, priceAsTyped, typedCountSchema } from "../entry-form/typed";
import { useUser } from "../session/session-context";

export const FACT_LABELS: Record<keyof CatalogFacts, string> = {
  brandId: "Brand",
  setNumber: "Set number",
  name: "Name",
  year: "Year",
  pieces: "Pieces",
  theme: "Theme",
  releaseDate: "Release date",
  retireDate: "Retirement date",
  msrp: "List price",
  msrpCurrency: "List price currency",
  estValue: "Estimated value",
  valueCurrency: "Value currency",
  valueDate: "Date of the estimate",
  ean: "Barcode",
};

const { shape } = catalogFactsSchema;
const optionalText = z.string().transform((typed) => typed.trim() || null);

const schema = catalogFactsSchema
  .extend({
    year: typedCountSchema.pipe(shape.year),
    pieces: typedCountSchema.pipe(shape.pieces),
    theme: optionalText.pipe(shape.theme),
    ean: optionalText.transform((typed) => typed?.replaceAll(" ", "") ?? null).pipe(shape.ean),
    msrp: typedAmountSchema,
    msrpCurrency: currencySchema,
    estValue: typedAmountSchema,
    valueCurrency: currencySchema,
  })
  .transform(
    (facts): CatalogFacts => ({
      ...facts,
      msrpCurrency: facts.msrp && facts.msrpCurrency,
      valueCurrency: facts.estValue && facts.valueCurrency,
    }),
  );

export type FactsForm = Form<z.input<typeof schema>, CatalogFacts>;

export function useFactsForm(known: Partial<CatalogFacts>): FactsForm {
  const { currency } = useUser();
  const facts = pick(
    { ...UNKNOWN_FACTS, brandId: "", setNumber: "", name: "", ...known },
    CATALOG_FACT_NAMES,
  );
  return useForm(schema, {
    ...facts,
    year: countAsTyped(facts.year),
    pieces: countAsTyped(facts.pieces),
    theme: facts.theme ?? "",
    ean: facts.ean ?? "",
    msrp: priceAsTyped(facts.msrp),
    msrpCurrency: facts.msrpCurrency ?? currency,
    estValue: priceAsTyped(facts.estValue),
    valueCurrency: facts.valueCurrency ?? currency,
  });
}
