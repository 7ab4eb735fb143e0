import { getTableColumns, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Db } from "./connection";

/** `column in values`, with one parameter however many values there are. */
export function isAnyOf(column: PgColumn, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/**
 * Inserts or updates rows that all have the same keys. They travel as one JSON parameter, which is
 * several times faster than a parameter for each cell. `renewed` columns take their default again.
 */
export async function upsertRows(
  db: Db,
  table: PgTable,
  rows: readonly object[],
  { by, renewed = [] }: { by: PgColumn[]; renewed?: PgColumn[] },
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const given = Object.entries(getTableColumns(table)).filter(([key]) => key in first);
  const columns = given.map(([, column]) => column);
  const list = (parts: string[]): SQL => sql.raw(parts.join(", "));
  const names = (of: PgColumn[]): SQL => list(of.map(({ name }) => `"${name}"`));
  await db.execute(sql`
    insert into ${table} (${names(columns)})
    select * from json_to_recordset(${JSON.stringify(rows)})
      as given (${list(given.map(([key, column]) => `"${key}" ${column.getSQLType()}`))})
    on conflict (${names(by)}) do update
    set ${list([...columns, ...renewed].map(({ name }) => `"${name}" = excluded."${name}"`))}
  `);
}
