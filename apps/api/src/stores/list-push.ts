import {
  BADGE_CODES,
  type ChangeResult,
  Failure,
  judgeActions,
  keysLackingPieces,
  type ListName,
  liveFields,
  mergeBatch,
  type Received,
  type Step,
  type User,
} from "@studshelf/core";
import { and, eq, sql } from "drizzle-orm";
import { isAnyOf } from "../db/bulk";
import { type Db, LOCKS } from "../db/connection";
import { users } from "../db/schema/accounts";
import { catalogSets } from "../db/schema/catalog";
import { badgeAwards } from "../db/schema/lists";
import { isListed } from "./catalog-columns";
import { countEntries, loadRows, loadTally, saveRows } from "./list-rows";

export interface Push<L extends ListName> {
  user: Pick<User, "id" | "currency">;
  list: L;
  batch: Received<L>[];
  brandIds: ReadonlySet<string>;
  liveOnly?: boolean;
}

async function loadCatalogPieces(tx: Db, keys: string[]): Promise<Map<string, number | null>> {
  if (!keys.length) return new Map();
  const sets = await tx
    .select({ key: catalogSets.setKey, pieces: catalogSets.pieces })
    .from(catalogSets)
    .where(and(isAnyOf(catalogSets.setKey, keys), isListed));
  return new Map(sets.map(({ key, pieces }) => [key, pieces]));
}

/** Must run before the batch's rows are saved, since it counts on from the stored ones. */
async function awardBadges(tx: Db, userId: string, steps: Step[]): Promise<void> {
  if (!steps.some((step) => step.endsActionAt)) return;
  const held = await tx.select().from(badgeAwards).where(eq(badgeAwards.userId, userId));
  if (held.length === BADGE_CODES.length) return;
  const awards = judgeActions(steps, {
    earned: held.map((award) => award.badgeCode),
    tally: await loadTally(tx, userId),
    catalogPieces: await loadCatalogPieces(tx, keysLackingPieces(steps)),
  });
  if (!awards.length) return;
  await tx.insert(badgeAwards).values(awards.map((award) => ({ userId, ...award })));
}

export function pushBatch<L extends ListName>(
  db: Db,
  { user: { id: userId, currency }, batch, ...push }: Push<L>,
): Promise<ChangeResult[]> {
  return db.transaction(async (tx) => {
    // Raising the revision locks the user's row, so revisions commit in order and a pull skips none.
    const [raised] = await tx
      .update(users)
      .set({ revision: sql`${users.revision} + 1` })
      .from(sql`pg_advisory_xact_lock_shared(${LOCKS.catalog})`)
      .where(eq(users.id, userId))
      .returning({ revision: users.revision });
    if (!raised) throw new Failure("signed_out", "This account has been deleted.");

    const changes = batch.flatMap((received) => received.change ?? []);
    const ids = changes.map((change) => change.id);
    const rows = await loadRows(tx, userId, push.list, ids);
    const adds = changes.some(({ id, fields }) => fields && !liveFields(rows.get(id) ?? {}));
    const entryCount = adds ? await countEntries(tx, userId) : 0;

    const merged = mergeBatch({ ...push, rows, entryCount, currency, now: Date.now() }, batch);
    await awardBadges(tx, userId, merged.steps);
    await saveRows(tx, { userId, ...raised }, push.list, merged.changed);
    return merged.results;
  });
}
