import { and, eq, gt, not, sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { providerAttempts as attempts } from "../db/schema/accounts";

/** What a provider tells the callback alone, kept until the app finishes signing in. */
export interface ProviderExtras {
  name: string | null;
  refreshToken: string | null;
}

export interface ProviderAttemptStore {
  /** A nonce begins one attempt, ever. */
  begin(attempt: { nonce: string; state: string; expiresAt: string }): Promise<void>;
  /** The nonce of an open attempt, for the first callback that names its state. */
  claim(state: string): Promise<string | undefined>;
  keep(nonce: string, extras: ProviderExtras): Promise<void>;
  /** Succeeds once. */
  finish(nonce: string): Promise<ProviderExtras | undefined>;
}

export function providerAttemptStore(db: Db): ProviderAttemptStore {
  const isOpen = and(not(attempts.used), gt(attempts.expiresAt, sql`now()`));
  return {
    async begin(attempt) {
      await db.insert(attempts).values(attempt).onConflictDoNothing();
    },

    async claim(state) {
      const [attempt] = await db
        .update(attempts)
        .set({ state: null })
        .where(and(eq(attempts.state, state), isOpen))
        .returning();
      return attempt?.nonce;
    },

    async keep(nonce, extras) {
      await db.update(attempts).set(extras).where(eq(attempts.nonce, nonce));
    },

    finish: (nonce) =>
      db.transaction(async (tx) => {
        const attempt = and(eq(attempts.nonce, nonce), isOpen);
        const [extras] = await tx
          .select({ name: attempts.name, refreshToken: attempts.refreshToken })
          .from(attempts)
          .where(attempt)
          .for("update");
        await tx
          .update(attempts)
          .set({ used: true, name: null, refreshToken: null })
          .where(attempt);
        return extras;
      }),
  };
}
