import {
  ACCOUNT_FULL,
  type BadgeAward,
  BLANK_FIELDS,
  type Change,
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
import { adding, changing, type Edit, removing } from "./edits";
import { latestStamp, overlay, queueByRow } from "./overlay";
import { type QueuedEdit, type Store, type StoreWrites, syncState } from "./records";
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

type Content = Pick<Change, "fields" | "deleted"> & Pick<QueuedEdit, "catalog">;

/** What an edit has to tell the server of a row that is `current` now, if anything. */
function contentOf(
  edit: Edit,
  current: Entry | undefined,
  isNew: boolean,
  now: string,
): Content | undefined {
  const { list } = edit;
  if (edit.kind === "remove") return current && { deleted: true };
  if (edit.kind === "add") {
    // A row that comes back names its blanks too, or its old values would return with it.
    const assumed = isNew ? BLANK_FIELDS[list] : {};
    const addedAt = edit.fields.addedAt ?? now;
    return {
      fields: changedFields(list, assumed, { ...edit.fields, addedAt }),
      catalog: edit.catalog,
    };
  }
  const fields = changedFields(list, edit.entry, edit.fields);
  if (!Object.keys(fields).length) return undefined;
  if (current) return { fields };
  // It was deleted elsewhere while the user was editing it, and this newer edit brings it back.
  return {
    fields: { ...enteredFields(list, edit.entry), ...fields },
    catalog: edit.entry.catalog ?? undefined,
  };
}

function reverse(list: ListName, was: Entry | undefined, is: Entry | undefined): Edit[] {
  if (!was) return is ? [removing(list, is)] : [];
  if (!is) return [adding(list, enteredFields(list, was), was)];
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
  const { clockOffset } = syncState(store);
  const now = device.now() + clockOffset;
  const nowText = new Date(now).toISOString();
  const waiting = { owned: queueByRow(store, "owned"), wishlist: queueByRow(store, "wishlist") };
  const [queued, steps, reversal]: [QueuedEdit[], Step[], Edit[]] = [[], [], []];

  for (const edit of edits) {
    const { list, needsSet } = edit;
    const id = edit.kind === "add" ? (edit.id ?? device.newId()) : edit.entry.id;
    const [base, earlier] = [store.table(list).get(id), waiting[list].get(id) ?? []];
    const was = overlay(list, id, base, earlier);
    const content = contentOf(edit, was, !base && !earlier.length, nowText);
    if (!content) continue;

    const { catalog, ...told } = content;
    const updatedAt = new Date(Math.max(now, latestStamp(base, earlier.at(-1)) + 1)).toISOString();
    const next = {
      list,
      change: { id, updatedAt, ...told, continues: true },
      clockOffset,
      catalog,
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
