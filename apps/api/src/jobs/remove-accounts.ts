import { differenceInDays } from "date-fns/differenceInDays";
import { eq, isNotNull } from "drizzle-orm";
import type { Db } from "../db/connection";
import { identities, users } from "../db/schema/accounts";
import { media } from "../db/schema/community";
import type { MediaFiles } from "../gateways/media-files";
import type { IdentityProviders } from "../gateways/providers";
import { removePhotos } from "./remove-photos";

/** After this long, an account goes even though Apple never confirmed the revocation. */
const REVOKE_FOR_DAYS = 7;

/** Removes every account that is marked as deleted. One that fails waits for the next run. */
export async function removeAccounts(
  db: Db,
  files: MediaFiles,
  providers: IdentityProviders,
): Promise<void> {
  async function revokeTokens(userId: string): Promise<void> {
    const linked = await db.select().from(identities).where(eq(identities.userId, userId));
    for (const { provider, refreshToken } of linked) {
      if (refreshToken) await providers[provider]?.revoke(refreshToken);
    }
  }

  const failures: unknown[] = [];
  for (const { id, deletedAt } of await db.select().from(users).where(isNotNull(users.deletedAt))) {
    try {
      await removePhotos(db, files, eq(media.userId, id));
      await revokeTokens(id).catch((error: unknown) => {
        if (differenceInDays(new Date(), deletedAt ?? 0) < REVOKE_FOR_DAYS) throw error;
      });
      await db.delete(users).where(eq(users.id, id));
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length) throw failures[0];
}
