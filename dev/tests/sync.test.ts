import { execFileSync } from "node:child_process";
import { listen } from "@studshelf/api/http/listen";
import { createApiClient } from "@studshelf/mobile/api/client";
import { adding, changing, removing, unlessRefused } from "@studshelf/offline";
import { expect, test, vi } from "vitest";
import { picture, useWorld } from "../../apps/api/tests/support";
import { daysFromNow } from "../samples/catalog";
import { openDevice } from "../testing/device";
import { addSets, addWishes, newSet } from "../testing/entries";
import { runAdmin } from "../testing/processes";

const world = useWorld();

const aSet = (fields, more) => adding("owned", newSet(fields).fields, more);
const onServer = async ({ api }) =>
  (await api.pullOwned({ query: {} })).items.toSorted((a, b) => a.name.localeCompare(b.name));
const named = (shelf, name) => shelf.snapshot().owned.find((set) => set.name === name);

async function syncedDevice(user) {
  const shelf = await openDevice(user);
  await shelf.sync("everything");
  return shelf;
}

test("the cursor skips no row, however writers overlap", async () => {
  const user = await world.signUp();
  const reader = await syncedDevice(user);
  let writers = 6;
  const writing = Array.from({ length: writers }, async (_, writer) => {
    for (let batch = 0; batch < 20; batch++) await addSets(user, ...Array(writer + 1).fill({}));
    writers--;
  });
  while (writers) await reader.sync("edits");
  await Promise.all([...writing, reader.sync("edits")]);
  expect(reader.snapshot().owned).toHaveLength(420);
});

test("a set that the server refuses keeps its wish, and holds nothing else up", async () => {
  const user = await world.signUp();
  const [id] = await addWishes(user, { name: "Wanted" });
  const shelf = await syncedDevice(user);
  await shelf.save([
    aSet({ name: "Wanted", brandId: "unheard-of" }, { id }),
    unlessRefused(id, removing("wishlist", shelf.snapshot().wishlist[0])),
  ]);
  await shelf.save([
    changing("owned", named(shelf, "Wanted"), { notes: "typed later" }),
    aSet({ name: "Fine" }),
  ]);
  await shelf.sync("edits");
  expect(shelf.snapshot()).toMatchObject({
    owned: [{ name: "Fine" }],
    wishlist: [{ id }],
    refused: [
      {
        entry: { id, notes: "typed later" },
        reason: expect.stringContaining("brand is not known"),
      },
    ],
    waitingEdits: 0,
  });
});

test("undoing a delete keeps what another device edited meanwhile", async () => {
  const user = await world.signUp();
  await addSets(user, { name: "Mill" });
  const [mine, other] = [await syncedDevice(user), await syncedDevice(user)];
  await other.save([changing("owned", named(other, "Mill"), { notes: "from the other" })]);
  await other.sync("edits");
  const { undo } = await mine.save([removing("owned", named(mine, "Mill"))]);
  await mine.sync("edits").then(undo);
  expect(mine.snapshot().owned).toMatchObject([{ name: "Mill" }]);
  await mine.sync("edits");
  expect(mine.snapshot().owned).toMatchObject([{ notes: "from the other" }]);
});

test("a second Got it without a price keeps the first one's", async () => {
  const user = await world.signUp();
  const [id] = await addWishes(user, {});
  const [first, second] = [await syncedDevice(user), await syncedDevice(user)];
  await first.save([aSet({ price: "80.00", currency: "DKK" }, { id })]);
  await first.sync("edits");
  await second.save([aSet({}, { id })]);
  await second.sync("edits");
  expect(await onServer(user)).toMatchObject([{ price: "80.00", currency: "DKK" }]);
});

test("a fast clock dates nothing in the future, and once it is put right, later edits still win", async () => {
  const user = await world.signUp();
  let ahead = 3_600_000;
  const fast = await openDevice(user, undefined, () => Date.now() + ahead);
  await fast.save([aSet({ name: "Mill" })]);
  await fast.sync("edits");
  const other = await syncedDevice(user);
  await other.save([changing("owned", named(other, "Mill"), { notes: "older" })]);
  await other.sync("edits");

  ahead = 0;
  await fast.save([changing("owned", named(fast, "Mill"), { notes: "newer" })]);
  await fast.sync("edits");
  expect(named(fast, "Mill").notes).toBe("newer");
  expect(Date.parse(named(fast, "Mill").addedAt)).toBeLessThan(Date.now());
});

test("a database that has stepped back unannounced gets its rows again", async () => {
  const user = await world.signUp();
  await addSets(user, { name: "In the snapshot" });
  const [id] = await addSets(user, { name: "Lost" });
  const shelf = await syncedDevice(user);
  await world.sql("delete from owned_sets where id = $1", [id]);
  await world.sql("update users set revision = 1 where id = $1", [user.user.id]);
  await shelf.save([aSet({ name: "New" })]);
  await shelf.sync("edits");
  expect([(await onServer(user)).length, shelf.snapshot().owned.length]).toEqual([3, 3]);
});

