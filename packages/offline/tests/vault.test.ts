import fc from "fast-check";
import { expect, test } from "vitest";
import { MemoryStorage } from "../../../dev/testing/device";
import { openVault } from "../src/vault/vault";

const open = (storage) => openVault(storage, "vault/", () => {});
const contents = (vault) => [[...vault.table("a")], [...vault.table("b")]];

const puts = fc
  .tuple(fc.nat(500), fc.nat(450), fc.option(fc.nat(), { nil: undefined }))
  .map(([from, count, value]) =>
    Array.from({ length: count }, (_, at) => [`key${from + at}`, value]),
  );

test("a write takes effect whole or not at all, wherever the storage dies", async () => {
  const steps = fc.array(
    fc.record({ a: puts, b: puts, writesLeft: fc.nat(12), restart: fc.boolean() }),
  );
  await fc.assert(
    fc.asyncProperty(steps, async (history) => {
      const storage = new MemoryStorage();
      const model = { a: new Map(), b: new Map() };
      let vault = await open(storage);
      for (const { writesLeft, restart, ...writes } of history) {
        storage.writesLeft = writesLeft;
        const saved = await vault
          .write(() => writes)
          .then(
            () => true,
            () => false,
          );
        for (const [name, table] of Object.entries(saved ? writes : {})) {
          for (const [key, value] of table)
            value === undefined ? model[name].delete(key) : model[name].set(key, value);
        }
        storage.writesLeft = Infinity;
        if (restart) vault = await open(storage);
        expect(JSON.stringify(contents(vault))).toBe(JSON.stringify([[...model.a], [...model.b]]));
      }
    }),
  );
});

test.each([
  ["a page is missing", (values) => values.delete("vault/1")],
  ["a page is cut short", (values) => values.set("vault/1", '[["key"')],
  ["the format is a later one", (values) => values.set("vault/root", '{"format":2,"tables":{}}')],
])("opening fails, and erases nothing, when %s", async (_, damage) => {
  const storage = new MemoryStorage();
  await (await open(storage)).write(() => ({ a: [["key", 1]], b: [["key", 2]] }));
  damage(storage.values);
  const before = new Map(storage.values);
  await expect(open(storage)).rejects.toThrow();
  expect(storage.values).toEqual(before);
});

test("pages that a crash left behind are cleared at the next start", async () => {
  const storage = new MemoryStorage();
  storage.writesLeft = 1;
  await expect((await open(storage)).write(() => ({ a: [["key", 1]] }))).rejects.toThrow(
    "could not be saved",
  );
  storage.writesLeft = Infinity;
  await open(storage);
  expect(storage.values.size).toBe(0);
});
