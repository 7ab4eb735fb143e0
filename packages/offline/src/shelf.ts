import { type BadgeAward, LIMITS, type UploadKind } from "@studshelf/core";
import { type Device, type PlannedAction, planAction } from "./action";
import { readClock } from "./clock";
import type { Edit } from "./edits";
import { latestStamp, queueByRow } from "./overlay";
import { replacePhoto } from "./photos";
import { photoKey, type QueuedEdit, type RefusedEdit, rowKey, type Tables } from "./records";
import { createSignal } from "./signal";
import { type Snapshot, takeSnapshot } from "./snapshot";
import type { Link } from "./sync/link";
import { type SyncScope, syncRound } from "./sync/round";
import type { KeyValueStorage } from "./vault/root";
import { openVault } from "./vault/vault";

interface ShelfOptions extends Device, Pick<Link, "api" | "files" | "onAccount"> {
  accountId: string;
  storage: KeyValueStorage;
}

interface Saved {
  awards: BadgeAward[];
  undo(): Promise<Saved>;
}

/** One account's data on this device. It never waits for the network, except in `sync`. */
export interface Shelf {
  snapshot(): Snapshot;
  subscribe(listener: () => void): () => void;
  /** Tells when there is something new to send. */
  onEdit(listener: () => void): () => void;
  /** Saves an action whole or not at all. It is on disk when this resolves. */
  save(edits: readonly Edit[]): Promise<Saved>;
  readAlerts(wishIds: readonly string[]): Promise<void>;
  attachPhoto(kind: UploadKind, targetId: string, uri: string): Promise<void>;
  discardPhoto(kind: UploadKind, targetId: string): Promise<void>;
  discardRefused(edits: readonly RefusedEdit[]): Promise<void>;
  /** One round. Callers take turns, as `createSyncLoop` does. */
  sync(scope: SyncScope, batchSize?: number): Promise<void>;
  close(): Promise<void>;
  /** Wipes the account's data and waiting photos from the device. */
  erase(): Promise<void>;
}

export async function openShelf({
  accountId,
  storage,
  files,
  api,
  onAccount,
  ...device
}: ShelfOptions): Promise<Shelf> {
  const [changed, edited] = [createSignal(), createSignal()];
  const accepted = new Set<QueuedEdit>();
  const store = await openVault<Tables>(storage, `shelf/${accountId}/`, () => {
    snapshot = takeSnapshot(store, snapshot);
    changed.emit();
  });
  let snapshot = takeSnapshot(store);

  async function save(edits: readonly Edit[]): Promise<Saved> {
    let plan: PlannedAction = { writes: {}, awards: [], reversal: [] };
    await store.write(() => {
      plan = planAction(store, snapshot, device, edits);
      return plan.writes;
    });
    edited.emit();
    const { awards, reversal } = plan;
    return { awards, undo: () => save(reversal) };
  }

  return {
    snapshot: () => snapshot,
    subscribe: changed.subscribe,
    onEdit: edited.subscribe,
    save,

    async readAlerts(wishIds) {
      const unread = wishIds.filter((id) => !store.table("readAlerts").has(id));
      await store.write(() => ({ readAlerts: unread.map((id) => [id, { sent: false }]) }));
      edited.emit();
    },

    async attachPhoto(kind, targetId, uri) {
      const file = await files.keep(uri);
      const version = latestStamp(
        store.table("owned").get(targetId),
        queueByRow(store, "owned").get(targetId)?.at(-1),
      );
      const chosenAt = new Date(
        Math.max(readClock(store, device.now()).now, version + 1),
      ).toISOString();
      await replacePhoto(store, files, photoKey(kind, targetId), () => ({
        kind,
        targetId,
        file,
        chosenAt,
      }));
      edited.emit();
    },

    discardPhoto: (kind, targetId) =>
      replacePhoto(store, files, photoKey(kind, targetId), () => undefined),

    async discardRefused(edits) {
      await store.write(() => ({
        refused: edits.map(({ list, entry }) => [rowKey(list, entry.id), undefined]),
      }));
      edited.emit();
    },

    sync: (scope, batchSize = LIMITS.changesPerBatch) =>
      syncRound({ api, store, files, onAccount, accepted, batchSize, now: device.now }, scope),

    close: store.close,

    async erase() {
      await store.close();
      for (const { file } of snapshot.photos) await files.remove(file);
      await store.erase();
    },
  };
}
