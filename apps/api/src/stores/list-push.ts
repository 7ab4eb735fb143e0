import {
  type BadgeCode,
  type ChangeResult,
  judgeActions,
  keysLackingPieces,
  type ListName,
  mergeBatch,
  onceFor,
  type Received,
  type User,
} from "@studshelf/core";
import { and, eq, sql } from "drizzle-orm";
import { isAnyOf } from "../db/bulk";
import { type Db, LOCKS, type PooledDb } from "../db/connection";
import { users } from "../db/schema/accounts";
import { catalogSets } from "../db/schema/catalog";
import { badgeAwards } from "../db/schema/lists";
import { inTransaction } from "../db/transaction";
import { isListed } from "./catalog-columns";
import { accountGone, generationName } from "./generation";
import { countsFrom, storeCounts } from "./list-counts";
import { loadRows, saveRows } from "./list-rows";

export interface Push<L extends ListName> {
  user: Pick<User, "id" | "currency">;
  list: L;
  batch: Received<L>[];
  brandIds: ReadonlySet<string>;
  liveOnly?: boolean;
}

export interface Pushed {
  results: ChangeResult[];
  generation: string;
}

const earnedBadges = sql<
  BadgeCode[]
>`array(select badge_code from ${badgeAwards} where user_id = users.id)`;

/** This locks the user's row, so revisions commit in order and a pull skips none. */
const raiseRevision = onceFor((tx: Db) =>
  tx
    .update(users)
    .set({ revision: sql`${users.revision} + 1` })
    .from(sql`pg_advisory_xact_lock_shared(${LOCKS.catalog})`)
    .where(eq(users.id, sql.placeholder("userId")))
    .returning({
      revision: users.revision,
      counts: users.counts,
      earned: earnedBadges,
      generation: generationName,
    })
    .prepare("raise_revision"),
);

async function loadCatalogPieces(tx: Db, keys: string[]): Promise<Map<string, number | null>> {
  if (!keys.length) return new Map();
  const sets = await tx
    .select({ key: catalogSets.setKey, pieces: catalogSets.pieces })
    .from(catalogSets)
    .where(and(isAnyOf(catalogSets.setKey, keys), isListed));
  return new Map(sets.map(({ key, pieces }) => [key, pieces]));
}

export function pushBatch<L extends ListName>(
  db: PooledDb,
  { user: { id: userId, currency }, batch, ...push }: Push<L>,
): Promise<Pushed> {
  return inTransaction(db, async (tx) => {
    const [raised] = await raiseRevision(tx).execute({ userId });
    if (!raised) throw accountGone();
    const counter = { userId, revision: raised.revision };

    const { entries, tally } = await countsFrom(tx, counter, raised.counts);
    const rows = await loadRows(
      tx,
      userId,
      push.list,
      batch.flatMap(({ change }) => change?.id ?? []),
    );
    const { results, changed, steps, entryCount } = mergeBatch(
      { ...push, rows, entryCount: entries, currency, now: Date.now() },
      batch,
    );
    const catalogPieces = await loadCatalogPieces(tx, keysLackingPieces(steps));
    const awards = judgeActions(steps, { tally, earned: raised.earned, catalogPieces });

    await saveRows(tx, counter, push.list, changed);
    await storeCounts(tx, counter, { entries: entryCount, tally });
    if (awards.length) {
      await tx
        .insert(badgeAwards)
        .values(awards.map((award) => ({ userId, ...award })))
        .onConflictDoNothing();
    }
    return { results, generation: raised.generation };
  });
}
