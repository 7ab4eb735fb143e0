import { lt, sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { mailedCodes, providerAttempts, rateLimits, sessions, users } from "../db/schema/accounts";
import { catalogSets } from "../db/schema/catalog";
import { submissions } from "../db/schema/community";
import { ownedSets } from "../db/schema/lists";
import type { MediaFiles } from "../gateways/media-files";
import { removePhotos } from "./remove-photos";

const isUnusedPhoto = sql`media.created_at < now() - interval '7 days'
  and not exists (select from ${catalogSets} where image_path = media.path)
  and not exists (select from ${users} where avatar_path = media.path)
  and not exists (select from ${ownedSets} where photo_path = media.path)
  and not exists (select from ${submissions} where photo_path = media.path)`;

/** Drops what has expired, and the photos that nothing shows. */
export async function tidy(db: Db, files: MediaFiles): Promise<void> {
  for (const table of [sessions, mailedCodes, providerAttempts]) {
    // A day late, so that a nonce stays taken for as long as its identity token is valid.
    await db.delete(table).where(lt(table.expiresAt, sql`now() - interval '1 day'`));
  }
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  await removePhotos(db, files, isUnusedPhoto);
}
