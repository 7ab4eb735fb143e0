import {
  type Api,
  type Change,
  type ChangeResult,
  CLOCK_TOLERANCE_MS,
  type ListName,
  type User,
} from "@studshelf/core";
import type { PhotoFiles } from "../photos";
import { type QueuedEdit, type Store, syncState, withSyncState } from "../records";

/** A smaller difference is the network's delay, and not worth a write. */
const CLOCK_NOISE_MS = 1000;

/** What a round of sync works with. */
export interface Link {
  api: Api;
  store: Store;
  files: PhotoFiles;
  now(): number;
  onAccount(user: User): Promise<void>;
  /** Edits that the server has accepted. They leave the queue with the pull that follows. */
  accepted: Set<QueuedEdit>;
  batchSize: number;
}

/** Thrown on meeting a restored database. The round then starts over. */
export class Restored extends Error {}

/** Learns the server's clock and generation from a reply, before anything else is made of it. */
export async function heed(
  link: Link,
  reply: { generation: string; serverTime: string },
): Promise<void> {
  const { store } = link;
  const { generation } = reply;
  const known = syncState(store);
  const heardAt = Date.parse(reply.serverTime);
  const clockOffset = heardAt - link.now();
  const heard = { generation, clockOffset, heardAt };

  if (known.generation && known.generation !== generation) {
    link.accepted.clear();
    await store.write(() => ({
      ...withSyncState(store, { ...heard, cursors: {}, owesCopy: true }),
      readAlerts: [...store.table("readAlerts").keys()].map((id) => [id, { sent: false }]),
    }));
    throw new Restored();
  }
  const hasMoved = Math.abs(clockOffset - known.clockOffset) > CLOCK_NOISE_MS;
  const isFast = -clockOffset > CLOCK_TOLERANCE_MS;
  if (!known.generation || hasMoved || isFast) {
    await store.write(() => withSyncState(store, heard));
  }
}

export async function send(
  link: Link,
  list: ListName,
  changes: Change[],
): Promise<{ results: ChangeResult[]; serverTime: string }> {
  const push = list === "owned" ? link.api.pushOwned : link.api.pushWishlist;
  const reply = await push({ body: { changes } });
  await heed(link, reply);
  return reply;
}
