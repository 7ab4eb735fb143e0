import { sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { generation } from "../db/schema/lists";

/** Restoring a dump makes the table anew, so its oid changes the generation unasked. */
export function generationReader(db: Db): () => Promise<string> {
  const current = db
    .select({ name: sql<string>`${generation.token} || '-' || tableoid` })
    .from(generation)
    .prepare("generation");
  return async () => {
    const [row] = await current.execute();
    if (!row) throw new Error("The database has no generation");
    return row.name;
  };
}

/** Makes every device send its copy again and pull afresh. */
export async function renewGeneration(db: Db): Promise<void> {
  await db.update(generation).set({ token: sql`default` });
}
