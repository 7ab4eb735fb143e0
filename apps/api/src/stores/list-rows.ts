import {
  type Counted,
  FIELD_NAMES,
  type FieldsOf,
  type ListName,
  liveFields,
  pick,
  type RowState,
  setKey,
  type Tally,
  tallyOf,
} from "@studshelf/core";
import { and, eq, getTableColumns, sql, sum } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { isAnyOf, upsertRows } from "../db/bulk";
import type { Db } from "../db/connection";
import { catalogSets } from "../db/schema/catalog";
import { earlyDeletions, ownedSets, wishes } from "../db/schema/lists";
import { listedAs } from "./catalog-columns";

export const LIST_TABLES: Record<ListName, typeof ownedSets | typeof wishes> = {
  owned: ownedSets,
  wishlist: wishes,
};

export const FIELD_COLUMNS: Record<ListName, Record<string, PgColumn>> = {
  owned: pick(getTableColumns(ownedSets), FIELD_NAMES.owned),
  wishlist: pick(getTableColumns(wishes), FIELD_NAMES.wishlist),
};

export async function loadRows<L extends ListName>(
  tx: Db,
  userId: string,
  list: L,
  ids: string[],
): Promise<Map<string, RowState<L>>> {
  const table = LIST_TABLES[list as ListName];
  const { id, updatedAt, deletedAt, stamps } = table;
  const stored = await tx
    .select({ id, deletedAt, updatedAt, stamps, fields: FIELD_COLUMNS[list as ListName] })
    .from(table)
    .where(and(eq(table.userId, userId), isAnyOf(id, ids)));
  const rows = new Map<string, RowState<L>>(
    stored.map(({ id, deletedAt, fields, ...version }) => [
      id,
      { version: { ...version, fields: fields as FieldsOf[L] }, deletedAt: deletedAt ?? undefined },
    ]),
  );

  const unknown = ids.filter((id) => !rows.has(id));
  if (!unknown.length) return rows;
  const early = earlyDeletions;
  const deletions = await tx
    .select()
    .from(early)
    .where(and(eq(early.userId, userId), eq(early.list, list), isAnyOf(early.id, unknown)));
  for (const { id, deletedAt } of deletions) rows.set(id, { deletedAt });
  return rows;
}

export async function saveRows(
  tx: Db,
  owner: { userId: string; revision: number },
  list: ListName,
  states: ReadonlyMap<string, RowState>,
): Promise<void> {
  const [rows, deletions]: [object[], object[]] = [[], []];
  for (const [id, state] of states) {
    const { version, deletedAt = null } = state;
    if (version) {
      const { fields, ...stamps } = version;
      const live = Boolean(liveFields(state));
      rows.push({ ...owner, id, ...fields, ...stamps, deletedAt, live, setKey: setKey(fields) });
    } else {
      deletions.push({ userId: owner.userId, list, id, deletedAt });
    }
  }
  const [table, early] = [LIST_TABLES[list], earlyDeletions];
  await upsertRows(tx, table, rows, { by: [table.userId, table.id] });
  await upsertRows(tx, early, deletions, { by: [early.userId, early.list, early.id] });
}

export async function countEntries(db: Db, userId: string): Promise<number> {
  const isTheirs = sql`user_id = ${userId} and live`;
  return (await db.$count(ownedSets, isTheirs)) + (await db.$count(wishes, isTheirs));
}

export async function loadTally(db: Db, userId: string): Promise<Tally> {
  const { brandId, status, quantity, pieces } = ownedSets;
  const inherited = db
    .select({ pieces: catalogSets.pieces })
    .from(catalogSets)
    .where(listedAs(ownedSets.setKey));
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
    .where(and(eq(ownedSets.userId, userId), ownedSets.live))
    .groupBy(brandId, status);
  // A group's pieces are already those of all its copies.
  return { ...tallyOf(groups), pieces: groups.reduce((total, group) => total + group.pieces, 0) };
}
