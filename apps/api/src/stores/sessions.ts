import type { User } from "@studshelf/core";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { sessions, users } from "../db/schema/accounts";
import { userColumns } from "./accounts";

type StoredSession = typeof sessions.$inferSelect;

export interface SessionStore {
  add(session: StoredSession): Promise<void>;
  find(tokenHash: string): Promise<{ user: User; expiresAt: string } | undefined>;
  extend(tokenHash: string, expiresAt: string): Promise<void>;
  remove(tokenHash: string): Promise<void>;
}

export function sessionStore(db: Db): SessionStore {
  const byToken = db
    .select({ user: userColumns, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, and(eq(users.id, sessions.userId), isNull(users.deletedAt)))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("session_by_token");

  return {
    async add(session) {
      await db.insert(sessions).values(session);
    },
    async find(tokenHash) {
      const [session] = await byToken.execute({ tokenHash });
      return session;
    },
    async extend(tokenHash, expiresAt) {
      await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    },
    async remove(tokenHash) {
      await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },
  };
}
