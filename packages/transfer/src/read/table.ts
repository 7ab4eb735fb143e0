import { Failure } from "@studshelf/core";
import Papa from "papaparse";
import { findTableStart, OPENING_ROWS, type TableStart } from "./header-row";
import { type Cells, filledWidth } from "./sheet";

const SEPARATORS = [",", ";", "\t", "|"];
const OPENING_CHARACTERS = 64 * 1024;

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

/** A CSV text's header, and up to `mostRows` of the rows below it that are not empty. */
export function splitTable(
  text: string,
  mostRows = Number.POSITIVE_INFINITY,
): { headers: Cells; rows: Cells[] } {
  const { separator, headers, firstRow } = findTable(text);
  const { rows, brokenLine } = splitRows(text, separator, firstRow + mostRows);
  if (brokenLine) {
    throw new Failure(
      "invalid",
      `A quotation mark (") on line ${brokenLine} is out of place or never closed. Remove it and try again.`,
    );
  }
  return { headers, rows: rows.slice(firstRow) };
}
