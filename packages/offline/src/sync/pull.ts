import type { ListName, PulledPage } from "@studshelf/core";
import { type ServerRow, type StoreWrites, syncState, withSyncState } from "../records";
import { heed, type Link } from "./link";

function takePage({ store, accepted }: Link, list: ListName, page: PulledPage): StoreWrites {
  const { cursors } = syncState(store);
  const queue = [...store.table("queue")].filter(([, edit]) => edit.list === list);
  // Accepted edits leave the queue in the write that completes the rows which hold them.
  const settled = page.more ? [] : queue.filter(([, edit]) => accepted.has(edit));
  if (page.cursor === cursors[list] && !settled.length) return {};

  const stillEdited = new Set(
    queue.flatMap(([, edit]) => (accepted.has(edit) ? [] : edit.change.id)),
  );
  const rows = page.items.map((row): [string, ServerRow] => [row.id, { row }]);
  const deletions = page.deleted.map((id, at): [string, ServerRow] => [
    id,
    {
      deletedAt: page.deletedAt[at],
      row: stillEdited.has(id) ? store.table(list).get(id)?.row : undefined,
    },
  ]);
  return {
    [list]: [...rows, ...deletions],
    queue: settled.map(([key]) => [key, undefined]),
    ...withSyncState(store, { cursors: { ...cursors, [list]: page.cursor } }),
  };
}

export async function pullList(link: Link, list: ListName): Promise<void> {
  const { store, api, accepted } = link;
  const pull = list === "owned" ? api.pullOwned : api.pullWishlist;
  for (let more = true; more;) {
    const page = await pull({ query: { since: syncState(store).cursors[list] } });
    await heed(link, page);
    await store.write(() => takePage(link, list, page));
    more = page.more;
  }
  for (const edit of accepted) if (edit.list === list) accepted.delete(edit);
}
