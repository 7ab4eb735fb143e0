import { type CatalogFacts, type CatalogSet, setKey } from "@studshelf/core";
import { and, eq, inArray, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { isAnyOf, upsertRows } from "../db/bulk";
import { type Db, hold } from "../db/connection";
import { users } from "../db/schema/accounts";
import { brands, catalogSets, wordBeginnings } from "../db/schema/catalog";
import { ownedSets, wishes } from "../db/schema/lists";
import { searchColumns } from "./catalog-ranking";

export interface CatalogPhoto {
  imagePath: string;
  photoDigest: string;
  photoFeatures: Uint8Array;
}

export interface CatalogWriter {
  tx: Db;
  /** Adds sets, or replaces their facts. */
  put(sets: (CatalogFacts & Pick<CatalogSet, "source">)[]): Promise<void>;
  /** Changes one set's other columns, and adds to the facts that a curator settled. */
  patch(
    key: string,
    columns: Partial<typeof catalogSets.$inferInsert>,
    settled?: string[],
  ): Promise<void>;
  /** Unlists a set. Entries that showed its name or piece count keep them as their own. */
  withdraw(key: string): Promise<void>;
}

/** Moves the cursor of every set and wish with one of `keys`, so that devices pull the new facts. */
async function announce(tx: Db, keys: string[]): Promise<void> {
  for (const table of [ownedSets, wishes]) {
    const affected = and(isAnyOf(table.setKey, keys), table.live);
    await tx
      .update(users)
      .set({ revision: sql`${users.revision} + 1`, counts: null })
      .where(inArray(users.id, tx.select({ id: table.userId }).from(table).where(affected)));
    await tx
      .update(table)
      .set({ revision: sql`${users.revision}` })
      .from(users)
      .where(and(eq(users.id, table.userId), affected));
  }
}

async function handOverFacts(tx: Db, key: string): Promise<void> {
  const fact = (column: SQLWrapper): SQL =>
    sql`(select ${column} from ${catalogSets} where ${eq(catalogSets.setKey, key)})`;
  for (const table of [ownedSets, wishes]) {
    await tx
      .update(table)
      .set({ name: fact(catalogSets.name) })
      .where(and(eq(table.setKey, key), eq(table.name, "")));
  }
  await tx
    .update(ownedSets)
    .set({ pieces: sql`coalesce(${fact(catalogSets.pieces)}, 0)` })
    .where(and(eq(ownedSets.setKey, key), eq(ownedSets.pieces, 0)));
}

/**
 * The one way to change the catalog. Pushes share the lock that this holds, so a set that is added
 * to a collection meanwhile cannot miss the announcement.
 */
export function changeCatalog<T>(db: Db, work: (writer: CatalogWriter) => Promise<T>): Promise<T> {
  return db.transaction(async (tx) => {
    await hold(tx, "catalog");
    const changed: string[] = [];

    const writer: CatalogWriter = {
      tx,
      async put(sets) {
        if (!sets.length) return;
        const brandById = new Map((await tx.select().from(brands)).map((row) => [row.id, row]));
        const rows = sets.map((set) => ({
          ...set,
          ...searchColumns(set, brandById.get(set.brandId)),
          setKey: setKey(set),
        }));
        const keys = rows.map((row) => row.setKey);
        await upsertRows(tx, catalogSets, rows, {
          by: [catalogSets.setKey],
          renewed: [catalogSets.revision],
        });
        await tx.execute(sql`
          insert into ${wordBeginnings}
          select distinct left(word, generate_series(1, length(word)))
          from (
            select distinct unnest(tsvector_to_array(words)) as word
            from unnest(${sql.param(rows.map((row) => row.words))}::tsvector[]) as words
          ) as found
          where word ~ '^[a-z]+$'
          on conflict do nothing
        `);
        changed.push(...keys);
      },
      async patch(key, columns, settled = []) {
        await tx
          .update(catalogSets)
          .set({
            ...columns,
            revision: sql`default`,
            settledFacts: sql`array(
              select distinct unnest(${catalogSets.settledFacts} || ${sql.param(settled)}::text[]))`,
          })
          .where(eq(catalogSets.setKey, key));
        changed.push(key);
      },
      async withdraw(key) {
        await handOverFacts(tx, key);
        await writer.patch(key, { withdrawn: true });
      },
    };

    const result = await work(writer);
    if (changed.length) await announce(tx, changed);
    return result;
  });
}
