import { Failure, type ListName } from "@studshelf/core";
import { eq, sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { users } from "../db/schema/accounts";
import { LIST_TABLES } from "./list-rows";

export interface Standing {
  generation: string;
  /** Of the row that was asked about, or 0 if there is none. */
  rowRevision: number;
}

/** Restoring a dump makes the table anew, so its oid changes every generation unasked. */
export function standingReader(
  db: Db,
  list: ListName,
): (userId: string, rowId: string) => Promise<Standing> {
  const standing = db
    .select({
      generation: sql<string>`${users.generation} || '-' || tableoid`,
      rowRevision: sql`(select coalesce(max(revision), 0) from ${LIST_TABLES[list]}
        where user_id = users.id and id = ${sql.placeholder("rowId")})`.mapWith(Number),
    })
    .from(users)
    .where(eq(users.id, sql.placeholder("userId")))
    .prepare(`standing_${list}`);
  return async (userId, rowId) => {
    const [row] = await standing.execute({ userId, rowId });
    if (!row) throw new Failure("signed_out", "This account has been deleted.");
    return row;
  };
}

/** Makes one user's devices, or everyone's, send their copies again and pull afresh. */
export async function renewGeneration(db: Db, userId?: string): Promise<void> {
  await db
    .update(users)
    .set({ generation: sql`default` })
    .where(userId ? eq(users.id, userId) : undefined);
}
