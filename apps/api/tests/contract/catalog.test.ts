import type { Api } from "@studshelf/core";
import { beforeAll, expect, test } from "vitest";
import { describeContract, failsWith } from "../support";

describeContract("The catalog", (world) => {
  let api: Api;
  const search = async (q, brand) => (await api.searchCatalog({ query: { q, brand } })).items;

  beforeAll(async () => {
    ({ api } = await world.signUp());
    await world.addCatalogSet({
      brandId: "cada",
      setNumber: "C99042W",
      name: "Zoë's Château Observatory",
      theme: "Stargazing",
    });
    await world.addCatalogSet({
      brandId: "cada",
      setNumber: "T-2",
      name: "Observatory Dome with Q-Wing 99042",
    });
    await world.addCatalogSet({ brandId: "cobi", setNumber: "99042", name: "Coastal Observatory" });
    await world.addCatalogSet({
      brandId: "cobi",
      setNumber: "990421",
      name: "Observatory",
      pieces: 9000,
    });
    await world.addCatalogSet({ brandId: "cobi", setNumber: "T-3", name: "Quarry Set", pieces: 9 });
    await world.addCatalogSet({
      brandId: "cobi",
      setNumber: "T-4",
      name: "Great Stone Quarry",
      pieces: 4000,
    });
  });

  test.each(["mould-king", "Funwhole"])("%s has its castles", async (brand) => {
    const found = await search("castle", brand);
    expect(found.length).toBeGreaterThan(3);
    expect(found[0].name).toMatch(/castle/i);
    expect(new Set(found.map((set) => set.brandId)).size).toBe(1);
  });

  test.each([
    ["obs chât", "C99042W"],
    ["CHATEAU zoes", "C99042W"],
    ["Zoë’s", "C99042W"],
    ["stargaz", "C99042W"],
    ["chaetau observatory", "C99042W"],
    ["c99042", "C99042W"],
    ["coastal obsrev", "99042"],
    ["99042", "99042"],
    ["observatory", "990421"],
    ["observatry", "990421"],
    ["qwing", "T-2"],
    ["quarry", "T-4"],
    ["greatstone", "T-4"],
    ["the great stones", "T-4"],
    ["set 990421", "990421"],
    ["cb990421", "990421"],
    ["cada dome", "T-2"],
    ["lego 10305-1", "10305"],
  ])("%j finds %s first", async (q, setNumber) => {
    expect((await search(q))[0]?.setNumber).toBe(setNumber);
  });

  test.each(["%%", "a:* & !(", "'); drop table catalog_sets; --", "\\\\", "qqqqqqqq"])(
    "%j is only text",
    async (q) => {
      expect(await search(q, "other")).toEqual([]);
    },
  );

  test("a name that unfolds to a very long word can be stored and found", async () => {
    const { id } = await world.addCatalogSet({
      brandId: "cada",
      setNumber: "T-5",
      name: "ﷺ".repeat(200),
    });
    expect(await search("ﷺ".repeat(100))).toMatchObject([{ id }]);
  });

  test("a search needs two characters", () => failsWith(search(" a "), "invalid"));

  test("a lookup ignores case and LEGO's -1, and a miss has near numbers", async () => {
    const lookUp = (brand, number) => api.lookUpSet({ query: { brand, number } });
    expect(await lookUp("lego", "10305-1")).toMatchObject({
      setNumber: "10305",
      msrp: "399.99",
      source: "curated",
    });
    expect(await lookUp("CaDA", " c99042w ")).toMatchObject({ setNumber: "C99042W" });
    await failsWith(lookUp("cada", "99042"), "not_found");
    const near = await api.nearNumbers({ query: { brand: "cada", number: "99042" } });
    expect(near.items.map((set) => set.setNumber)).toEqual(["C99042W", "99042"]);
  });
});
