import { randomUUID } from "node:crypto";
import type { AlertStore } from "@studshelf/api/stores/alerts";
import type { ListStore } from "@studshelf/api/stores/lists";
import {
  judgeActions,
  keysLackingPieces,
  LIMITS,
  liveFields,
  mergeBatch,
  tallyOf,
} from "@studshelf/core";
import type { Memory } from "./memory";

export function memoryLists(memory: Memory): ListStore {
  return {
    async standing(userId, list, { id }) {
      const { generation, rows } = memory.account(userId);
      return { generation, rowRevision: rows[list].get(id)?.revision ?? 0, hasNewer: true };
    },
    async renewGeneration(userId) {
      memory.account(userId).generation = randomUUID();
    },
    badges: async (userId) => memory.account(userId).badges,
    tally: async (userId) => tallyOf(memory.entries(userId, "owned")),

    async push({ user: { id, currency }, batch, ...push }) {
      const account = memory.account(id);
      const rows = account.rows[push.list];
      const owned = memory.entries(id, "owned");
      const entryCount = owned.length + memory.entries(id, "wishlist").length;
      const { results, changed, steps } = mergeBatch(
        { ...push, rows, entryCount, currency, now: Date.now() },
        batch,
      );
      const awards = judgeActions(steps, {
        tally: tallyOf(owned),
        earned: account.badges.map((award) => award.badgeCode),
        catalogPieces: new Map(
          keysLackingPieces(steps).map((key) => [key, memory.listed(key)?.pieces ?? null]),
        ),
      });
      account.badges.push(...awards);
      const revision = ++memory.revision;
      for (const [rowId, state] of changed) rows.set(rowId, { ...state, revision });
      return { results, generation: account.generation };
    },

    changedAfter: async (userId, list, after) =>
      [...memory.account(userId).rows[list]]
        .filter(([id, { revision }]) =>
          revision === after.revision ? id > after.id : revision > after.revision,
        )
        .sort(([idOfA, a], [idOfB, b]) => a.revision - b.revision || (idOfA < idOfB ? -1 : 1))
        .flatMap(([id, row]) => {
          const { version, revision, deletedAt = null } = row;
          if (!version) return [];
          const live = Boolean(liveFields(row));
          return {
            ...version,
            id,
            revision,
            deletedAt,
            live,
            catalog: memory.factsOf(version.fields),
          };
        })
        .slice(0, LIMITS.rowsPerPull + 1),
  };
}

export function memoryAlerts(memory: Memory): AlertStore {
  function raise(userId: string, wishIds: string[], changes: { read?: true }): void {
    const { alerts, rows } = memory.account(userId);
    for (const wishId of wishIds.filter((id) => rows.wishlist.has(id))) {
      const fresh = { id: randomUUID(), createdAt: new Date().toISOString(), read: false };
      alerts.set(wishId, { ...(alerts.get(wishId) ?? fresh), ...changes });
    }
  }

  return {
    datedWishes: async (userId) =>
      memory
        .entries(userId, "wishlist")
        .map((wish) => ({ ...wish, alert: memory.account(userId).alerts.get(wish.id) ?? null })),
    raise: async (userId, wishIds) => raise(userId, wishIds, {}),
    markRead: async (userId, wishIds) => raise(userId, wishIds, { read: true }),
    dayOffset: async (userId) => memory.account(userId).dayOffset,
    async setDayOffset(userId, days) {
      memory.account(userId).dayOffset = days;
    },
  };
}
