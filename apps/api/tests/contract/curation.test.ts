import { beforeAll, expect, test } from "vitest";
import type { TestUser } from "../../../../dev/testing/collector";
import { addSets } from "../../../../dev/testing/entries";
import { describeContract, failsWith, request, upload } from "../support";

describeContract("Submissions", (world) => {
  let curator: TestUser;
  beforeAll(async () => {
    curator = await world.signUpCurator();
  });
  const facts = (setNumber, more) => ({ brandId: "cada", setNumber, name: "Sent In", ...more });
  const submitNew = ({ api }, payload, more) =>
    api.submit({ body: { kind: "new", payload, ...more } });
  const correct = ({ api }, { id }, payload) =>
    api.submit({ body: { kind: "correction", catalogSetId: id, payload } });
  const approve = ({ id }, body = {}) => curator.api.approve({ params: { id }, body });
  const lookUp = (number) => curator.api.lookUpSet({ query: { brand: "cada", number } });
  const statusOf = async ({ token }, path) => (await request(world, "get", path, { token })).status;

  test("an approved set is there for everyone, mended, with its photo", async () => {
    const [user, other] = [await world.signUp(), await world.signUp()];
    const photoPath = await upload(user, "submission");
    await failsWith(submitNew(other, facts("S1"), { photoPath }), "invalid");
    const submission = await submitNew(user, facts("S1", { pieces: 10 }), { photoPath });
    expect([await statusOf(curator, photoPath), await statusOf(other, photoPath)]).toEqual([
      200, 404,
    ]);
    expect((await curator.api.pendingSubmissions()).items).toContainEqual(submission);

    await approve(submission, { payload: { name: "Quayside Warehouse" } });
    const [found] = (await other.api.searchCatalog({ query: { q: "quayside" } })).items;
    expect(found).toMatchObject({ setNumber: "S1", pieces: 10, source: "community" });
    expect([await statusOf(other, found.imagePath), await statusOf(curator, photoPath)]).toEqual([
      200, 404,
    ]);
    expect((await user.api.submissions()).items).toMatchObject([
      { status: "approved", catalogSetId: found.id },
    ]);
    expect((await other.api.submissions()).items).toEqual([]);

    await curator.api.withdraw({ params: found, body: { what: "photo" } });
    expect([(await lookUp("S1")).imagePath, await statusOf(other, found.imagePath)]).toEqual([
      null,
      404,
    ]);
  });

  test("two curators and two contributors make one set", async () => {
    const first = await submitNew(await world.signUp(), facts("S2", { pieces: 10 }));
    const second = await submitNew(await world.signUp(), facts("s2", { pieces: null, year: 2020 }));
    const outcomes = await Promise.allSettled([approve(first), approve(first), approve(second)]);
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(["conflict"]);
    expect(new Set(outcomes.flatMap(({ value }) => value?.catalogSetId ?? [])).size).toBe(1);
    expect(await lookUp("S2")).toMatchObject({ pieces: 10, year: 2020 });
  });

  test("a correction changes only its own fields", async () => {
    const user = await world.signUp();
    const set = await world.addCatalogSet(facts("S3", { pieces: 10, year: 2020, theme: "Old" }));
    const [pieces, year] = [
      await correct(user, set, { ...set, pieces: 11 }),
      await correct(user, set, { year: 2021, theme: null }),
    ];
    await approve(year);
    await approve(pieces);
    expect(await lookUp("S3")).toEqual({
      ...set,
      pieces: 11,
      year: 2021,
      theme: null,
      source: "community",
    });
    await failsWith(correct(user, set, { estValue: "10" }), "invalid");
  });

  test("a corrected number moves the set and its owners' entries, unless another has it", async () => {
    const user = await world.signUp();
    const set = await world.addCatalogSet(facts("S4"));
    await world.addCatalogSet(facts("S5"));
    await addSets(user, facts("S4", { name: "" }), facts("S4", { name: "Really S4" }));
    const correction = await correct(user, set, { setNumber: "S5" });
    await failsWith(approve(correction), "conflict");
    await approve(correction, { payload: { setNumber: "S6" } });
    expect((await lookUp("S6")).id).toBe(set.id);
    await failsWith(lookUp("S4"), "not_found");
    const { items } = await user.api.pullOwned({ query: {} });
    expect(items.map((entry) => [entry.setNumber, entry.catalogSetId]).sort()).toEqual([
      ["S4", null],
      ["S6", set.id],
    ]);

    await approve(await correct(user, set, { setNumber: "S4" }));
    expect((await lookUp("S4")).id).toBe(set.id);
  });

  test("a new estimate does not keep the old one's date", async () => {
    const set = await world.addCatalogSet(
      facts("S9", { estValue: "1.00", valueCurrency: "EUR", valueDate: "2020-01-01" }),
    );
    await approve(await correct(curator, set, { estValue: "2" }));
    expect(await lookUp("S9")).toMatchObject({
      estValue: "2.00",
      valueCurrency: "EUR",
      valueDate: null,
    });
  });

  test("withdrawing a set harms no collection", async () => {
    const user = await world.signUp();
    const set = await world.addCatalogSet(facts("S7", { pieces: 70 }));
    await addSets(user, facts("S7", { name: "", pieces: 0 }));
    const { cursor } = await user.api.pullOwned({ query: {} });
    await curator.api.withdraw({ params: set, body: { what: "set" } });
    await failsWith(lookUp("S7"), "not_found");
    expect((await user.api.pullOwned({ query: { since: cursor } })).items).toMatchObject([
      { name: "Sent In", pieces: 70, catalog: null },
    ]);
  });

  test("a rejection carries its reason, and is final", async () => {
    const user = await world.signUp();
    const { id } = await submitNew(user, facts("S8"));
    await failsWith(curator.api.reject({ params: { id }, body: { reason: " " } }), "invalid");
    await curator.api.reject({ params: { id }, body: { reason: "No such set" } });
    await failsWith(approve({ id }), "conflict");
    expect((await user.api.submissions()).items).toMatchObject([
      { status: "rejected", reason: "No such set" },
    ]);
  });

  test("the cap of 20 holds under concurrent requests, and a repeat adds nothing", async () => {
    const user = await world.signUp();
    const outcomes = await Promise.allSettled(
      Array.from({ length: 26 }, (_, at) => submitNew(user, facts(`CAP${at}`))),
    );
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
      Array(6).fill("limit_reached"),
    );
    const [newest] = (await user.api.submissions()).items;
    expect(await submitNew(user, newest.payload, { id: newest.id })).toEqual(newest);
    expect((await user.api.submissions()).items).toHaveLength(20);
  });
});
