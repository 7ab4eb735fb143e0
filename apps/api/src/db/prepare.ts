import { fileURLToPath } from "node:url";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { addStarterCatalog } from "../catalog/starter";
import { type Connection, LOCKS } from "./connection";

const migrationsFolder = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Runs start-up work in one process at a time. */
export async function inTurn<T>(pool: Connection["pool"], work: () => Promise<T>): Promise<T> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`PostgreSQL cannot be used at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query("select pg_advisory_lock($1)", [LOCKS.startUp]);
    return await work();
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }
}

/** Migrates, and adds the brands and starter sets that are missing. */
export function prepareDatabase({ db, pool }: Connection): Promise<void> {
  return inTurn(pool, async () => {
    await migrate(drizzle(pool), { migrationsFolder });
    await addStarterCatalog(db);
  });
}
