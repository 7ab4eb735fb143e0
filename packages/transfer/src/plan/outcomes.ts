import { isFailure } from "@studshelf/core";
import { headerCurrencies } from "../columns/header";
import { isFiller } from "../read/filler";
import type { Sheet } from "../read/sheet";
import type { BrandReader } from "./brands";
import type { ImportChoices } from "./choices";
import { type NewEntry, readEntries } from "./entries";
import { type Reading, type Remark, Row } from "./row";

/** What becomes of a row. One that is both owned and wanted has two outcomes. */
export type Outcome = {
  /** Counts data rows from 1. */
  row: number;
  remarks: readonly Remark[];
} & (
  | { kind: "added" | "present"; entry: NewEntry }
  | { kind: "unowned"; title: string }
  | { kind: "error"; title: string; message: string }
);

function titleOf(row: Row): string {
  return `${row.value("setNumber")} ${row.value("name")}`.trim().slice(0, 80);
}

export function readOutcomes(
  sheet: Sheet,
  choices: ImportChoices,
  { brands, readers, now }: { brands: BrandReader; readers: Reading["readers"]; now: string },
): Outcome[] {
  const { mapping, status, currency } = choices;
  const defaults = { status, currency, addedAt: now };
  const reading: Reading = {
    sheet,
    readers,
    columnOf: new Map(mapping.flatMap((role, column) => (role ? [[role, column]] : []))),
    headerCurrencies: sheet.columns.map(({ header }) => headerCurrencies(header)),
  };
  const extraNotes = [...sheet.columns.entries()].filter(
    ([column]) => mapping[column] === "extraNote",
  );

  const dataRows = sheet.rows.filter((cells) => !isFiller(cells, sheet, mapping));
  return dataRows.flatMap((cells, index): Outcome | Outcome[] => {
    const row = new Row(cells, reading);
    const { remarks } = row;
    try {
      const brandId = brands.read(row);
      for (const [column, { title }] of extraNotes) {
        if (row.textAt(column)) row.asides.push(`${title}: ${row.textAt(column)}`);
      }
      const entries = readEntries(row, brandId, defaults);
      if (entries.length === 0)
        return { row: index + 1, remarks, kind: "unowned", title: titleOf(row) };
      return entries.map((entry) => ({ row: index + 1, remarks, kind: "added", entry }));
    } catch (error) {
      if (!isFailure(error, "invalid")) throw error;
      return {
        row: index + 1,
        remarks,
        kind: "error",
        title: titleOf(row),
        message: error.message,
      };
    }
  });
}
