import { type Api, KNOWN_BRANDS } from "@studshelf/core";
import {
  planImport,
  readRebrickable,
  suggestChoices,
  suggestDestination,
} from "@studshelf/transfer";
import { afterAll, afterEach, beforeAll, describe, expect, test } from "vitest";
import {
  REBRICKABLE_LOGIN,
  type RebrickableStandIn,
  startRebrickable,
} from "../../../dev/stand-ins/rebrickable";
import { startWorld, type World } from "../../../dev/testing/world";
import { createRebrickable } from "../src/gateways/rebrickable";

const { apiKey, username, password, userToken } = REBRICKABLE_LOGIN;
const ACCESS = { apiKey, userToken };

const LISTS = [
  {
    name: "Built",
    sets: Array.from({ length: 1_001 }, (_, at) => [`${900_000 + at}-1`, `Tower ${at}`, 100]),
  },
  { name: "My wishlist", sets: [["700.C.2-1", "Windows", 0, 3]] },
  { name: "Nothing yet", sets: [] },
];

const routed = (lists) => lists.map((list) => ({ ...list, destination: suggestDestination(list) }));

describe("through the API", () => {
  let world: World;
  let api: Api;

  beforeAll(async () => {
    world = await startWorld();
    world.rebrickable.lists = LISTS;
    ({ api } = await world.signUp());
  });
  afterAll(() => world.close());

  test("a password gives the lists, and a list of 1,001 sets arrives whole", async () => {
    const found = await api.rebrickableLists({ body: { apiKey, username, password } });
    expect(found.userToken).toBe(userToken);
    expect(routed(found.items)).toEqual([
      { id: 1, name: "Built", sets: 1_001, destination: "built" },
      { id: 2, name: "My wishlist", sets: 1, destination: "wishlist" },
      { id: 3, name: "Nothing yet", sets: 0, destination: "skip" },
    ]);

    const progress = [];
    const sheet = await readRebrickable(
      routed(found.items),
      (listId, page) => api.rebrickableSets({ body: { ...ACCESS, listId, page } }),
      (setsRead) => progress.push(setsRead),
    );
    const target = {
      collection: { owned: [], wishlist: [] },
      brands: KNOWN_BRANDS,
      now: new Date().toISOString(),
    };
    const { owned, wishlist, skipped } = planImport(sheet, suggestChoices(sheet, "EUR"), target);
    expect([progress, owned.length, skipped]).toEqual([[1_000, 1_001, 1_002], 1_001, 0]);
    expect(owned.at(-1)).toMatchObject({
      brandId: "lego",
      setNumber: "901000",
      name: "Tower 1000",
      pieces: 100,
      status: "built",
    });
    expect(wishlist).toMatchObject([{ setNumber: "700--C--2", name: "Windows" }]);
  });

  test("all users share one call a second", async () => {
    const users = [{ api }, await world.signUp(), await world.signUp()];
    const start = Date.now();
    await Promise.all(users.map((user) => user.api.rebrickableLists({ body: ACCESS })));
    expect(world.rebrickable.requestTimes.at(-1) - start).toBeGreaterThanOrEqual(2_000);
  });

  test.each([
    [{ apiKey: "wrong-key", userToken }, /API key/],
    [{ apiKey, userToken: "wrong-token" }, /user token/],
    [{ apiKey, username, password: "wrong-password" }, /username and password/],
  ])(
    "the refusal of %j names what was wrong, and does not sign the user out",
    async (body, cause) => {
      await expect(api.rebrickableLists({ body })).rejects.toMatchObject({
        code: "source_refused",
        message: expect.stringMatching(cause),
      });
    },
  );

  test("neither a guest nor a token that is a path reaches Rebrickable", async () => {
    const calls = world.rebrickable.requestTimes.length;
    await expect(world.guest.rebrickableLists({ body: ACCESS })).rejects.toMatchObject({
      code: "signed_out",
    });
    await expect(
      api.rebrickableLists({ body: { apiKey, userToken: "../lego" } }),
    ).rejects.toMatchObject({ code: "invalid" });
    expect(world.rebrickable.requestTimes).toHaveLength(calls);
  });

  test("no part of a login is logged, also when the call fails", async () => {
    world.rebrickable.fail("down", { after: 1 });
    await expect(
      api.rebrickableLists({ body: { apiKey, username, password } }),
    ).rejects.toMatchObject({ code: "source_failed" });
    const log = world.logLines.join("");
    expect(log).toMatch(/rebrickableLists.*502/);
    for (const secret of Object.values(REBRICKABLE_LOGIN)) expect(log).not.toContain(secret);
  });
});

describe("when Rebrickable fails after the first page", () => {
  const pauses = [];
  const pace = { turn: async () => {}, pause: async (seconds) => void pauses.push(seconds) };
  const built = { id: 1, name: "Built", sets: 1_001, destination: "built" };
  let source: RebrickableStandIn;

  function readBuilt(baseUrl = source.url, afterPage = () => {}) {
    const gateway = createRebrickable({ baseUrl, pace });
    return readRebrickable([built], (listId, page) =>
      gateway.sets({ ...ACCESS, listId, page }).finally(afterPage),
    );
  }

  beforeAll(async () => {
    source = await startRebrickable({ lists: LISTS });
  });
  afterEach(() => {
    source.recover();
    source.lists = LISTS;
    pauses.length = 0;
  });
  afterAll(() => source.close());

  test.each([
    ["throttled", /limiting requests/, [1, 1, 1]],
    ["banned", /limiting requests/, [600]],
    ["web-page", /something other than your sets/, []],
    ["challenge", /something other than your sets/, []],
    ["odd-json", /something other than your sets/, []],
    ["down", /could not be reached/, []],
  ])("%s gives its cause and no rows", async (fault, cause, paused) => {
    source.fail(fault, { after: 1 });
    await expect(readBuilt()).rejects.toMatchObject({
      code: "source_failed",
      message: expect.stringMatching(cause),
    });
    expect(pauses).toEqual(paused);
  });

  test("a 429 that lifts costs only a pause", async () => {
    source.fail("throttled", { after: 1, times: 1 });
    expect((await readBuilt()).rows).toHaveLength(1_001);
    expect(pauses).toEqual([1]);
  });

  test("a list that changes between its pages is not imported", async () => {
    const grow = () => {
      source.lists = [{ name: "Built", sets: [["1-1", "Newcomer", 5], ...LISTS[0].sets] }];
    };
    await expect(readBuilt(source.url, grow)).rejects.toThrow(/only a part of “Built”/);
  });

  test("an unreachable source gives an error that holds no token", async () => {
    const gone = await startRebrickable();
    await gone.close();
    const error = await readBuilt(gone.url).catch((failure) => failure);
    expect([error.message, error.cause]).toEqual([
      expect.stringMatching(/could not be reached/),
      undefined,
    ]);
    expect(error.stack).not.toContain(userToken);
  });
});