test("the server holds the limit of 20,000 where two devices fill the last place", async () => {
  const user = await world.signUp();
  await addSets(user, {});
  await world.sql(
    `insert into owned_sets select copy.* from owned_sets as one, generate_series(2, 19999) as serial,
      jsonb_populate_record(one, jsonb_build_object('id', md5(serial::text))) as copy where one.user_id = $1`,
    [user.user.id],
  );
  await world.sql("update users set counts = null where id = $1", [user.user.id]);
  const outcomes = await Promise.allSettled([addSets(user, {}), addWishes(user, {})]);
  expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    expect.stringContaining("20,000"),
  ]);
});

test("a badge earned offline reaches the server though the tenth set is gone again", async () => {
  const user = await world.signUp();
  const shelf = await openDevice(user);
  await shelf.save([aSet({ quantity: 9 })]);
  await (await shelf.save([aSet()])).undo();
  await shelf.sync("edits");
  expect(
    (await syncedDevice(user))
      .snapshot()
      .badges.map(({ badgeCode }) => badgeCode)
      .sort(),
  ).toEqual(["first_set", "ten_sets"]);
});

test("an alert read offline is read on the other device", async () => {
  const user = await world.signUp();
  const ids = await addWishes(user, { retireDate: daysFromNow(9) });
  const shelf = await syncedDevice(user);
  await shelf.readAlerts(ids);
  expect(shelf.snapshot().waitingEdits).toBe(1);
  await shelf.sync("edits");
  expect((await syncedDevice(user)).snapshot().readAlerts).toEqual(ids);
});

test("a waiting photo goes up after its set, and a bad one is listed", async () => {
  const shelf = await openDevice(await world.signUp());
  await shelf.save([aSet({ name: "Good" }), aSet({ name: "Bad" })]);
  await shelf.attachPhoto("avatar", "any", "no such file");
  await shelf.attachPhoto("set", named(shelf, "Bad").id, "data:,words");
  await shelf.attachPhoto(
    "set",
    named(shelf, "Good").id,
    `data:;base64,${(await picture().jpeg().toBuffer()).toString("base64")}`,
  );
  await shelf.sync("edits");
  expect(named(shelf, "Good").photoPath).toMatch(/^\/media\//);
  expect(shelf.snapshot().photos).toMatchObject([
    { refusal: expect.stringContaining("no longer") },
    { refusal: expect.stringContaining("not a photo") },
  ]);
});

test.each([200, 401, 404, 408, 429, 502])(
  "a %i that is not our reply keeps the queue and the session",
  async (status) => {
    const portal = await listen({
      fetch: () => new Response("<h1>Welcome to the fair's Wi-Fi</h1>", { status }),
    });
    const onSignedOut = vi.fn();
    const shelf = await openDevice({
      user: { id: "any" },
      api: createApiClient({ baseUrl: portal.url, onSignedOut }),
    });
    await shelf.save([aSet()]);
    await expect(shelf.sync("edits").finally(portal.close)).rejects.toMatchObject({
      code: "unavailable",
    });
    expect(shelf.snapshot()).toMatchObject({ waitingEdits: 1, refused: [] });
    expect(onSignedOut).not.toHaveBeenCalled();
  },
);

test("after the documented restore, devices bring back what the backup lacks", async () => {
  const user = await world.signUp();
  await addSets(user, { name: "Deleted since" }, { name: "Edited since" }, { name: "Untouched" });
  const inBackup = await onServer(user);
  const backup = execFileSync("pg_dump", ["--format=custom", world.env.DATABASE_URL], {
    maxBuffer: 2 ** 30,
  });

  const [current, stale] = [await syncedDevice(user), await syncedDevice(user)];
  await stale.save([
    changing("owned", named(stale, "Edited since"), { notes: "offline all along" }),
  ]);
  await current.save([
    aSet({ name: "Added since" }),
    removing("owned", named(current, "Deleted since")),
    changing("owned", named(current, "Edited since"), { quantity: 2 }),
  ]);
  await current.sync("edits");
  await current.save([changing("owned", named(current, "Added since"), { status: "built" })]);

  await world.restart(async () => {
    await world.recreateDatabase();
    execFileSync(
      "pg_restore",
      ["--no-owner", "--exit-on-error", "--dbname", world.env.DATABASE_URL],
      { input: backup },
    );
    expect((await runAdmin(["backup-restored"], world.env)).code).toBe(0);
  });
  expect(await onServer(user)).toEqual(inBackup);

  for (const shelf of [current, stale, current]) await shelf.sync("everything");
  const restored = await onServer(user);
  expect(restored).toMatchObject([
    { name: "Added since", status: "built" },
    { name: "Edited since", quantity: 2, notes: "offline all along" },
    { name: "Untouched" },
  ]);
  for (const shelf of [current, stale]) {
    expect(new Set(shelf.snapshot().owned)).toEqual(new Set(restored));
    expect(shelf.snapshot()).toMatchObject({ waitingEdits: 0, refused: [] });
  }
});
