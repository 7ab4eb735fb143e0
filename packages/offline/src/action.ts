import {
  ACCOUNT_FULL,
  type BadgeAward,
  changedFields,
  type Entry,
  enteredFields,
  Failure,
  judgeActions,
  LIMITS,
  LIST_NAMES,
  type ListName,
  type Step,
  tallyOf,
} from "@studshelf/core";
import { readClock } from "./clock";
import { contentOf } from "./content";
import { changing, type Edit, removing } from "./edits";
import { latestStamp, overlay, queueByRow } from "./overlay";
import type { QueuedEdit, Store, StoreWrites } from "./records";
import type { Snapshot } from "./snapshot";

export interface Device {
  now(): number;
  newId(): string;
}

export interface PlannedAction {
  writes: StoreWrites;
  awards: BadgeAward[];
  /** The edits that take the action back. */
  reversal: Edit[];
}

function reverse(list: ListName, was: Entry | undefined, is: Entry | undefined): Edit[] {
  if (!was) return is ? [removing(list, is)] : [];
  if (!is) return [changing(list, was, {})];
  return [
    changing(list, is, changedFields(list, enteredFields(list, is), enteredFields(list, was))),
  ];
}

function judge(snapshot: Snapshot, steps: Step[], endsActionAt: string): BadgeAward[] {
  return judgeActions([...steps, { endsActionAt }], {
    tally: tallyOf(snapshot.owned),
    earned: snapshot.badges.map((award) => award.badgeCode),
    catalogPieces: new Map(),
  });
}

/** Turns an action into stamped changes for the queue, and the badges that it earns. */
export function planAction(
  store: Store,
  snapshot: Snapshot,
  device: Device,
  edits: readonly Edit[],
): PlannedAction {
  const { now, clockOffset } = readClock(store, device.now());
  const nowText = new Date(now).toISOString();
  const waiting = { owned: queueByRow(store, "owned"), wishlist: queueByRow(store, "wishlist") };
  const [queued, steps, reversal]: [QueuedEdit[], Step[], Edit[]] = [[], [], []];

  const knows = (list: ListName, id: string): boolean =>
    store.table(list).has(id) || waiting[list].has(id);

  for (const edit of edits) {
    const { list, needsSet } = edit;
    const id = edit.kind === "add" ? (edit.id ?? device.newId()) : edit.entry.id;
    const [base, earlier] = [store.table(list).get(id), waiting[list].get(id) ?? []];
    const was = overlay(list, id, base, earlier);
    const row = { current: was, isKnown: knows(list, id), isFromWish: knows("wishlist", id) };
    const content = contentOf(edit, row, nowText);
    if (!content) continue;

    const { fields, deleted, ...shown } = content;
    const updatedAt = new Date(Math.max(now, latestStamp(base, earlier.at(-1)) + 1)).toISOString();
    const next = {
      list,
      change: { id, updatedAt, fields, deleted, continues: true },
      clockOffset,
      ...shown,
      needsSet,
    };
    waiting[list].set(id, [...earlier, next]);
    const is = overlay(list, id, base, [...earlier, next]);
    queued.push(next);
    steps.push({ was, is });
    reversal.push(...reverse(list, was, is));
  }
  if (!queued.length) return { writes: {}, awards: [], reversal };

  const added = steps.filter(({ was, is }) => is && !was).length;
  if (
    added &&
    snapshot.owned.length + snapshot.wishlist.length + added > LIMITS.entriesPerAccount
  ) {
    throw new Failure("limit_reached", ACCOUNT_FULL);
  }
  for (const list of LIST_NAMES)
    delete queued.findLast((edit) => edit.list === list)?.change.continues;

  const awards = judge(snapshot, steps, nowText);
  const lastNumber = Number([...store.table("queue").keys()].at(-1) ?? 0);
  return {
    awards,
    reversal: reversal.reverse(),
    writes: {
      queue: queued.map((edit, at) => [String(lastNumber + 1 + at), edit]),
      badges: awards.map((award) => [award.badgeCode, award]),
    },
  };
}
