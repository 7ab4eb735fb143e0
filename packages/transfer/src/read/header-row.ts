import { looksLikeSetNumber, splitNumberAndName } from "../cells/set-numbers";
import { headerKeywords } from "../columns/header";
import { HEADER_RULES } from "../columns/rules";
import { type Cells, filledWidth } from "./sheet";

/** How far down a title and remarks can push the header. */
export const OPENING_ROWS = 30;

const JUDGED_CELLS = 80;

function isKnownHeader(cell: string): boolean {
  return headerKeywords(cell).some((word) => HEADER_RULES.some(({ header }) => header.test(word)));
}

function isData(cell: string): boolean {
  return looksLikeSetNumber(cell.trim()) || splitNumberAndName(cell.trim()) !== undefined;
}

/** "LEGO" and "Built" are headers as well as values, so a set number weighs against them. */
function headerScore(row: Cells): number {
  const cells = row.slice(0, JUDGED_CELLS);
  const named = cells.filter((cell) => /^\D+$/.test(cell) && isKnownHeader(cell));
  return named.length - 2 * cells.filter(isData).length;
}

export interface TableStart {
  /** Empty where the file has none. */
  headers: Cells;
  /** The index of the first row of data. */
  firstRow: number;
  /** How much the rows look like a table, by which separators are compared. */
  likeness: number;
}

/** Finds the header among a file's first rows that are not empty. */
export function findTableStart(rows: readonly Cells[]): TableStart {
  const scores = rows.map(headerScore);
  const bestScore = Math.max(0, ...scores);
  const splitShare = rows.filter((row) => filledWidth(row) > 1).length / (rows.length + 1);
  const likeness = bestScore + splitShare;
  if (bestScore > 0) {
    const index = scores.indexOf(bestScore);
    return { headers: rows[index] ?? [], firstRow: index + 1, likeness };
  }
  // Headers in another language are the row above the data, unless that is only a title.
  const firstRow = rows.findIndex((row) => row.some(isData));
  if (firstRow < 0) return { headers: rows[0] ?? [], firstRow: 1, likeness: likeness - 1 };
  const above = rows[firstRow - 1] ?? [];
  return { headers: filledWidth(above) > 1 ? above : [], firstRow, likeness };
}
