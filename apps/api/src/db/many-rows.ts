import { Column, fillPlaceholders, is, type Query } from "drizzle-orm";
import pg from "pg";
import type { PooledDb } from "./connection";

type Columns = Record<string, Column>;
type Selection = Record<string, Column | Columns>;
type Reader = (cells: unknown[]) => unknown;

const { DATE, TIMESTAMPTZ } = pg.types.builtins;

/** Dates stay text, as Drizzle's columns expect. */
const types = new pg.TypeOverrides();
for (const type of [DATE, TIMESTAMPTZ]) types.setTypeParser(type, String);

/** A nested object whose first column is null comes from a join that found nothing, and is null. */
function readerOf(selection: Selection, nextCell: () => number): Reader {
  const parts = Object.entries(selection).map(([key, part]): [string, Reader] => {
    if (!is(part, Column)) return [key, readerOf(part, nextCell)];
    const at = nextCell();
    return [key, (cells) => (cells[at] === null ? null : part.mapFromDriverValue(cells[at]))];
  });
  const blank = { ...selection };
  return (cells) => {
    if (parts[0]?.[1](cells) === null) return null;
    const row: Record<string, unknown> = { ...blank };
    for (const [key, read] of parts) row[key] = read(cells);
    return row;
  };
}

/**
 * Prepares a query that returns many wide rows. Drizzle works out anew for each cell how to read it,
 * which takes longer than the query. This works it out once.
 */
export function prepareManyRows<Some extends Selection, Row>(
  { $client: pool }: PooledDb,
  name: string,
  selection: Some,
  select: (selection: Some) => PromiseLike<Row[]> & { toSQL(): Query },
): (values: Record<string, unknown>) => Promise<Row[]> {
  const { sql: text, params } = select(selection).toSQL();
  let cell = 0;
  const read = readerOf(selection, () => cell++);
  return async (values) => {
    const { rows } = await pool.query({
      name,
      text,
      types,
      rowMode: "array",
      values: fillPlaceholders(params, values),
    });
    return rows.map(read) as Row[];
  };
}
