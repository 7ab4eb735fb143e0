import { thumbnailPath } from "@studshelf/core";
import { eq, type SQL } from "drizzle-orm";
import type { Db } from "../db/connection";
import { media } from "../db/schema/community";
import type { MediaFiles } from "../gateways/media-files";

/** Files go before their record, so that a crash leaves no file unaccounted for. */
export async function removePhotos(db: Db, files: MediaFiles, which: SQL): Promise<void> {
  for (const { path } of await db.select().from(media).where(which)) {
    await files.remove(path);
    await files.remove(thumbnailPath(path));
    await db.delete(media).where(eq(media.path, path));
  }
}
