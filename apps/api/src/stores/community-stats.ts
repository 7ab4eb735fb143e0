import { COMMUNITY_RANKS, type CommunityStats, OWNERS_TO_COUNT_HIDDEN } from "@studshelf/core";
import { and, count, desc, eq, gt, isNull, sql, sum } from "drizzle-orm";
import { type Db, hold } from "../db/connection";
import { users } from "../db/schema/accounts";
import { catalogSets } from "../db/schema/catalog";
import { communitySnapshot } from "../db/schema/community";
import { ownedSets } from "../db/schema/lists";
import type { Logger } from "../log";
import { listedAs } from "./catalog-columns";

const RENEW_AFTER_MS = 30_000;
const OLDEST_MS = 59_000;

type Snapshot = Pick<typeof communitySnapshot.$inferSelect, "stats" | "takenAt">;

const ageOf = (snapshot: Snapshot): number => Date.now() - Date.parse(snapshot.takenAt);

async function countEverything(db: Db): Promise<CommunityStats> {
  const ofActiveUser = and(eq(users.id, ownedSets.userId), isNull(users.deletedAt), ownedSets.live);
  const sets = sum(ownedSets.quantity).mapWith(Number);
  const byBrand = await db
    .select({ brandId: ownedSets.brandId, sets })
    .from(ownedSets)
    .innerJoin(users, ofActiveUser)
    .groupBy(ownedSets.brandId)
    .orderBy(desc(sets), ownedSets.brandId);

  const ownerships = db
    .selectDistinct({
      setKey: ownedSets.setKey,
      userId: ownedSets.userId,
      shown: sql`${users.isPublic} and ${users.showCollection}`.as("shown"),
    })
    .from(ownedSets)
    .innerJoin(users, ofActiveUser)
    .as("ownerships");
  const counted = db
    .select({
      setKey: ownerships.setKey,
      owners: sql<number>`(case when ${count()} >= ${OWNERS_TO_COUNT_HIDDEN} then ${count()}
        else ${count()} filter (where ${ownerships.shown}) end)::int`.as("owners"),
    })
    .from(ownerships)
    .groupBy(ownerships.setKey)
    .as("counted");
  const { id, brandId, setNumber, name, pieces, imagePath } = catalogSets;
  const mostOwned = await db
    .select({
      catalogSetId: id,
      brandId,
      setNumber,
      name,
      pieces,
      imagePath,
      owners: counted.owners,
    })
    .from(counted)
    .innerJoin(catalogSets, listedAs(counted.setKey))
    .where(gt(counted.owners, 0))
    .orderBy(desc(counted.owners), catalogSets.setKey)
    .limit(COMMUNITY_RANKS);

  return {
    totalUsers: await db.$count(users, isNull(users.deletedAt)),
    setsTracked: byBrand.reduce((total, brand) => total + brand.sets, 0),
    mostOwned,
    topBrands: byBrand.slice(0, COMMUNITY_RANKS),
  };
}

/** Serves a stored count, and renews it behind the reply, one process at a time. */
export function communityStatsReader(db: Db, log: Logger): () => Promise<CommunityStats> {
  const stored = db.select().from(communitySnapshot).prepare("community_snapshot");
  let renewing: Promise<CommunityStats> | undefined;

  const renew = (): Promise<CommunityStats> =>
    db.transaction(async (tx) => {
      await hold(tx, "communityStats");
      const [latest] = await tx.select().from(communitySnapshot);
      if (latest && ageOf(latest) < RENEW_AFTER_MS) return latest.stats;
      const snapshot = { takenAt: new Date().toISOString(), stats: await countEverything(tx) };
      await tx
        .insert(communitySnapshot)
        .values(snapshot)
        .onConflictDoUpdate({ target: communitySnapshot.only, set: snapshot });
      return snapshot.stats;
    });

  return async () => {
    const [snapshot] = await stored.execute();
    if (snapshot && ageOf(snapshot) < RENEW_AFTER_MS) return snapshot.stats;
    renewing ??= renew().finally(() => {
      renewing = undefined;
    });
    if (!snapshot || ageOf(snapshot) > OLDEST_MS) return renewing;
    renewing.catch((error) => log.error({ error }, "Community stats could not be renewed"));
    return snapshot.stats;
  };
}
