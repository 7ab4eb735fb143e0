import { expect, test } from "vitest";
import { MemoryStorage, openDevice } from "../../../dev/testing/device";
import { newSet, newWish } from "../../../dev/testing/entries";
import { adding, changing, removing } from "../src";

const offline = { api: {}, user: { id: "one" } };
const aSet = (fields) => adding("owned", newSet(fields).fields);
const many = (count, fields) => Array.from({ length: count }, () => aSet(fields));

test("an edit shows at once and outlasts a restart, for its own account only", async () => {
  const storage = new MemoryStorage();
  await (await openDevice(offline, storage)).save([aSet({ name: "Mill" })]);
  expect((await openDevice(offline, storage)).snapshot()).toMatchObject({
    owned: [{ name: "Mill" }],
    waitingEdits: 1,
  });

  const other = await openDevice({ api: {}, user: { id: "two" } }, storage);
  expect(other.snapshot()).toMatchObject({ owned: [], waitingEdits: 0 });
  await other.erase();
  const again = await openDevice(offline, storage);
  expect(again.snapshot().owned).toHaveLength(1);
  await again.erase();
  expect(storage.values.size).toBe(0);
});

test("undo takes back a whole action", async () => {
  const shelf = await openDevice(offline);
  await shelf.save([
    aSet({ notes: "first", price: "5.00" }),
    adding("wishlist", { ...newWish().fields, currency: "EUR" }),
  ]);
  const {
    owned: [set],
    wishlist: [wish],
  } = shelf.snapshot();
  const { undo } = await shelf.save([
    changing("owned", set, { notes: "", price: null }),
    aSet(),
    removing("wishlist", wish),
  ]);
  await undo();
  const restored = (entry) => [{ ...entry, updatedAt: expect.any(String) }];
  expect(shelf.snapshot()).toMatchObject({ owned: restored(set), wishlist: restored(wish) });
});

test("saving a form whose set was deleted meanwhile brings the set back whole", async () => {
  const shelf = await openDevice(offline);
  await shelf.save([aSet({ notes: "kept" })]);
  const [opened] = shelf.snapshot().owned;
  await shelf.save([removing("owned", opened)]);
  await shelf.save([changing("owned", opened, { quantity: 2 })]);
  expect(shelf.snapshot().owned).toMatchObject([{ notes: "kept", quantity: 2 }]);
});

test("badges are judged after the whole action, and never taken back", async () => {
  const shelf = await openDevice(offline);
  const { awards, undo } = await shelf.save([...many(10, { status: "in_progress" }), aSet()]);
  expect(awards.map(({ badgeCode }) => badgeCode)).toEqual(["first_set", "ten_sets"]);
  await undo();
  expect(shelf.snapshot()).toMatchObject({ owned: [], badges: awards });
});

test("a full account fits Android's limit for one key, takes small writes, and says that it is full", async () => {
  const storage = new MemoryStorage();
  const shelf = await openDevice(offline, storage);
  const longest = {
    name: "城".repeat(200),
    notes: "城".repeat(1000),
    location: "城".repeat(80),
    tags: Array(20).fill("城".repeat(30)),
  };
  await shelf.save([...many(400, longest), ...many(19_600)]);
  expect(
    Math.max(...[...storage.values.values()].map((value) => Buffer.byteLength(value))),
  ).toBeLessThan(2e6);

  storage.bytesWritten = 0;
  await shelf.save([changing("owned", shelf.snapshot().owned[0], { status: "built" })]);
  expect(storage.bytesWritten).toBeLessThan(2000);
  await expect(shelf.save([aSet()])).rejects.toThrow("20,000");
});
