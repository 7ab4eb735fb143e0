import { onceFor } from "@studshelf/core";
import { drizzle } from "drizzle-orm/node-postgres";
import type pg from "pg";
import type { Db, PooledDb } from "./connection";

const dbOf = onceFor((client: pg.PoolClient): Db => drizzle(client));

/**
 * Like `db.transaction`, but `tx` is the same object whenever the connection is. A statement that is
 * prepared `onceFor` it is therefore neither built nor planned again.
 */
export async function inTransaction<T>(db: PooledDb, work: (tx: Db) => Promise<T>): Promise<T> {
  const client = await db.$client.connect();
  const tx = dbOf(client);
  return tx.transaction(() => work(tx)).finally(() => client.release());
}
