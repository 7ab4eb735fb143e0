import { Failure } from "@studshelf/core";
import { FORMAT, type KeyValueStorage, pageKey, readTables, rootKey } from "./root";
import { type Put, Table } from "./table";

export type Writes<Tables> = { [Name in keyof Tables]?: readonly Put<Tables[Name]>[] };

/** Named tables in memory, each change of which is on disk before it shows. */
export interface Vault<Tables> {
  table<Name extends keyof Tables & string>(name: Name): ReadonlyMap<string, Tables[Name]>;
  /** Runs `decide` after all earlier writes, and stores what it returns whole or not at all. */
  write(decide: () => Writes<Tables>): Promise<void>;
  /** Waits for the writes under way, and refuses later ones. */
  close(): Promise<void>;
  erase(): Promise<void>;
}

/**
 * Changed pages are written under new keys, and one write of the root then switches to them.
 * A crash before that leaves the old state, and some pages that the next start clears away.
 */
export async function openVault<Tables>(
  storage: KeyValueStorage,
  prefix: string,
  onChange: () => void,
): Promise<Vault<Tables>> {
  const ownKeys = async (): Promise<string[]> =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const clearAway = async (keys: string[]): Promise<void> => {
    if (keys.length) await storage.multiRemove(keys);
  };
  const keyOf = (serial: number): string => pageKey(prefix, serial);

  const keys = await ownKeys();
  const stored = await readTables(storage, prefix, keys);
  const tables = new Map([...stored].map(([name, pages]) => [name, new Table(pages)]));
  const serials = [...stored.values()].flat().map((page) => page.serial);
  const inUse = new Set([rootKey(prefix), ...serials.map(keyOf)]);
  await clearAway(keys.filter((key) => !inUse.has(key))).catch(() => {});

  let lastSerial = Math.max(0, ...serials);
  let lastWrite: Promise<unknown> = Promise.resolve();
  let closed = false;

  function tableNamed(name: string): Table {
    const table = tables.get(name) ?? new Table();
    tables.set(name, table);
    return table;
  }

  async function commit(
    writes: Record<string, readonly Put<unknown>[] | undefined>,
  ): Promise<void> {
    const names = new Set([...tables.keys(), ...Object.keys(writes)]);
    const drafts = [...names].map((name) => ({
      name,
      ...tableNamed(name).draft(writes[name] ?? [], () => ++lastSerial),
    }));
    const pages = drafts.flatMap((draft) => draft.written);
    const replaced = drafts.flatMap((draft) => draft.replaced);
    if (!pages.length && !replaced.length) return;

    const root = {
      format: FORMAT,
      tables: Object.fromEntries(drafts.map((draft) => [draft.name, draft.serials])),
    };
    try {
      if (pages.length)
        await storage.multiSet(
          pages.map((page) => [keyOf(page.serial), JSON.stringify(page.records)]),
        );
      await storage.multiSet([[rootKey(prefix), JSON.stringify(root)]]);
    } catch (cause) {
      const advice = "That could not be saved on this phone. Free some storage and try again.";
      throw new Failure("unavailable", advice, { cause });
    }
    for (const draft of drafts) draft.keep();
    onChange();
    await clearAway(replaced.map(keyOf)).catch(() => {});
  }

  async function close(): Promise<void> {
    closed = true;
    await lastWrite;
  }

  return {
    table: (name) => tableNamed(name).records as Map<string, Tables[typeof name]>,
    write(decide) {
      if (closed) return Promise.reject(new Failure("signed_out", "Sign in to continue."));
      const done = lastWrite.then(() => commit(decide()));
      lastWrite = done.catch(() => {});
      return done;
    },
    close,
    async erase() {
      await close();
      await clearAway([rootKey(prefix)]);
      await clearAway(await ownKeys());
    },
  };
}
