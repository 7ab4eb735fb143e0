import { carriedFactsSchema, catalogSetSchema, pick } from "@studshelf/core";
import { getTableColumns, not, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { catalogSets } from "../db/schema/catalog";

const columns = getTableColumns(catalogSets);

export const catalogSetColumns = pick(columns, catalogSetSchema.keyof().options);
export const carriedColumns = pick(columns, carriedFactsSchema.keyof().options);

export const isListed = not(catalogSets.withdrawn);

/** Sets and wishes are joined to the catalog by brand and number. */
export function listedAs(setKey: SQLWrapper): SQL {
  return sql`${catalogSets.setKey} = ${setKey} and ${isListed}`;
}
