import DataLoader from "dataloader";

/**
 * Answers the calls of one turn of the event loop with one query, since a round trip costs the
 * process more than its rows do. Nothing is cached. `readAll` answers in the order of its keys.
 */
export function readTogether<Key, Value>(
  readAll: (keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  const loader = new DataLoader(readAll, { cache: false, batchScheduleFn: setImmediate });
  return (key) => loader.load(key);
}
