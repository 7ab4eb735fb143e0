import { pick } from "@studshelf/core";
import { type CatalogSource, PHOTO_SUMMARY_BYTES } from "@studshelf/identify";
import { getTableColumns, gt, inArray, sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { brands, catalogSets } from "../db/schema/catalog";

const PAGE = 1000;

// biome-ignore format: a list of names
const indexedColumns = pick(getTableColumns(catalogSets), [
  "id", "brandId", "setNumber", "name", "pieces", "ean", "theme", "withdrawn", "revision",
]);

const photoSummary = sql<Uint8Array | null>`substr(${catalogSets.photoFeatures}, 1, ${PHOTO_SUMMARY_BYTES})`;

/** Catalog writers take turns, so revisions become visible in order. */
export function identifySource(db: Db): CatalogSource {
  return {
    brands: () => db.select().from(brands),

    async changedSince(cursor) {
      const sets = await db
        .select({ ...indexedColumns, photoFeatures: photoSummary })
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

    async wholeFeatures(setIds) {
      const rows = await db
        .select({ id: catalogSets.id, features: catalogSets.photoFeatures })
        .from(catalogSets)
        .where(inArray(catalogSets.id, setIds));
      return new Map(rows.flatMap(({ id, features }) => (features ? [[id, features]] : [])));
    },
  };
}
