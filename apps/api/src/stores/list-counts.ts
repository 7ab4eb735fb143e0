import { type Counted, onceFor, type Tally, tallyOf } from "@studshelf/core";
import { and, eq, sql, sum } from "drizzle-orm";
import type { Db } from "../db/connection";
import { type StoredCounts, users } from "../db/schema/accounts";
import { catalogSets } from "../db/schema/catalog";
import { ownedSets, wishes } from "../db/schema/lists";
import { listedAs } from "./catalog-columns";

interface Counts {
  entries: number;
  tally: Tally;
}

async function recount(db: Db, userId: string): Promise<Counts> {
  const { brandId, status, quantity, pieces } = ownedSets;
  const inherited = db
    .select({ pieces: catalogSets.pieces })
    .from(catalogSets)
    .where(listedAs(ownedSets.setKey));
  const isTheirs = sql`user_id = ${userId} and live`;
  const groups: Counted[] = await db
    .select({
      brandId,
      status,
      quantity: sum(quantity).mapWith(Number),
      pieces: sum(sql`coalesce(nullif(${pieces}, 0), ${inherited}, 0) * ${quantity}`).mapWith(
        Number,
      ),
    })
    .from(ownedSets)
    .where(isTheirs)
    .groupBy(brandId, status);
  return {
    entries: (await db.$count(ownedSets, isTheirs)) + (await db.$count(wishes, isTheirs)),
    // A group's pieces are already those of all its copies.
    tally: { ...tallyOf(groups), pieces: groups.reduce((total, group) => total + group.pieces, 0) },
  };
}

interface Counter {
  userId: string;
  revision: number;
}

const countsUpdate = onceFor((db: Db) =>
  db
    .update(users)
    .set({ counts: sql`${sql.placeholder("counts")}` })
    .where(
      and(eq(users.id, sql.placeholder("userId")), eq(users.revision, sql.placeholder("revision"))),
    )
    .prepare("store_counts"),
);

/** Stores nothing if the user's lists have changed since `revision`. */
export async function storeCounts(
  db: Db,
  counter: Counter,
  { entries, tally }: Counts,
): Promise<void> {
  const counts: StoredCounts = { ...tally, byBrand: [...tally.byBrand], entries };
  await countsUpdate(db).execute({ ...counter, counts });
}

/** The stored counts or, where a catalog change has cleared them, fresh ones. */
export async function countsFrom(
  db: Db,
  counter: Counter,
  stored: StoredCounts | null,
): Promise<Counts> {
  if (stored) {
    const { entries, byBrand, ...totals } = stored;
    return { entries, tally: { ...totals, byBrand: new Map(byBrand) } };
  }
  const counts = await recount(db, counter.userId);
  await storeCounts(db, counter, counts);
  return counts;
}
