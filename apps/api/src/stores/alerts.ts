import type { Alert } from "@studshelf/core";
import { and, eq, isNotNull, ne, or, sql } from "drizzle-orm";
import { isAnyOf, upsertRows } from "../db/bulk";
import type { Db } from "../db/connection";
import { users } from "../db/schema/accounts";
import { catalogSets } from "../db/schema/catalog";
import { alerts, wishes } from "../db/schema/lists";
import { listedAs } from "./catalog-columns";

export interface DatedWish {
  id: string;
  retireDate: string | null;
  catalog: { retireDate: string | null } | null;
  alert: Pick<Alert, "id" | "createdAt" | "read"> | null;
}

export interface AlertStore {
  /** The wishes that have a retirement date, each with its alert. */
  datedWishes(userId: string): Promise<DatedWish[]>;
  /** A wish that has an alert keeps that one. */
  raise(userId: string, wishItemIds: string[]): Promise<void>;
  /** Also raises them: a device shows alerts offline, before any check. */
  markRead(userId: string, wishItemIds: string[]): Promise<void>;
  dayOffset(userId: string): Promise<number>;
  setDayOffset(userId: string, days: number): Promise<void>;
}

export function alertStore(db: Db): AlertStore {
  const dated = db
    .select({
      id: wishes.id,
      retireDate: wishes.retireDate,
      catalog: { retireDate: catalogSets.retireDate },
      alert: { id: alerts.id, createdAt: alerts.createdAt, read: alerts.read },
    })
    .from(wishes)
    .leftJoin(catalogSets, listedAs(wishes.setKey))
    .leftJoin(alerts, and(eq(alerts.userId, wishes.userId), eq(alerts.wishItemId, wishes.id)))
    .where(
      and(
        eq(wishes.userId, sql.placeholder("userId")),
        wishes.live,
        or(isNotNull(wishes.retireDate), isNotNull(catalogSets.retireDate)),
      ),
    )
    .orderBy(wishes.id)
    .prepare("dated_wishes");

  const upsert = (rows: object[]): Promise<void> =>
    upsertRows(db, alerts, rows, { by: [alerts.userId, alerts.wishItemId] });

  return {
    datedWishes: (userId) => dated.execute({ userId }),

    raise: (userId, wishItemIds) =>
      upsert(wishItemIds.map((wishItemId) => ({ userId, wishItemId }))),

    async markRead(userId, wishItemIds) {
      const known = await db
        .select({ userId: wishes.userId, wishItemId: wishes.id })
        .from(wishes)
        .where(and(eq(wishes.userId, userId), isAnyOf(wishes.id, wishItemIds)))
        .orderBy(wishes.id);
      await upsert(known.map((wish) => ({ ...wish, read: true })));
    },

    async dayOffset(userId) {
      const [user] = await db
        .select({ days: users.dayOffset })
        .from(users)
        .where(eq(users.id, userId));
      return user?.days ?? 0;
    },

    async setDayOffset(userId, dayOffset) {
      await db
        .update(users)
        .set({ dayOffset })
        .where(and(eq(users.id, userId), ne(users.dayOffset, dayOffset)));
    },
  };
}
