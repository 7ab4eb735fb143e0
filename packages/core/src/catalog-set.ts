import { z } from "zod";
import { brandIdSchema } from "./brand";
import { daySchema } from "./dates";
import { LIMITS } from "./limits";
import { amountSchema, currencySchema } from "./money";
import { setNumberSchema } from "./set-number";
import { textSchema } from "./text";

export const setNameSchema = textSchema(LIMITS.nameLength).trim();

export const piecesSchema = z
  .int("Enter a whole number of pieces")
  .min(0, "Enter a whole number of pieces")
  .max(LIMITS.pieces, "Enter at most 1,000,000 pieces");

/** What a contributor or a catalog file can say about a set. */
export const catalogFactsSchema = z.object({
  brandId: brandIdSchema,
  setNumber: setNumberSchema,
  name: setNameSchema.min(1, "Enter the set's name"),
  year: z.int("Enter a year").min(1900, "Enter a year").max(2199, "Enter a year").nullable(),
  pieces: piecesSchema.nullable(),
  theme: textSchema(80).trim().nullable(),
  releaseDate: daySchema.nullable(),
  retireDate: daySchema.nullable(),
  msrp: amountSchema.nullable(),
  msrpCurrency: currencySchema.nullable(),
  estValue: amountSchema.nullable(),
  valueCurrency: currencySchema.nullable(),
  valueDate: daySchema.nullable(),
  ean: z
    .string()
    .regex(/^\d{8,14}$/, "Enter the 8 to 14 digits under the barcode")
    .nullable(),
});

export type CatalogFacts = z.infer<typeof catalogFactsSchema>;

export const CATALOG_FACT_NAMES = catalogFactsSchema.keyof().options;

export const UNKNOWN_FACTS = {
  year: null,
  pieces: null,
  theme: null,
  releaseDate: null,
  retireDate: null,
  msrp: null,
  msrpCurrency: null,
  estValue: null,
  valueCurrency: null,
  valueDate: null,
  ean: null,
} as const;

/** Every amount has a currency: names the currency that `facts` lacks, if any. */
export function missingCurrency(
  facts: Partial<CatalogFacts>,
): "msrpCurrency" | "valueCurrency" | undefined {
  if (facts.msrp && !facts.msrpCurrency) return "msrpCurrency";
  return facts.estValue && !facts.valueCurrency ? "valueCurrency" : undefined;
}

export const catalogSetSchema = z
  .object({
    id: z.string(),
    ...catalogFactsSchema.shape,
    imagePath: z.string().nullable(),
    source: z.enum(["curated", "external", "community"]),
  })
  .meta({ id: "CatalogSet" });

export type CatalogSet = z.infer<typeof catalogSetSchema>;

/** The facts that travel with an owned set or a wish, so that they show offline. */
export const carriedFactsSchema = catalogSetSchema
  .omit({ brandId: true, setNumber: true, ean: true, source: true })
  .meta({ id: "CarriedFacts" });

export type CarriedFacts = z.infer<typeof carriedFactsSchema>;
