import { expect, test } from "vitest";
import { REBRICKABLE_LOGIN } from "../../../../dev/stand-ins/rebrickable";
import { addSets } from "../../../../dev/testing/entries";
import { describeContract, failsWith } from "../support";

describeContract("The community", (world) => {
  test("most-owned counts distinct owners of catalog sets, and hidden ones only from three", async () => {
    const [shown, ...hidden] = [await world.signUp(), await world.signUp(), await world.signUp()];
    await shown.api.updateAccount({ body: { isPublic: true, showCollection: true } });
    const [common, pair, secret] = ["C1", "C2", "C3"].map((setNumber) => ({
      brandId: "cada",
      setNumber,
      name: setNumber,
    }));
    for (const set of [common, pair, secret]) await world.addCatalogSet(set);
    await addSets(shown, common, common, { ...pair, quantity: 5 }, { name: "By hand" });
    await addSets(hidden[0], common, pair, secret);
    await addSets(hidden[1], common, secret);

    expect(await shown.api.communityStats()).toMatchObject({
      totalUsers: 3,
      setsTracked: 13,
      mostOwned: [
        { name: "C1", owners: 3 },
        { name: "C2", owners: 1 },
      ],
      topBrands: [
        { brandId: "cada", sets: 12 },
        { brandId: "cobi", sets: 1 },
      ],
    });
  });

  test("a profile shows as much as its owner allows, and its collection in pages", async () => {
    const [owner, { api }] = [
      await world.signUp({ displayName: "Zoë's 100% Bricks" }),
      await world.signUp(),
    ];
    const params = { id: owner.user.id };
    const find = async (q) =>
      (await api.searchProfiles({ query: { q } })).items.map(({ id }) => id);
    await addSets(owner, ...Array(51).fill({ status: "built" }));
    expect(await find("zoes")).toEqual([]);
    await failsWith(api.profile({ params }), "not_found");

    await owner.api.updateAccount({ body: { isPublic: true } });
    expect([await find("ZOES"), await find("0% b"), await find("%%"), await find("z_")]).toEqual([
      [params.id],
      [params.id],
      [],
      [],
    ]);
    expect(await api.profile({ params })).toMatchObject({
      counts: { sets: 51, pieces: 5100, built: 51, brands: 1 },
      collection: null,
    });
    await failsWith(api.profileSets({ params, query: { page: 1 } }), "not_found");

    await owner.api.updateAccount({ body: { showCollection: true } });
    const first = (await api.profile({ params })).collection;
    const second = await api.profileSets({ params, query: { page: first.nextPage } });
    expect(new Set([...first.items, ...second.items].map((set) => set.setNumber)).size).toBe(51);
    expect(second.nextPage).toBeNull();
  });

  test("Rebrickable's lists are relayed", async () => {
    const { api } = await world.signUp();
    const { items, userToken } = await api.rebrickableLists({ body: REBRICKABLE_LOGIN });
    const page = await api.rebrickableSets({
      body: { ...REBRICKABLE_LOGIN, userToken, listId: items[0].id, page: 1 },
    });
    expect(page.items[0]).toMatchObject({ brand: "LEGO" });
  });
});
