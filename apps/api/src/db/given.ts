import { type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

/** A placeholder whose value the planner cannot see, so that one plan serves for every value. */
export function given(name: string, type = "text"): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;
}

export function isAnyGiven(column: PgColumn, name: string): SQL {
  return sql`${column} = any(${given(name, "text[]")}::text[])`;
}
