import { randomUUID } from "node:crypto";
import type { Api } from "@studshelf/core";
import { type KeyValueStorage, openShelf, type PhotoFiles, type Shelf } from "@studshelf/offline";

/** Storage that writes one key at a time, and can be made to die after any number of them. */
export class MemoryStorage implements KeyValueStorage {
  writesLeft = Infinity;
  bytesWritten = 0;

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async multiSet(pairs: [string, string][]): Promise<void> {
    for (const [key, value] of pairs) {
      this.spendWrite();
      this.values.set(key, value);
      this.bytesWritten += value.length;
    }
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.spendWrite();
      this.values.delete(key);
    }
  }

  private spendWrite(): void {
    if (this.writesLeft-- <= 0) throw new Error("The storage is gone");
  }
}

/** A photo is a data URL, which is its own name. */
const files: PhotoFiles = {
  keep: async (uri) => uri,
  uriOf: (file) => file,
  asUpload: async (uri) => (await fetch(uri)).blob(),
  remove: async () => {},
};

/** A device's copy without the screens. Opening it again on the same storage is a restart. */
export function openDevice(
  { api, user }: { api: Api; user: { id: string } },
  storage: KeyValueStorage = new MemoryStorage(),
  now: () => number = Date.now,
): Promise<Shelf> {
  return openShelf({
    accountId: user.id,
    api,
    storage,
    files,
    now,
    newId: randomUUID,
    onAccount: async () => {},
  });
}
