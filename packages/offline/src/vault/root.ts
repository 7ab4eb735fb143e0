import { z } from "zod";

/** The part of AsyncStorage that the device's copy needs. Only a write to one key is atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Raise this, with a migration from each earlier format, when a stored shape changes. */
export const FORMAT = 1;

const rootSchema = z.object({
  format: z.literal(FORMAT),
  /** Each table's pages, oldest first, by the number in their key. */
  tables: z.record(z.string(), z.array(z.int())),
});

const pageSchema = z.array(z.tuple([z.string(), z.unknown()]));

export interface StoredPage {
  serial: number;
  records: [string, unknown][];
}

export const rootKey = (prefix: string): string => `${prefix}root`;
export const pageKey = (prefix: string, serial: number): string => `${prefix}${serial}`;

/** Reads every page that the root names. A page that is missing is an error, never an empty one. */
export async function readTables(
  storage: KeyValueStorage,
  prefix: string,
  keys: readonly string[],
): Promise<Map<string, StoredPage[]>> {
  if (!keys.includes(rootKey(prefix))) return new Map();
  const texts = new Map(await storage.multiGet(keys));
  const read = (key: string): unknown => JSON.parse(texts.get(key) ?? "null");
  const tables = Object.entries(rootSchema.parse(read(rootKey(prefix))).tables);
  return new Map(
    tables.map(([name, serials]) => [
      name,
      serials.map((serial) => ({
        serial,
        records: pageSchema.parse(read(pageKey(prefix, serial))),
      })),
    ]),
  );
}
