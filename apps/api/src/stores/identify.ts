import { pick } from "@studshelf/core";
import type { CatalogSource } from "@studshelf/identify";
import { getTableColumns, gt } from "drizzle-orm";
import type { Db } from "../db/connection";
import { brands, catalogSets } from "../db/schema/catalog";

const PAGE = 1000;

// biome-ignore format: a list of names
const indexedColumns = pick(getTableColumns(catalogSets), [
  "id", "brandId", "setNumber", "name", "pieces", "ean", "theme", "withdrawn", "photoFeatures",
  "revision",
]);

/** Catalog writers take turns, so revisions become visible in order. */
export function identifySource(db: Db): CatalogSource {
  return {
    brands: () => db.select().from(brands),

    async changedSince(cursor) {
      const sets = await db
        .select(indexedColumns)
        .from(catalogSets)
        .where(gt(catalogSets.revision, Number(cursor ?? 0)))
        .orderBy(catalogSets.revision)
        .limit(PAGE);
      return {
        sets,
        cursor: sets.at(-1)?.revision.toString() ?? cursor,
        more: sets.length === PAGE,
      };
    },
  };
}
