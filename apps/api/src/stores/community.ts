import type { OwnedSet, PublicSet } from "@studshelf/core";
import { type Collector, type CommunityStats, fold, LIMITS } from "@studshelf/core";
import { and, eq, like, sql } from "drizzle-orm";
import type { PooledDb } from "../db/connection";
import { prepareManyRows } from "../db/many-rows";
import { users } from "../db/schema/accounts";
import { catalogSets } from "../db/schema/catalog";
import { ownedSets } from "../db/schema/lists";
import type { Logger } from "../log";
import { carriedColumns, listedAs } from "./catalog-columns";
import { communityStatsReader } from "./community-stats";

export type ShownSet = Omit<PublicSet, "imagePath"> & Pick<OwnedSet, "catalog">;

export interface CommunityStore {
  stats(): Promise<CommunityStats>;
  search(name: string): Promise<Collector[]>;
  /** Nothing for a private profile. */
  collector(id: string): Promise<(Collector & { showCollection: boolean }) | undefined>;
  /** Newest first. */
  sets(userId: string, offset: number, limit: number): Promise<ShownSet[]>;
}

export function communityStore(db: PooledDb, log: Logger): CommunityStore {
  const { id, displayName, avatarPath, showCollection, searchName } = users;
  const { brandId, setNumber, name, pieces, status, quantity } = ownedSets;

  const byId = db
    .select({ id, displayName, avatarPath, showCollection })
    .from(users)
    .where(and(eq(id, sql.placeholder("id")), users.isPublic))
    .prepare("public_collector");

  const shown = { brandId, setNumber, name, pieces, status, quantity, catalog: carriedColumns };
  const newestFirst = sql`${ownedSets.addedAt} desc, ${ownedSets.id} desc`;
  const isTheirs = eq(ownedSets.userId, sql.placeholder("userId"));
  // Paged before the join, so that only the page's sets are looked up in the catalog.
  const isOnPage = sql`${ownedSets.id} = any(array(
    select id from ${ownedSets} where ${isTheirs} and live order by ${newestFirst}
    offset ${sql.placeholder("offset")} limit ${sql.placeholder("limit")}))`;
  const page = prepareManyRows(db, "shown_sets", shown, (columns) =>
    db
      .select(columns)
      .from(ownedSets)
      .leftJoin(catalogSets, listedAs(ownedSets.setKey))
      .where(and(isTheirs, isOnPage))
      .orderBy(newestFirst),
  );

  return {
    stats: communityStatsReader(db, log),

    async search(typed) {
      const folded = fold(typed);
      if (!folded) return [];
      return db
        .select({ id, displayName, avatarPath })
        .from(users)
        .where(and(users.isPublic, like(searchName, `%${folded.replace(/[\\%_]/g, "\\$&")}%`)))
        .orderBy(sql`strpos(${searchName}, ${folded})`, sql`length(${searchName})`, id)
        .limit(LIMITS.searchResults);
    },

    async collector(id) {
      const [collector] = await byId.execute({ id });
      return collector;
    },

    sets: (userId, offset, limit) => page({ userId, offset, limit }),
  };
}
