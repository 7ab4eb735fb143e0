import { CLOCK_TOLERANCE_MS } from "@studshelf/core";
import { latestStamp } from "../overlay";
import { type QueuedEdit, rowKey, type Store, type StoreWrites, syncState } from "../records";

/**
 * Stamps the queue again, in order, with the corrected clock. Only stamps that the server cannot
 * have accepted move: an accepted one would still stand there, and outrank the edits after it.
 */
export function restampQueue(store: Store, serverNow: number): StoreWrites {
  const { clockOffset } = syncState(store);
  const lastOfRow = new Map<string, QueuedEdit>();
  const queue: [string, QueuedEdit][] = [];

  for (const [key, queued] of store.table("queue")) {
    const { list, change } = queued;
    const stamp = Date.parse(change.updatedAt);
    let edit = queued;
    if (stamp > serverNow + CLOCK_TOLERANCE_MS) {
      const madeAt = Math.min(serverNow, stamp - queued.clockOffset + clockOffset);
      const edited = latestStamp(
        store.table(list).get(change.id),
        lastOfRow.get(rowKey(list, change.id)),
      );
      const updatedAt = new Date(Math.max(madeAt, edited + 1)).toISOString();
      const wasAddedThen = (change.fields?.addedAt ?? "") > updatedAt;
      const fields = wasAddedThen ? { ...change.fields, addedAt: updatedAt } : change.fields;
      edit = { ...queued, clockOffset, change: { ...change, fields, updatedAt } };
      queue.push([key, edit]);
    }
    lastOfRow.set(rowKey(list, change.id), edit);
  }
  return { queue };
}
