import type { User } from "@studshelf/core";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { users } from "../db/schema/accounts";
import { catalogSets } from "../db/schema/catalog";
import { media, submissions } from "../db/schema/community";

export type MediaRecord = Omit<typeof media.$inferSelect, "createdAt">;

export interface MediaStore {
  add(record: MediaRecord): Promise<void>;
  find(path: string): Promise<MediaRecord | undefined>;
  /** Own photos, catalog photos, public avatars and, for curators, those of pending submissions. */
  maySee(user: User, path: string): Promise<boolean>;
}

export function mediaStore(db: Db): MediaStore {
  const path = sql.placeholder("path");
  const visible: SQL = sql`(
    ${media.userId} = ${sql.placeholder("userId")}
    or exists (select from ${catalogSets} where image_path = ${path})
    or exists (select from ${users} where id = media.user_id and avatar_path = ${path} and is_public)
    or ${sql.placeholder("isCurator")} and exists (
      select from ${submissions}
      where user_id = media.user_id and photo_path = ${path} and status = 'pending'))`;
  const ifVisible = db
    .select({ path: media.path })
    .from(media)
    .where(and(eq(media.path, path), visible))
    .prepare("visible_media");

  return {
    async add(record) {
      await db.insert(media).values(record);
    },
    async find(path) {
      const [record] = await db.select().from(media).where(eq(media.path, path));
      return record;
    },
    async maySee({ id, isCurator }, path) {
      const found = await ifVisible.execute({ path, userId: id, isCurator });
      return found.length > 0;
    },
  };
}
