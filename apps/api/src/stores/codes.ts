import { and, eq, gt, sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { mailedCodes } from "../db/schema/accounts";

export type StoredCode = typeof mailedCodes.$inferSelect;

export interface CodeStore {
  /** Replaces the address's earlier code. */
  put(code: StoredCode): Promise<void>;
  /** Counts a try, and gives the hash to try against while the code is good. */
  spendTry(email: string): Promise<string | undefined>;
  /** True for one caller only. */
  useUp(email: string, codeHash: string): Promise<boolean>;
}

export function codeStore(db: Db): CodeStore {
  return {
    async put(code) {
      await db
        .insert(mailedCodes)
        .values(code)
        .onConflictDoUpdate({ target: mailedCodes.email, set: code });
    },

    async spendTry(email) {
      const { triesLeft, expiresAt } = mailedCodes;
      const [code] = await db
        .update(mailedCodes)
        .set({ triesLeft: sql`${triesLeft} - 1` })
        .where(and(eq(mailedCodes.email, email), gt(triesLeft, 0), gt(expiresAt, sql`now()`)))
        .returning();
      return code?.codeHash;
    },

    async useUp(email, codeHash) {
      const { rowCount } = await db
        .delete(mailedCodes)
        .where(and(eq(mailedCodes.email, email), eq(mailedCodes.codeHash, codeHash)));
      return rowCount === 1;
    },
  };
}
