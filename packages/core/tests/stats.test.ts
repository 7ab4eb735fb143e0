import fc from "fast-check";
import { expect, test } from "vitest";
import { BLANK_OWNED, fromUnits, newAwards, STATUSES, statsOf, tallyOf, toUnits } from "../src";

const set = (fields) => ({
  ...BLANK_OWNED,
  brandId: "cobi",
  pieces: 0,
  status: "backlog",
  quantity: 1,
  currency: "EUR",
  catalog: null,
  ...fields,
});

test("pieces and spending count every copy, in the totals and for the brand", () => {
  const stats = statsOf(
    [
      set({ pieces: 500, quantity: 2, price: "30.00" }),
      set({ brandId: "lego", pieces: 1000, price: "49.99" }),
    ],
    "EUR",
  );
  expect(stats.tally).toMatchObject({ pieces: 2000, sets: 3 });
  expect(stats.spending).toEqual([{ amount: "109.99", currency: "EUR", sets: 3 }]);
  expect(stats.brands[0]).toMatchObject({
    pieces: 1000,
    spending: [{ amount: "60.00" }],
    pricePerPiece: { amount: "0.06" },
  });
});

test("other currencies stay apart, in spending and in value", () => {
  const stats = statsOf(
    [set({ price: "600.00", currency: "DKK" }), set({ price: "50.00" })],
    "EUR",
  );
  const apart = [
    { amount: "50.00", currency: "EUR", sets: 1 },
    { amount: "600.00", currency: "DKK", sets: 1 },
  ];
  expect([stats.spending, stats.value]).toEqual([apart, apart]);
});

test("an estimate replaces the price, in its own currency, which leads where the user's is zero", () => {
  const stats = statsOf(
    [set({ price: "50.00", quantity: 2, catalog: { estValue: "80.10", valueCurrency: "USD" } })],
    "EUR",
  );
  expect(stats.value).toEqual([{ amount: "160.20", currency: "USD", sets: 2 }]);
});

test("a gift has a price, and a blank has none", () => {
  const stats = statsOf([set({ price: "0.00", pieces: 10 }), set({ quantity: 3 })], "EUR");
  expect(stats.lacking).toEqual({ price: 3, value: 3, pieces: 3 });
  expect(stats.brands[0].pricePerPiece).toBeNull();
});

test("spending and builds fall into their own months", () => {
  const { months } = statsOf(
    [set({ price: "10.00", quantity: 2, purchaseDate: "2026-01-31", builtOn: "2026-02-01" })],
    "EUR",
  );
  expect(Object.fromEntries(months)).toEqual({
    "2026-01": { spent: "20.00", built: 0 },
    "2026-02": { spent: "0.00", built: 2 },
  });
});

test("the brand breakdown adds up to the totals", () => {
  const anySet = fc.record({
    brandId: fc.constantFrom("lego", "cobi", "cada"),
    status: fc.constantFrom(...STATUSES),
    pieces: fc.nat(1_000_000),
    quantity: fc.integer({ min: 1, max: 99 }),
    price: fc.option(fc.bigInt(0n, 10n ** 14n - 1n).map(fromUnits)),
    currency: fc.constantFrom("EUR", "USD", "JPY"),
  });
  fc.assert(
    fc.property(fc.array(anySet.map(set), { size: "medium" }), (sets) => {
      const { brands, tally, spending } = statsOf(sets, "EUR");
      for (const count of ["sets", "pieces"])
        expect(brands.reduce((sum, brand) => sum + brand[count], 0)).toBe(tally[count]);
      for (const { currency, amount } of spending) {
        const parts = brands
          .flatMap((brand) => brand.spending)
          .filter((part) => part.currency === currency);
        expect(parts.reduce((sum, part) => sum + toUnits(part.amount), 0n)).toBe(toUnits(amount));
      }
    }),
  );
});

test.each([
  ["first_set", [], [{}]],
  ["ten_sets", [{ quantity: 9 }], [{ quantity: 10 }]],
  ["fifty_sets", [{ quantity: 49 }], [{ quantity: 49 }, {}]],
  ["10k_pieces", [{ pieces: 9999 }], [{ pieces: 5000, quantity: 2 }]],
  ["builder", [{ status: "built", quantity: 9 }, {}], [{ status: "built", quantity: 10 }]],
  [
    "brand_explorer",
    [..."abcdd"].map((brandId) => ({ brandId })),
    [..."abcde"].map((brandId) => ({ brandId })),
  ],
  ["backlog_zero", [{ status: "built", quantity: 9 }], [{ status: "in_progress", quantity: 10 }]],
  ["backlog_zero", [{ status: "built", quantity: 10 }, {}], [{ status: "built", quantity: 11 }]],
])("%s is earned exactly at its goal", (code, short, enough) => {
  const earns = (sets) =>
    newAwards(tallyOf(sets.map(set)), [], "").some(({ badgeCode }) => badgeCode === code);
  expect([earns(short), earns(enough)]).toEqual([false, true]);
});
