import { afterAll, expect, test, vi } from "vitest";
import { createIdentifier } from "../src";
import { boxOf, catalogOf, confidentIdsBy, madeUpSet } from "./catalog";
import { drawPlain } from "./pictures";

const threads = [];
process.on("worker", (thread) => threads.push(thread));

const crane = madeUpSet("mould-king", "93107", "Harbour Crane");
const log = [madeUpSet("cobi", "9001", "Tug"), madeUpSet("cobi", "9002", "Barge"), crane];
const catalog = catalogOf(log);
const identifier = createIdentifier(catalog, { capacity: 2 });
const confidentIds = confidentIdsBy(identifier);
afterAll(() => identifier.close());

test.each([
  ["an empty file", "not_an_image", async () => new Uint8Array()],
  ["text", "not_an_image", async () => Buffer.from("no picture")],
  ["a drawing", "not_an_image", async () => Buffer.from('<svg width="9" height="9"/>')],
  ["half a JPEG", "not_an_image", async () => (await boxOf(crane)).subarray(0, 9000)],
  ["1025 px", "too_large", () => drawPlain(8, 1025).png().toBuffer()],
])("refuses %s without starting a thread", async (_, code, file) => {
  await expect(identifier.identify(await file())).rejects.toMatchObject({ code });
  expect(threads).toEqual([]);
});

test("once prepared, it asks only for what changed in the catalog", async () => {
  await identifier.prepare();
  const asked = vi.spyOn(catalog, "changedSince");
  expect(await confidentIds(boxOf(crane))).toEqual([crane.id]);
  expect(asked.mock.calls).toEqual([[String(log.length)]]);
});

test.each([
  [1, 1],
  [1024, 1],
  [17, 1024],
])("finds nothing in a plain picture of %i by %i px", async (width, height) => {
  expect(await identifier.identify(await drawPlain(width, height).png().toBuffer())).toEqual([]);
});

test("follows the catalog without a restart", async () => {
  const mill = madeUpSet("pantasy", "98301", "Tide Mill");
  expect(await confidentIds(boxOf(mill))).toEqual([]);
  log.push(mill);
  expect(await confidentIds(boxOf(mill))).toEqual([mill.id]);
  log.push({ ...mill, withdrawn: true });
  expect(await confidentIds(boxOf(mill))).toEqual([]);
});

test("refuses what its queue cannot hold, and then serves again", async () => {
  const box = await boxOf(crane);
  const answers = await Promise.allSettled([1, 2, 3, 4].map(() => confidentIds(box)));
  const outcomes = answers.map(({ value, reason }) => value?.[0] ?? reason.code);
  expect(outcomes.sort()).toEqual([crane.id, crane.id, "unavailable", "unavailable"]);
  expect(await confidentIds(box)).toEqual([crane.id]);
});

test("serves again after the catalog could not be read", async () => {
  vi.spyOn(catalog, "changedSince").mockRejectedValueOnce(new Error("No database"));
  await expect(confidentIds(boxOf(crane))).rejects.toThrow("No database");
  expect(await confidentIds(boxOf(crane))).toEqual([crane.id]);
});

test("replaces threads that die at work, and learns the catalog anew", async () => {
  const { changedSince } = catalogOf(log);
  vi.spyOn(catalog, "changedSince").mockImplementationOnce((cursor) => {
    for (const thread of threads) thread.terminate();
    return changedSince(cursor);
  });
  await expect(confidentIds(boxOf(crane))).rejects.toThrow();
  await Promise.all(threads.slice(0, 2).map((thread) => thread.terminate()));
  expect(await confidentIds(boxOf(crane))).toEqual([crane.id]);
});
