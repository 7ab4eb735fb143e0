import { Failure } from "@studshelf/core";
import { recogniseLayout } from "../columns/layouts";
import { IMPORT_LIMITS } from "../limits";
import { counted } from "../wording";
import { isFiller } from "./filler";
import { filledWidth, type Sheet, sheetOf } from "./sheet";
import { splitTable } from "./table";

/** Headings and totals do not count toward the limit, so some more rows are read. */
const MOST_ROWS_READ = IMPORT_LIMITS.csvRows + 500;

function tooLarge(limit: string, cure: string): Failure {
  return new Failure("too_large", `This file has more than ${limit}. ${cure}`);
}

export function readCsv(text: string): Sheet {
  const { headers, rows } = splitTable(text, MOST_ROWS_READ);
  const layout = recogniseLayout(headers);
  if (rows.some((row) => filledWidth(row) > IMPORT_LIMITS.csvColumns)) {
    throw tooLarge(
      counted(IMPORT_LIMITS.csvColumns, "column"),
      "Delete those that you don't need.",
    );
  }

  const sheet = sheetOf("csv", headers, rows, layout);
  const isOverLimit =
    rows.length > IMPORT_LIMITS.csvRows &&
    rows.filter((row) => !isFiller(row, sheet, sheet.suggestedMapping)).length >
      IMPORT_LIMITS.csvRows;
  if (isOverLimit || rows.length === MOST_ROWS_READ) {
    throw tooLarge(
      counted(IMPORT_LIMITS.csvRows, "row"),
      "Split it, and import one part at a time.",
    );
  }
  if (rows.length === 0) {
    throw new Failure(
      "invalid",
      "This file has no rows below its header. Choose one that lists sets.",
    );
  }
  return sheet;
}
