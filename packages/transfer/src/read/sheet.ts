import type { Layout } from "../columns/layouts";
import type { Mapping } from "../columns/roles";
import { type Column, suggestMapping } from "../columns/suggest";

export type Cells = readonly string[];

/** Any source as rows of text, so that one set of rules checks and previews them all. */
export interface Sheet {
  origin: "csv" | "json" | "rebrickable";
  layout?: Layout;
  /** More than `headerWidth` where rows are longer than the header. */
  columns: readonly Column[];
  headerWidth: number;
  rows: readonly Cells[];
  suggestedMapping: Mapping;
}

const SAMPLES = 50;

function samplesOf(rows: readonly Cells[], column: number): string[] {
  const samples: string[] = [];
  for (const row of rows) {
    const cell = row[column]?.trim();
    if (cell && samples.push(cell) === SAMPLES) break;
  }
  return samples;
}

/** The number of cells up to the last one that holds something. */
export function filledWidth(cells: Cells): number {
  return cells.findLastIndex((cell) => cell.trim() !== "") + 1;
}

export function sheetOf(
  origin: Sheet["origin"],
  headers: Cells,
  rows: readonly Cells[],
  layout?: Layout,
): Sheet {
  const width = rows.reduce(
    (widest, row) => Math.max(widest, filledWidth(row)),
    filledWidth(headers),
  );
  const columns = Array.from({ length: width }, (_, index) => {
    const header = headers[index]?.trim() ?? "";
    return { header, title: header || `Column ${index + 1}`, samples: samplesOf(rows, index) };
  });
  const headerWidth = filledWidth(headers) || width;
  return {
    origin,
    layout,
    columns,
    headerWidth,
    rows,
    suggestedMapping: suggestMapping(columns, layout),
  };
}
