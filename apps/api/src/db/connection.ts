import { sql } from "drizzle-orm";
import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";

/** The database, or a transaction in it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

export type PooledDb = Db & { $client: pg.Pool };

export interface Connection {
  db: PooledDb;
  pool: pg.Pool;
}

export const LOCKS = { startUp: 7001, catalog: 7002, communityStats: 7003 } as const;

export function connect(url: string): Connection {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 5000 });
  // A cut connection fails the query that uses it, and the pool opens another.
  // Without these listeners it would end the process.
  pool.on("error", () => {}).on("connect", (client) => client.on("error", () => {}));
  return { db: drizzle(pool), pool };
}

/** Holds `lock` until the transaction ends. */
export async function hold(tx: Db, lock: keyof typeof LOCKS): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${LOCKS[lock]})`);
}
