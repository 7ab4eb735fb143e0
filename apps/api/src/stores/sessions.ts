import type { User } from "@studshelf/core";
import { and, eq, isNull } from "drizzle-orm";
import type { PooledDb } from "../db/connection";
import { isAnyGiven } from "../db/given";
import { prepareManyRows } from "../db/many-rows";
import { sessions, users } from "../db/schema/accounts";
import { readTogether } from "../db/together";
import { userColumns } from "./accounts";

type StoredSession = typeof sessions.$inferSelect;

export interface SessionStore {
  add(session: StoredSession): Promise<void>;
  find(tokenHash: string): Promise<{ user: User; expiresAt: string } | undefined>;
  extend(tokenHash: string, expiresAt: string): Promise<void>;
  remove(tokenHash: string): Promise<void>;
}

export function sessionStore(db: PooledDb): SessionStore {
  const selection = {
    tokenHash: sessions.tokenHash,
    expiresAt: sessions.expiresAt,
    user: userColumns,
  };
  const byTokens = prepareManyRows(db, "sessions_by_token", selection, (columns) =>
    db
      .select(columns)
      .from(sessions)
      .innerJoin(users, and(eq(users.id, sessions.userId), isNull(users.deletedAt)))
      .where(isAnyGiven(sessions.tokenHash, "hashes")),
  );

  return {
    async add(session) {
      await db.insert(sessions).values(session);
    },
    find: readTogether(async (hashes) => {
      const found = new Map((await byTokens({ hashes })).map((row) => [row.tokenHash, row]));
      return hashes.map((hash) => found.get(hash));
    }),
    async extend(tokenHash, expiresAt) {
      await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    },
    async remove(tokenHash) {
      await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },
  };
}
