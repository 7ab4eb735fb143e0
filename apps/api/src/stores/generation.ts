import { Failure, type ListName } from "@studshelf/core";
import { eq, sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { given } from "../db/given";
import { users } from "../db/schema/accounts";
import { readTogether } from "../db/together";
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
  const asked = sql`unnest(${given("userIds", "uuid[]")}, ${given("revisions", "bigint[]")}, ${given("ids", "uuid[]")})
    with ordinality as asked (user_id, revision, id, place)`;
  const theirRows = sql`from ${LIST_TABLES[list]} where user_id = users.id`;
  const standings = db
    .select({
      place: sql`asked.place - 1`.mapWith(Number),
      generation: generationName,
      rowRevision: sql`coalesce((select revision ${theirRows} and id = asked.id), 0)`.mapWith(
        Number,
      ),
      hasNewer: sql<boolean>`exists (select ${theirRows} and (revision, id) > (asked.revision, asked.id))`,
    })
    .from(users)
    .innerJoin(asked, sql`users.id = asked.user_id`)
    .prepare(`standings_${list}`);

  const read = readTogether(async (positions: readonly (Position & { userId: string })[]) => {
    const rows = await standings.execute({
      userIds: positions.map(({ userId }) => userId),
      revisions: positions.map(({ revision }) => revision),
      ids: positions.map(({ id }) => id),
    });
    const byPlace = new Map(rows.map((row) => [row.place, row]));
    return positions.map((_, place) => byPlace.get(place));
  });
  return async (userId, at) => {
    const standing = await read({ ...at, userId });
    if (!standing) throw accountGone();
    return standing;
  };
}

/** Makes one user's devices, or everyone's, send their copies again and pull afresh. */
export async function renewGeneration(db: Db, userId?: string): Promise<void> {
  await db
    .update(users)
    .set({ generation: sql`default` })
    .where(userId ? eq(users.id, userId) : undefined);
}
