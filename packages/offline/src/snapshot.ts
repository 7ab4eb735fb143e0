import {
  type BadgeAward,
  type Brand,
  type Entry,
  KNOWN_BRANDS,
  type ListName,
} from "@studshelf/core";
import { overlay, queueByRow } from "./overlay";
import {
  ONLY,
  type QueuedEdit,
  type RefusedEdit,
  type ServerRow,
  type Store,
  syncState,
  type WaitingPhoto,
} from "./records";

type Lists = { [L in ListName]: readonly Entry<L>[] };

/** What screens read: the server's rows with the queue shown over them. */
export interface Snapshot extends Lists {
  brands: readonly Brand[];
  badges: readonly BadgeAward[];
  /** The wishes whose alert has been read. */
  readAlerts: readonly string[];
  /** False until this device has heard from the server, so an empty list proves nothing yet. */
  hasPulled: boolean;
  waitingEdits: number;
  refused: readonly RefusedEdit[];
  photos: readonly WaitingPhoto[];
}

interface Worked {
  base: ServerRow | undefined;
  editCount: number;
  entry: Entry | undefined;
}

/** By a row's last edit, so that a long queue is not merged again for each new edit. */
const worked = new WeakMap<QueuedEdit, Worked>();

function entriesOf(store: Store, list: ListName): Entry[] {
  const rows = store.table(list);
  const queued = queueByRow(store, list);
  const entries: Entry[] = [];
  for (const [id, { row, deletedAt }] of rows) {
    if (row && !deletedAt && !queued.has(id)) entries.push(row);
  }
  for (const [id, edits] of queued) {
    const [base, last] = [rows.get(id), edits.at(-1) as QueuedEdit];
    let known = worked.get(last);
    if (!known || known.base !== base || known.editCount !== edits.length) {
      known = { base, editCount: edits.length, entry: overlay(list, id, base, edits) };
      worked.set(last, known);
    }
    if (known.entry) entries.push(known.entry);
  }
  return entries;
}

/** The earlier array if nothing in it changed, so that the screens which read it rest. */
function steady<T>(before: readonly T[] | undefined, now: readonly T[]): readonly T[] {
  return before?.length === now.length && now.every((item, at) => item === before[at])
    ? before
    : now;
}

export function takeSnapshot(store: Store, before?: Snapshot): Snapshot {
  const badges = [...store.table("badges").values()];
  const readAlerts = store.table("readAlerts");
  const unsentReads = [...readAlerts.values()].filter((alert) => !alert.sent);
  return {
    owned: steady(before?.owned, entriesOf(store, "owned") as Entry<"owned">[]),
    wishlist: steady(before?.wishlist, entriesOf(store, "wishlist") as Entry<"wishlist">[]),
    brands: store.table("brands").get(ONLY) ?? KNOWN_BRANDS,
    badges: steady(before?.badges, badges),
    readAlerts: steady(before?.readAlerts, [...readAlerts.keys()]),
    hasPulled: syncState(store).cursors.wishlist !== undefined,
    waitingEdits: store.table("queue").size + unsentReads.length,
    refused: steady(before?.refused, [...store.table("refused").values()]),
    photos: steady(before?.photos, [...store.table("photos").values()]),
  };
}
