import { LIMITS, tallyOf } from "@studshelf/core";
import { describe, expect, test } from "vitest";
import { assignRole } from "../src";
import { each, plan, planColumn, planOf, read } from "./helpers";

const BRANDED = [
  "brand,set_number",
  "Lego,90001",
  "mould-king,90002",
  "Funwhole,90003",
  "Acme Blox,90004",
];

describe("brands", () => {
  test("an unknown brand skips its row, counted from the first row of data", async () => {
    const result = await plan(BRANDED);
    expect(each(result.owned, "brandId")).toEqual(["lego", "mould-king", "lumibricks"]);
    expect(result).toMatchObject({
      added: 3,
      skipped: 1,
      errors: [{ row: 4, message: "Unknown brand “Acme Blox”" }],
    });
  });

  test.each([
    ["cobi", ""],
    ["other", "Brand: Acme Blox"],
  ])("matched to %s, all its spellings are added", async (brandId, notes) => {
    const lines = [...BRANDED, "ACME-BLOX,90005"];
    const { unknownBrands } = await plan(lines);
    expect(unknownBrands).toMatchObject([{ name: "Acme Blox", rows: 2 }]);
    const { owned } = await plan(lines, {
      brandMatches: new Map([[unknownBrands[0].key, brandId]]),
    });
    expect(owned.slice(3)).toMatchObject([{ brandId, notes }, { brandId }]);
  });

  test("a file without a brand column waits for a brand", async () => {
    const lines = ["set_number,quantity", "90001-1,2"];
    expect((await plan(lines)).obstacle).toMatch(/no brand column/);
    expect(await plan(lines, { brandId: "cobi" })).toMatchObject({
      owned: [{ brandId: "cobi", setNumber: "90001-1" }],
      obstacle: undefined,
    });
  });
});

test("a number of 500 characters skips its row alone, with a short reason", async () => {
  const result = await plan([
    "brand,set_number",
    "LEGO,90001",
    `LEGO,${"9".repeat(500)}`,
    "LEGO,90003",
  ]);
  expect(result).toMatchObject({ added: 2, skipped: 1, errors: [{ row: 2 }] });
  expect(result.errors[0].message).toMatch(/^Set number “9{30}…”: Use at most 20 characters$/);
});

test("a title, an empty row and a heading do not shift the row numbers", async () => {
  const { errors } = await plan(["My sets", BRANDED[0], "", "Castles", ...BRANDED.slice(1)]);
  expect(each(errors, "row")).toEqual([4]);
});

test("ten rows are previewed, and every error is listed", async () => {
  const { preview, errors } = await planColumn("pieces", Array(25).fill("lots"));
  expect([preview.length, errors.length, errors.at(-1).row]).toEqual([10, 25, 25]);
});

test("a missing or unknown status is backlog until the user chooses another", async () => {
  const cells = ["", "dusty", "sealed", "wishlist"];
  const result = await planColumn("status", cells);
  expect(each(result.owned, "status")).toEqual(["backlog", "backlog", "backlog"]);
  expect(result).toMatchObject({
    wishlist: [{ setNumber: "90004" }],
    defaulted: { status: 2 },
    notices: ["1 row with an unknown status: taken as Backlog."],
  });
  expect(each((await planColumn("status", cells, { status: "built" })).owned, "status")).toEqual([
    "built",
    "built",
    "backlog",
  ]);
});

describe("columns", () => {
  const FILE = "brand,set_number,Theme,Retail,price,notes\nLEGO,90001,Town,60,40,Boxed";

  test("a role moves from one column to another", async () => {
    const sheet = await read(FILE);
    const result = planOf(sheet, { mapping: assignRole(sheet.suggestedMapping, 3, "price") });
    expect(result).toMatchObject({ owned: [{ price: "60.00" }], leftOutColumns: [2, 4] });
  });

  test("those left out can go to the notes, as far as there is room", async () => {
    const mapping = ["brandId", "setNumber", "extraNote", "extraNote", "price", "notes"];
    const full = "x".repeat(LIMITS.notesLength);
    const { owned, notices } = await plan([FILE, `LEGO,90002,Town,60,40,${full}`], { mapping });
    expect(each(owned, "notes")).toEqual(["Boxed\nTheme: Town\nRetail: 60", full]);
    expect(notices).toEqual([expect.stringContaining("1 row with too little room")]);
  });

  test("without one of set numbers, the user is asked for it", async () => {
    expect(await plan(["name,colour", "Mill,red"])).toMatchObject({
      added: 0,
      obstacle: expect.stringContaining("set numbers"),
    });
  });
});

describe("only the surplus is added", () => {
  const HEADER = "brand,set_number,quantity,status,added_at";
  const importOver = async (have, rows) =>
    plan([HEADER, ...rows], { collection: await plan([HEADER, ...have]) });

  test("LEGO's 10259 and 10259-1 are one set, and another brand's are two", async () => {
    const { owned } = await importOver(
      ["LEGO,10259", "COBI,10259"],
      ["LEGO,10259-1", "COBI,10259-1"],
    );
    expect(owned).toMatchObject([{ brandId: "cobi", setNumber: "10259-1" }]);
  });

  test("copies are counted across rows, whatever else differs", async () => {
    const result = await importOver(["CaDA,c61042w,2,built"], ["CaDA,C61042W,1", "CaDA,C61042W,3"]);
    expect(result).toMatchObject({ owned: [{ quantity: 2 }], added: 1, skipped: 1, errors: [] });
  });

  test("a wish does not match an owned set", async () => {
    expect(await importOver(["LEGO,90001"], ["LEGO,90001,,wishlist"])).toMatchObject({ added: 1 });
  });

  test("of two exported copies, the deleted one returns", async () => {
    const [sealed, built] = [
      "LEGO,90001,1,backlog,2024-01-01T09:00:00Z",
      "LEGO,90001,1,built,2025-01-01T09:00:00Z",
    ];
    expect(each((await importOver([built], [sealed, built])).owned, "status")).toEqual(["backlog"]);
  });
});

test("pieces and the price stay those of one copy, each in its own currency", async () => {
  const { owned } = await planColumn(
    "pieces;quantity;price;currency",
    ["500;2;30;EUR", "0;1;600;DKK"],
    { currency: "EUR" },
  );
  expect(owned).toMatchObject([
    { price: "30.00", currency: "EUR" },
    { price: "600.00", currency: "DKK" },
  ]);
  expect(tallyOf(owned).pieces).toBe(1_000);
});

test("an import that would overfill the account says by how much", async () => {
  const [set] = (await plan(["brand,set_number", "COBI,1000"])).owned;
  const collection = { owned: Array(LIMITS.entriesPerAccount - 1).fill(set), wishlist: [] };
  expect((await plan(BRANDED, { collection })).obstacle).toMatch(/20,000.*Take 2 rows out/);
});
