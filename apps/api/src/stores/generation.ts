import { Failure, type ListName } from "@studshelf/core";
import { eq, sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { users } from "../db/schema/accounts";
import { LIST_TABLES } from "./list-rows";

/** A row's place in the order of pulling. */
export interface Position {
  revision: number;
  id: string;
}

/** How a user's list stands to a position in it. */
export interface Standing {
  generation: string;
  /** The revision that the position's row has now, or 0 if there is no such row. */
  rowRevision: number;
  hasNewer: boolean;
}

/** Restoring a dump makes the table anew, so its oid changes every generation unasked. */
export const generationName = sql<string>`${users.generation} || '-' || users.tableoid`;

export const accountGone = (): Failure =>
  new Failure("signed_out", "This account has been deleted.");

export function standingReader(
  db: Db,
  list: ListName,
): (userId: string, at: Position) => Promise<Standing> {
  const [revision, id] = [sql.placeholder("revision"), sql.placeholder("id")];
  const theirRows = sql`from ${LIST_TABLES[list]} where user_id = users.id`;
  const standing = db
    .select({
      generation: generationName,
      rowRevision: sql`coalesce((select revision ${theirRows} and id = ${id}), 0)`.mapWith(Number),
      hasNewer: sql<boolean>`exists (select ${theirRows} and (revision, id) > (${revision}, ${id}))`,
    })
    .from(users)
    .where(eq(users.id, sql.placeholder("userId")))
    .prepare(`standing_${list}`);
  return async (userId, at) => {
    const [row] = await standing.execute({ userId, ...at });
    if (!row) throw accountGone();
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
