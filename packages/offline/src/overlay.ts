import {
  DEFAULT_CURRENCY,
  type Entry,
  enteredFields,
  isFailure,
  joinCatalog,
  type ListName,
  liveFields,
  mergeChange,
  type RowState,
  setKey,
} from "@studshelf/core";
import type { QueuedEdit, ServerRow, Store } from "./records";

export function stateOf(list: ListName, { row, deletedAt }: ServerRow = {}): RowState {
  const version = row && {
    fields: enteredFields(list, row),
    updatedAt: row.updatedAt,
    stamps: row.stamps,
  };
  return { version, deletedAt };
}

/** One list's queued edits, in order, by row. */
export function queueByRow(store: Store, list: ListName): Map<string, QueuedEdit[]> {
  const byRow = new Map<string, QueuedEdit[]>();
  for (const edit of store.table("queue").values()) {
    if (edit.list !== list) continue;
    const edits = byRow.get(edit.change.id);
    if (edits) edits.push(edit);
    else byRow.set(edit.change.id, [edit]);
  }
  return byRow;
}

/** The latest stamp that a row is known by, in milliseconds. The next edit must be later. */
export function latestStamp({ row, deletedAt }: ServerRow = {}, queued?: QueuedEdit): number {
  const stamps = [row?.updatedAt, deletedAt, queued?.change.updatedAt];
  return Math.max(...stamps.map((stamp) => (stamp ? Date.parse(stamp) : 0)));
}

/** A row as it will be once the server has merged `edits`, by the server's own rule. */
export function overlay(
  list: ListName,
  id: string,
  base: ServerRow | undefined,
  edits: readonly QueuedEdit[],
): Entry | undefined {
  const keyOf = ({ version }: RowState): string | undefined => version && setKey(version.fields);
  let state = stateOf(list, base);
  let catalog = base?.row?.catalog ?? null;
  for (const edit of edits) {
    try {
      const { change, whole } = edit;
      const fields = whole && !state.version ? { ...whole, ...change.fields } : change.fields;
      const next = mergeChange(list, state, { ...change, fields }, DEFAULT_CURRENCY);
      catalog = edit.catalog ?? (keyOf(next) === keyOf(state) ? catalog : null);
      state = next;
    } catch (error) {
      // The row's creation was refused, and this edit of it will be too.
      if (!isFailure(error, "invalid")) throw error;
    }
  }
  const fields = liveFields(state);
  if (!fields || !state.version) return undefined;
  return joinCatalog({ id, ...fields, updatedAt: state.version.updatedAt }, catalog);
}
