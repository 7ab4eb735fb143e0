import { type Brand, LIST_NAMES } from "@studshelf/core";
import Papa from "papaparse";
import type { Collection } from "../collection";
import { FORMULA } from "../formulas";
import { CSV_HEADERS, cellsOf } from "./columns";

/** The byte-order mark makes spreadsheets read the file as UTF-8. */
export function exportCsv(collection: Collection, brands: readonly Brand[]): string {
  const brandNames = new Map(brands.map(({ id, name }) => [id, name]));
  const rows = LIST_NAMES.flatMap((list) =>
    collection[list].map((entry) =>
      cellsOf({ ...entry, list, brandId: brandNames.get(entry.brandId) ?? entry.brandId }),
    ),
  );
  const table = Papa.unparse([CSV_HEADERS, ...rows], { escapeFormulae: FORMULA });
  return `${Papa.BYTE_ORDER_MARK}${table}\r\n`;
}
