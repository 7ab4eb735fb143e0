import { changesOf, enteredFields, Failure, LIST_NAMES, type ListName } from "@studshelf/core";
import { stateOf } from "../overlay";
import { rowKey, type Store, type StoreWrites, withSyncState } from "../records";
import { type Link, send } from "./link";

/** A row that the restored server will not take becomes a refused edit, to correct or discard. */
function setAside(store: Store, list: ListName, reasons: Map<string, string>): StoreWrites {
  return {
    [list]: [...reasons.keys()].map((id) => [id, undefined]),
    refused: [...reasons].map(([id, reason]) => {
      const entry = store.table(list).get(id)?.row;
      return [
        rowKey(list, id),
        entry && { list, entry, fields: enteredFields(list, entry), reason },
      ];
    }),
  };
}

async function sendList(link: Link, list: ListName): Promise<void> {
  const { store, batchSize } = link;
  const changes = [...store.table(list)]
    .flatMap(([id, row]) => changesOf(list, id, stateOf(list, row)))
    .map((change, at, all) => ({ ...change, continues: at < all.length - 1 }));
  const reasons = new Map<string, string>();

  for (let start = 0; start < changes.length; start += batchSize) {
    const { results } = await send(link, list, changes.slice(start, start + batchSize));
    for (const { id, error } of results) {
      if (error?.code === "clock_ahead")
        throw new Failure("unavailable", "The server's clock is behind.");
      if (error && !reasons.has(id)) reasons.set(id, error.message);
    }
  }
  await store.write(() => setAside(store, list, reasons));
}

/** Brings a restored server the rows and deletions that its backup may lack. */
export async function sendCopy(link: Link): Promise<void> {
  for (const list of LIST_NAMES) await sendList(link, list);
  await link.store.write(() => withSyncState(link.store, { owesCopy: false }));
}
