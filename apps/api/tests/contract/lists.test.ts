import { expect, test } from "vitest";
import { daysFromNow } from "../../../../dev/samples/catalog";
import { addSets, addWishes, newSet, stamp } from "../../../../dev/testing/entries";
import { describeContract, failsWith } from "../support";

const push = async ({ api }, ...changes) => (await api.pushOwned({ body: { changes } })).results;
const pull = ({ api }, since) => api.pullOwned({ query: { since } });
const badges = async ({ api }) => (await api.badges()).items.map((award) => award.badgeCode).sort();

describeContract("Lists", (world) => {
  test("every field comes back as it was sent, and a replay changes nothing", async () => {
    const user = await world.signUp();
    const set = newSet({
      price: "0.00",
      purchaseDate: "2022-02-14",
      notes: ' =1\n"é", \\ 🧱 ',
      tags: ['a "b"', "{c}", "NULL"],
      location: "Attic",
      startedOn: "2022-03-01",
      builtOn: "2022-03-02",
      addedAt: "2020-01-01T00:00:00.000Z",
    });
    await push(user, set);
    const first = await pull(user);
    expect(first.items).toMatchObject([
      { ...set.fields, id: set.id, updatedAt: set.updatedAt, catalogSetId: null },
    ]);
    expect(await pull(user, first.cursor)).toMatchObject({
      items: [],
      deleted: [],
      cursor: first.cursor,
      more: false,
    });
    await push(user, set);
    expect((await pull(user, first.cursor)).items).toEqual([]);
    const [sentBack, misspelt] = await push(
      user,
      { ...set, fields: first.items[0] },
      { ...set, fields: { staus: "built" } },
    );
    expect([sentBack.ok, misspelt.error.message]).toEqual([true, expect.stringContaining("staus")]);
  });

  test("pulls that arrive together each get their own answer", async () => {
    const [first, second, gone] = await Promise.all([1, 2, 3].map(() => world.signUp()));
    const [early] = await addSets(first, {});
    const { cursor } = await pull(first);
    const [[late], [other]] = [await addSets(first, {}), await addSets(second, {})];
    await gone.api.signOut();
    const cases = [
      [first, undefined, [early, late]],
      [gone, undefined, "signed_out"],
      [first, (await pull(first)).cursor, []],
      [second, "nonsense", "invalid"],
      [first, cursor, [late]],
      [second, undefined, [other]],
    ];
    const many = Array(8).fill(cases).flat();
    const answers = many.map(([user, since]) =>
      pull(user, since).then(
        ({ items }) => items.map(({ id }) => id),
        ({ code }) => code,
      ),
    );
    expect(await Promise.all(answers)).toEqual(many.map(([, , answer]) => answer));
  });

  test("a bad change blocks no good one, and says what is wrong", async () => {
    const user = await world.signUp();
    const ahead = { ...newSet(), updatedAt: new Date(Date.now() + 120_000).toISOString() };
    const bad = [
      { notes: "a\0b" },
      { name: "\ud83d" },
      { pieces: 2 ** 31 },
      { quantity: 0 },
      { price: "1e9" },
      { purchaseDate: "2023-02-30" },
    ];
    const results = await push(
      user,
      ...bad.map(newSet),
      newSet({ brandId: "unheard-of" }),
      ahead,
      null,
      newSet({ name: "Good" }),
    );
    expect(results.slice(0, 6).map(({ error }) => error.message.split(":")[0])).toEqual(
      bad.map((fields) => `fields.${Object.keys(fields)}`),
    );
    expect(results.slice(6).map(({ error }) => error?.code)).toEqual([
      "invalid",
      "clock_ahead",
      "invalid",
      undefined,
    ]);
    expect((await pull(user)).items).toMatchObject([{ name: "Good" }]);
    await failsWith(push(user, ...Array.from({ length: 501 }, () => newSet())), "invalid");
    await failsWith(pull(user, "no cursor"), "invalid");
  });

  test("another user's id changes and reveals nothing", async () => {
    const [owner, other] = [await world.signUp(), await world.signUp()];
    const [id] = await addSets(owner, { notes: "mine" });
    const meddle = async (target) =>
      (
        await push(
          other,
          { id: target, updatedAt: stamp(), fields: { notes: "theirs" } },
          { id: target, updatedAt: stamp(), deleted: true },
        )
      ).map(({ id: _, ...result }) => result);
    expect(await meddle(id)).toEqual(await meddle(crypto.randomUUID()));
    expect((await pull(owner)).items).toMatchObject([{ notes: "mine" }]);
    expect((await pull(other)).items).toEqual([]);
  });

  test("pulls come in pages, and tell of deletions", async () => {
    const user = await world.signUp();
    for (const count of [500, 499, 2]) await addSets(user, ...Array(count).fill({}));
    const first = await pull(user);
    const second = await pull(user, first.cursor);
    expect([first.more, second.more]).toEqual([true, false]);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(1001);

    const deletion = { id: first.items[0].id, updatedAt: stamp(), deleted: true };
    await push(user, deletion);
    expect(await pull(user, second.cursor)).toMatchObject({
      items: [],
      deleted: [deletion.id],
      deletedAt: [deletion.updatedAt],
    });
  });

  test("a set gains the catalog's facts when it learns them, without an edit", async () => {
    const user = await world.signUp();
    await addSets(user, { brandId: "lego", setNumber: "LATE1-1", name: "", pieces: 0 });
    const before = await pull(user);
    const { id } = await world.addCatalogSet({
      brandId: "lego",
      setNumber: "late1",
      name: "Latecomer",
      pieces: 9950,
    });
    expect((await pull(user, before.cursor)).items).toMatchObject([
      {
        setNumber: "LATE1",
        name: "Latecomer",
        pieces: 9950,
        catalogSetId: id,
        updatedAt: before.items[0].updatedAt,
      },
    ]);
    await addSets(user, { pieces: 50 });
    expect(await badges(user)).toContain("10k_pieces");
  });

  test("badges are judged at the end of each action, also across batches, and stay", async () => {
    const user = await world.signUp();
    await push(user, { ...newSet({ status: "in_progress", quantity: 9 }), continues: true });
    expect(await badges(user)).toEqual([]);
    const [tenth, last] = [newSet({ status: "in_progress" }), newSet()];
    await push(
      user,
      { ...tenth, continues: true },
      last,
      ...[tenth, last].map(({ id }) => ({ id, updatedAt: stamp(), deleted: true })),
    );
    expect(await badges(user)).toEqual(["first_set", "ten_sets"]);
    expect((await user.api.badges()).items[0].earnedAt).toBe(last.updatedAt);
  });

  test("a replayed action is not judged against half of a later one", async () => {
    const user = await world.signUp();
    const batch = [
      newSet({ status: "in_progress" }),
      { ...newSet({ status: "in_progress", quantity: 20 }), continues: true },
    ];
    for (const changes of [batch, batch, [newSet()]]) await push(user, ...changes);
    expect(await badges(user)).toEqual(["first_set", "ten_sets"]);
  });

  test("a wish gets one alert ever, listed while it exists and is within 60 days", async () => {
    const user = await world.signUp();
    const check = async (days = 0) =>
      (await user.api.checkAlerts({ body: { today: daysFromNow(days) } })).items;
    const [, today, last, beyond] = await addWishes(
      user,
      ...[-1, 0, 60, 61].map((days) => ({ retireDate: daysFromNow(days) })),
      {},
    );
    const wishesOf = (alerts) => alerts.map((alert) => alert.wishItemId).sort();

    const [first, ...others] = await Promise.all([check(), check(), check(), check()]);
    expect(wishesOf(first)).toEqual([today, last].sort());
    for (const alerts of others) expect(alerts).toEqual(first);

    await user.api.readAlerts({ body: { wishItemIds: [last] } });
    await user.api.pushWishlist({
      body: { changes: [{ id: today, updatedAt: stamp(), deleted: true }] },
    });
    expect((await user.api.alerts({ query: {} })).items).toEqual([
      { ...first.find((alert) => alert.wishItemId === last), read: true },
    ]);
    expect(wishesOf(await check(61))).toEqual([beyond]);
  });
});
