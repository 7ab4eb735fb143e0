import { Failure } from "@studshelf/core";
import Papa from "papaparse";
import { recogniseLayout } from "../columns/layouts";
import { IMPORT_LIMITS } from "../limits";
import { counted } from "../wording";
import { isFiller } from "./filler";
import { findTableStart, OPENING_ROWS, type TableStart } from "./header-row";
import { type Cells, filledWidth, type Sheet, sheetOf } from "./sheet";

const SEPARATORS = [",", ";", "\t", "|"];
const OPENING_CHARACTERS = 64 * 1024;
/** Titles, headings and totals do not count toward the limit, so some more rows are read. */
const MOST_ROWS_READ = IMPORT_LIMITS.csvRows + 500;

/**
 * Papa Parse takes one kind of line end, and a quote only straight after the separator. This gives
 * it both, and leaves what is between quotes alone.
 */
function evenOut(text: string, separator: string): string {
  const cellStart = new RegExp(
    `(^|[${separator}\\n]|\\r\\n?) *("[^"]*(?:""[^"]*)*")|(\\r\\n?|[${separator}](?= )) *`,
    "g",
  );
  return text.replace(cellStart, (_, beforeQuoted?: string, quotedCell = "", beforePlain = "") => {
    const before = beforeQuoted ?? beforePlain;
    return (before.startsWith("\r") ? "\n" : before) + quotedCell;
  });
}

/** The first `most` rows that are not empty, and the line of a stray quote that ended them early. */
function splitRows(
  text: string,
  separator: string,
  most: number,
): { rows: Cells[]; brokenLine?: number } {
  const even = evenOut(text, separator);
  const rows: Cells[] = [];
  let brokenLine: number | undefined;
  let rowStart = 0;
  Papa.parse<string[]>(even, {
    delimiter: separator,
    newline: "\n",
    step({ data, errors, meta }, parser) {
      if (errors.length > 0) brokenLine = even.slice(0, rowStart).split("\n").length;
      else if (filledWidth(data) > 0) rows.push(data);
      if (brokenLine || rows.length === most) parser.abort();
      rowStart = meta.cursor;
    },
  });
  return { rows, brokenLine };
}

/** A title line misleads Papa Parse's own guess, so the separator is the one that gives a header. */
function findTable(text: string): TableStart & { separator: string } {
  const opening = text.slice(0, OPENING_CHARACTERS);
  return SEPARATORS.filter((separator) => separator === "," || opening.includes(separator))
    .map((separator) => ({
      separator,
      ...findTableStart(splitRows(opening, separator, OPENING_ROWS).rows),
    }))
    .reduce((best, table) => (table.likeness > best.likeness ? table : best));
}

function tooLarge(limit: string, cure: string): Failure {
  return new Failure("too_large", `This file has more than ${limit}. ${cure}`);
}

export function readCsv(text: string): Sheet {
  const { separator, headers, firstRow } = findTable(text);
  const layout = recogniseLayout(headers);
  const { rows, brokenLine } = splitRows(text, separator, MOST_ROWS_READ);
  if (brokenLine) {
    throw new Failure(
      "invalid",
      `A quotation mark (") on line ${brokenLine} is out of place or never closed. Remove it and try again.`,
    );
  }
  if (rows.some((row) => filledWidth(row) > IMPORT_LIMITS.csvColumns)) {
    throw tooLarge(
      counted(IMPORT_LIMITS.csvColumns, "column"),
      "Delete those that you don't need.",
    );
  }

  const sheet = sheetOf("csv", headers, rows.slice(firstRow), layout);
  const isOverLimit =
    sheet.rows.length > IMPORT_LIMITS.csvRows &&
    sheet.rows.filter((row) => !isFiller(row, sheet, sheet.suggestedMapping)).length >
      IMPORT_LIMITS.csvRows;
  if (isOverLimit || rows.length === MOST_ROWS_READ) {
    throw tooLarge(
      counted(IMPORT_LIMITS.csvRows, "row"),
      "Split it, and import one part at a time.",
    );
  }
  if (sheet.rows.length === 0) {
    throw new Failure(
      "invalid",
      "This file has no rows below its header. Choose one that lists sets.",
    );
  }
  return sheet;
}
