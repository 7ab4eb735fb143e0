import {
  FIELD_NAMES,
  type FieldsOf,
  type ListName,
  liveFields,
  pick,
  type RowState,
  setKey,
} from "@studshelf/core";
import { and, eq, getTableColumns } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { isAnyOf, upsertRows } from "../db/bulk";
import type { Db } from "../db/connection";
import { earlyDeletions, ownedSets, wishes } from "../db/schema/lists";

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
