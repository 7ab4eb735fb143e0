import {
  type CatalogFacts,
  catalogFactsSchema,
  missingCurrency,
  type SetIdentity,
} from "@studshelf/core";
import {
  columnReader,
  currenciesOf,
  DATES,
  holdsNothing,
  PRICES,
  readCount,
  splitPrice,
} from "@studshelf/transfer/spreadsheet";
import type { Cells } from "./table";

export const FACT_COLUMNS: Record<keyof CatalogFacts, string> = {
  brandId: "brand",
  setNumber: "set_number",
  name: "name",
  year: "year",
  pieces: "pieces",
  theme: "theme",
  releaseDate: "release_date",
  retireDate: "retire_date",
  msrp: "msrp",
  msrpCurrency: "msrp_currency",
  estValue: "est_value",
  valueCurrency: "value_currency",
  valueDate: "value_date",
  ean: "ean",
};

/** A cell's value. One that cannot be read stays as it is, for the schema to say what is wrong. */
function readCell(cell = "", read: (cell: string) => unknown): unknown {
  return !cell || holdsNothing(cell) ? null : (read(cell) ?? cell);
}

/** The one currency that an amount's sign and the cell beside it leave open. */
function currencyOf(amount = "", stated = ""): string | null {
  const signs = (amount && splitPrice(amount)?.currencies) || [];
  const agreeing = (code: string): boolean => signs.length === 0 || signs.includes(code);
  const [code, another] = stated ? currenciesOf(stated).filter(agreeing) : signs;
  return code && !another ? code : null;
}

/**
 * Makes the function that gives a row's facts, or what is wrong with it. Throws where a column
 * leaves its date order or decimal mark open, since there is nobody to ask.
 */
export function factsReader(
  rows: readonly Cells[],
): (cells: Cells, set: SetIdentity) => CatalogFacts | string {
  function spelled(title: string, kind: typeof DATES): (cells: Cells) => unknown {
    const { read, doubt } = columnReader(kind, {
      title,
      cells: rows.map((row) => row[title] ?? ""),
    });
    if (doubt)
      throw new Error(`${doubt.message} Write dates as 2024-01-31 and amounts as 1174.50.`);
    return (cells) => readCell(cells[title], read);
  }

  const releaseDate = spelled("release_date", DATES);
  const retireDate = spelled("retire_date", DATES);
  const valueDate = spelled("value_date", DATES);
  const msrp = spelled("msrp", PRICES);
  const estValue = spelled("est_value", PRICES);

  return (cells, { brandId, setNumber }) => {
    const { data, error } = catalogFactsSchema.safeParse({
      brandId,
      setNumber,
      name: cells.name?.normalize() ?? "",
      year: readCell(cells.year, readCount) || null,
      pieces: readCell(cells.pieces, readCount) || null,
      theme: cells.theme?.normalize() || null,
      releaseDate: releaseDate(cells),
      retireDate: retireDate(cells),
      msrp: msrp(cells),
      msrpCurrency: currencyOf(cells.msrp, cells.msrp_currency),
      estValue: estValue(cells),
      valueCurrency: currencyOf(cells.est_value, cells.value_currency),
      valueDate: valueDate(cells),
      ean: readCell(cells.ean, (ean) => ean.replace(/\.0$|[\s.,]/g, "")),
    });
    const fault = (fact: keyof CatalogFacts, message = ""): string =>
      `${FACT_COLUMNS[fact]} "${(cells[FACT_COLUMNS[fact]] ?? "").slice(0, 40)}": ${message}`;
    if (error)
      return fault(error.issues[0]?.path[0] as keyof CatalogFacts, error.issues[0]?.message);
    const lacking = missingCurrency(data);
    return lacking ? fault(lacking, "An amount needs its currency's code, such as EUR") : data;
  };
}
