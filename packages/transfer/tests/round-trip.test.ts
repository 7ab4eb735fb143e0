import {
  BLANK_OWNED,
  boxNumber,
  CURRENCY_NAMES,
  FIELD_NAMES,
  fromUnits,
  KNOWN_BRANDS,
  LIMITS,
  ownedFieldsSchema,
  PRIORITIES,
  STATUSES,
  wishFieldsSchema,
} from "@studshelf/core";
import fc from "fast-check";
import Papa from "papaparse";
import { afterEach, describe, expect, test, vi } from "vitest";
import { exportCsv, exportJson } from "../src";
import { each, NOW, plan, planOf, read } from "./helpers";

const AWKWARD = [
  ..."=+-@'\",;|\t\r\n #{<\uFEFF\u00A0",
  "\r\n",
  "e\u0301",
  "🧱",
  "n/a",
  "Total",
  "{?}",
];

const text = (most) =>
  fc
    .string({
      unit: fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: "grapheme", maxLength: 2 })),
    })
    .filter((value) => value.length <= most);

const between = (min, max) =>
  fc
    .date({ min: new Date(min), max: new Date(max), noInvalidDate: true })
    .map((date) => date.toISOString());

const day = fc.option(between("1900-01-01", "2199-12-31").map((instant) => instant.slice(0, 10)));
const units = fc.oneof(
  fc.bigInt(0n, 10n ** 14n - 1n),
  fc.bigInt(0n, 999_999n).map((thousandths) => thousandths * 10n),
);
const amount = fc.option(units.map(fromUnits));

const shared = {
  brandId: fc.oneof(fc.constant("lego"), fc.constantFrom(...each(KNOWN_BRANDS, "id"))),
  setNumber: fc.oneof(
    fc.stringMatching(/^[A-Za-z0-9-]{1,20}$/),
    fc.constantFrom("10305", "011", "383-2", "1E5", "-", "NA", "Total"),
  ),
  name: text(LIMITS.nameLength),
  currency: fc.constantFrom(...Object.keys(CURRENCY_NAMES)),
  notes: text(LIMITS.notesLength),
  addedAt: between("1971-01-01", "2100-01-01"),
};

const FIELDS = {
  owned: {
    ...shared,
    pieces: fc.nat(LIMITS.pieces),
    status: fc.constantFrom(...STATUSES),
    quantity: fc.integer({ min: 1, max: LIMITS.quantity }),
    price: amount,
    purchaseDate: day,
    location: text(LIMITS.locationLength),
    tags: fc.array(
      text(LIMITS.tagLength).filter((tag) => tag.trim() && !tag.includes(",")),
      { maxLength: 4 },
    ),
    startedOn: day,
    builtOn: day,
    photoPath: fc.option(fc.stringMatching(/^[0-9a-f]{32}$/).map((name) => `/media/${name}.jpg`)),
  },
  wishlist: {
    ...shared,
    targetPrice: amount,
    priority: fc.constantFrom(...PRIORITIES),
    retireDate: day,
  },
};

const listOf = (fields, schema) =>
  fc.array(
    fc
      .record(fields)
      .map((entry) =>
        schema.parse({ ...entry, setNumber: boxNumber(entry.brandId, entry.setNumber) }),
      ),
  );

const collections = fc
  .record({
    owned: listOf(FIELDS.owned, ownedFieldsSchema),
    wishlist: listOf(FIELDS.wishlist, wishFieldsSchema),
  })
  .filter(({ owned, wishlist }) => owned.length + wishlist.length > 0);

const forAnyCollection = (check) =>
  fc.assert(fc.asyncProperty(collections, check), { seed: 5, numRuns: 150 });

const castle = {
  ...BLANK_OWNED,
  brandId: "lego",
  setNumber: "90001",
  name: "Castle",
  pieces: 500,
  status: "built",
  quantity: 2,
  currency: "EUR",
  addedAt: NOW,
};

const csvOf = (...owned) => exportCsv({ owned, wishlist: [] }, KNOWN_BRANDS);

afterEach(() => vi.unstubAllEnvs());

test("the generated collections set every field that a user can", () => {
  expect(Object.keys(FIELDS.owned).sort()).toEqual([...FIELD_NAMES.owned].sort());
  expect(Object.keys(FIELDS.wishlist).sort()).toEqual([...FIELD_NAMES.wishlist].sort());
});

describe.each([
  ["CSV", (collection) => exportCsv(collection, KNOWN_BRANDS)],
  ["JSON", (collection) => exportJson(collection, NOW)],
])("%s", (_, write) => {
  test("any collection comes back equal, with no question", () =>
    forAnyCollection(async (collection) => {
      const { owned, wishlist, errors, obstacle } = await plan(write(collection));
      expect({ owned, wishlist, errors, obstacle }).toEqual({ ...collection, errors: [] });
    }));

  test("one's own export, imported without deleting, adds nothing", () =>
    forAnyCollection(async (collection) => {
      const skipped = collection.owned.length + collection.wishlist.length;
      expect(await plan(write(collection), { collection })).toMatchObject({
        added: 0,
        skipped,
        errors: [],
      });
    }));

  test("ids and catalog facts stay out of the file", () => {
    const entry = { ...castle, id: "an-id", catalog: { theme: "a-theme" } };
    expect(write({ owned: [entry], wishlist: [] })).not.toMatch(/an-id|a-theme/);
  });
});

test("no exported cell is one that a spreadsheet would run", () =>
  forAnyCollection(async (collection) => {
    const cells = Papa.parse(exportCsv(collection, KNOWN_BRANDS), { delimiter: "," }).data.flat();
    expect(cells.filter((cell) => /^\s*[=+\-@]|^[\t\r]/.test(cell))).toEqual([]);
  }));

test("a CSV export starts with a byte-order mark and the nine import columns", () => {
  const [header, row] = csvOf({ ...castle, price: "30.00" }).split("\r\n");
  expect(header).toMatch(
    /^\uFEFFbrand,set_number,name,pieces,status,quantity,price,currency,purchase_date,list,/,
  );
  expect(row).toMatch(/^LEGO,90001,Castle,500,built,2,30.00,EUR,,owned,/);
});

test("a note of two lines, with a comma and a quote, comes back the same", async () => {
  const notes = 'Bag 9, the "roof",\nis short of two slopes';
  expect(each((await plan(csvOf({ ...castle, notes }))).owned, "notes")).toEqual([notes]);
});

test("a purchase date stays the same day from Los Angeles to Berlin", async () => {
  let set = { ...castle, purchaseDate: "2022-02-14" };
  for (const zone of ["America/Los_Angeles", "Europe/Berlin", "Pacific/Auckland"]) {
    vi.stubEnv("TZ", zone);
    [set] = (await plan(csvOf(set))).owned;
    expect(set.purchaseDate).toBe("2022-02-14");
  }
});

test("a JSON export imports whole, past the row limit and with a brand that is not listed", async () => {
  const owned = [...Array(5_200).fill(castle), { ...castle, brandId: "tiny-maker" }];
  const result = planOf(await read(exportJson({ owned, wishlist: [] }, NOW), "studshelf.json"));
  expect(result).toMatchObject({ added: 5_201, skipped: 0 });
  expect(result.owned.at(-1)).toMatchObject({ brandId: "other", notes: "Brand: tiny-maker" });
});
