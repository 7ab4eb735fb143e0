import { type Checked, fold, type Provider, pick, type User, userSchema } from "@studshelf/core";
import { and, eq, getTableColumns, isNull, sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { feedback, identities, mailedCodes, sessions, users } from "../db/schema/accounts";
import { submissions } from "../db/schema/community";

type NewUser = Pick<User, "email" | "displayName" | "currency"> & { passwordHash?: string };
export type ProfileChanges = Checked<"updateAccount">["body"] & { isCurator?: boolean };

export interface Identity {
  provider: Provider;
  subject: string;
  refreshToken: string | null;
}

export interface AccountStore {
  byEmail(email: string): Promise<{ user: User; passwordHash: string | null } | undefined>;
  byIdentity(identity: Identity): Promise<User | undefined>;
  /** Gives nothing when the address has an account. */
  create(user: NewUser): Promise<User | undefined>;
  link(userId: string, identity: Identity): Promise<void>;
  update(userId: string, changes: ProfileChanges): Promise<User | undefined>;
  /** Also ends every session. */
  setPassword(userId: string, passwordHash: string): Promise<void>;
  /** Ends its sessions, hides it and frees its address. A job removes the rest. */
  markDeleted(user: User): Promise<void>;
  addFeedback(userId: string, text: string): Promise<void>;
}

export const userColumns = pick(getTableColumns(users), userSchema.keyof().options);

export function accountStore(db: Db): AccountStore {
  return {
    async byEmail(email) {
      const [found] = await db
        .select({ user: userColumns, passwordHash: users.passwordHash })
        .from(users)
        .where(eq(users.email, email));
      return found;
    },

    async byIdentity({ provider, subject }) {
      const [user] = await db
        .select(userColumns)
        .from(identities)
        .innerJoin(users, eq(users.id, identities.userId))
        .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
      return user;
    },

    async create(user) {
      const [created] = await db
        .insert(users)
        .values({ ...user, searchName: fold(user.displayName) })
        .onConflictDoNothing()
        .returning(userColumns);
      return created;
    },

    async link(userId, identity) {
      await db
        .insert(identities)
        .values({ userId, ...identity })
        .onConflictDoUpdate({
          target: [identities.provider, identities.subject],
          set: { refreshToken: sql`coalesce(excluded.refresh_token, ${identities.refreshToken})` },
        });
    },

    async update(userId, changes) {
      const searchName = changes.displayName ? fold(changes.displayName) : users.searchName;
      const [user] = await db
        .update(users)
        .set({ ...changes, searchName })
        .where(and(eq(users.id, userId), isNull(users.deletedAt)))
        .returning(userColumns);
      return user;
    },

    setPassword: (userId, passwordHash) =>
      db.transaction(async (tx) => {
        await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
        await tx.delete(sessions).where(eq(sessions.userId, userId));
      }),

    markDeleted: ({ id, email }) =>
      db.transaction(async (tx) => {
        await tx
          .update(users)
          .set({ deletedAt: sql`now()`, email: null, passwordHash: null, isPublic: false })
          .where(eq(users.id, id));
        await tx.update(identities).set({ subject: null }).where(eq(identities.userId, id));
        await tx.delete(sessions).where(eq(sessions.userId, id));
        await tx.delete(submissions).where(eq(submissions.userId, id));
        if (email) await tx.delete(mailedCodes).where(eq(mailedCodes.email, email));
      }),

    async addFeedback(userId, text) {
      await db.insert(feedback).values({ userId, text });
    },
  };
}
