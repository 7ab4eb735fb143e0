import { Failure, type ListName, type Problem } from "@studshelf/core";
import { overlay, queueByRow } from "../overlay";
import {
  type QueuedEdit,
  type RefusedEdit,
  rowKey,
  type Store,
  type StoreWrites,
} from "../records";
import { type Link, send } from "./link";
import { restampQueue } from "./restamp";

/** The oldest edits not yet accepted, up to one of another list or one that awaits their results. */
function nextBatch({ store, accepted, batchSize }: Link): QueuedEdit[] {
  const batch: QueuedEdit[] = [];
  for (const edit of store.table("queue").values()) {
    if (accepted.has(edit)) continue;
    const [first] = batch;
    if (first && (batch.length === batchSize || edit.list !== first.list || edit.needsSet)) break;
    batch.push(edit);
  }
  return batch;
}

/** Moves refused edits to the visible list, one record a row, and calls off what depended on them. */
function setAside(store: Store, list: ListName, refusals: Map<QueuedEdit, Problem>): StoreWrites {
  const waiting = queueByRow(store, list);
  const refused = new Map<string, RefusedEdit>();
  for (const [{ change }, { message }] of refusals) {
    const { id } = change;
    const key = rowKey(list, id);
    const earlier = refused.get(key) ?? store.table("refused").get(key);
    const entry =
      overlay(list, id, store.table(list).get(id), waiting.get(id) ?? []) ?? earlier?.entry;
    if (!entry) continue;
    const fields = { ...earlier?.fields, ...change.fields };
    refused.set(key, { list, entry, fields, reason: earlier?.reason ?? message });
  }
  const isOff = (edit: QueuedEdit): boolean =>
    refusals.has(edit) || refused.has(rowKey("owned", edit.needsSet ?? ""));
  return {
    refused: [...refused],
    queue: [...store.table("queue")]
      .filter(([, edit]) => isOff(edit))
      .map(([key]) => [key, undefined]),
  };
}

export async function pushQueue(link: Link): Promise<void> {
  const { store } = link;
  let restamped = false;
  for (let batch = nextBatch(link); batch[0]; batch = nextBatch(link)) {
    const { list } = batch[0];
    const { results, serverTime } = await send(
      link,
      list,
      batch.map((edit) => edit.change),
    );

    const refusals = new Map<QueuedEdit, Problem>();
    let turnedBack = false;
    for (const [at, edit] of batch.entries()) {
      const { ok, error } = results[at] ?? {};
      if (ok) link.accepted.add(edit);
      else if (error && error.code !== "clock_ahead") refusals.set(edit, error);
      else turnedBack = true;
    }
    if (refusals.size) await store.write(() => setAside(store, list, refusals));
    if (!turnedBack) continue;
    if (restamped) throw new Failure("unavailable", "This phone's clock is ahead.");
    await store.write(() => restampQueue(store, Date.parse(serverTime)));
    restamped = true;
  }
}
