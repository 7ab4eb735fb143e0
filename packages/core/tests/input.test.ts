import fc from "fast-check";
import { expect, test } from "vitest";
import {
  amountAsTyped,
  brandFinder,
  fromUnits,
  KNOWN_BRANDS,
  numberFromFile,
  setKey,
  setNumberSchema,
  typedAmountSchema,
} from "../src";

test.each([
  ["lego", "10259-1", "10259", true],
  ["lego", "383-1", "383-2", false],
  ["lego", "113-2-1", "113-2", false],
  ["lego", "011", "11", false],
  ["cada", "c61042w", "C61042W", true],
  ["cobi", "100-1", "100", false],
])("%s %s and %s are one set: %s", (brandId, one, other, same) => {
  expect(setKey({ brandId, setNumber: one }) === setKey({ brandId, setNumber: other })).toBe(same);
});

test.each([
  ["10305.0", "10305"],
  ["PE770439_1-1", "PE770439--1"],
  ["214.10-1", "214--10"],
  ["850508 -1", "850508"],
])("a file's %s is %s", (cell, setNumber) =>
  expect(numberFromFile("lego", cell).setNumber).toBe(setNumber),
);

test.each(["", "  ", "10 305", "NBPM_061", "1".repeat(21)])("%j is no set number", (typed) => {
  expect(setNumberSchema.safeParse(typed).success).toBe(false);
});

test.each([
  ["49,99", "49.99"],
  [" 30 ", "30.00"],
  ["0", "0.00"],
  ["", null],
  ["1.174,50", "1174.50"],
  ["1,174.5", "1174.50"],
  [",5", "0.50"],
])("a typed %j is %j", (typed, amount) => expect(typedAmountSchema.parse(typed)).toBe(amount));

test.each(["1,299", "1.299", "-5", "1e3", "12.34.56", "ten"])("a typed %j is refused", (typed) => {
  expect(typedAmountSchema.safeParse(typed).success).toBe(false);
});

test("an amount comes back from its form unchanged", () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.bigInt(0n, 99_999n), fc.bigInt(0n, 10n ** 14n - 1n)).map(fromUnits),
      (amount) => {
        expect(typedAmountSchema.parse(amountAsTyped(amount))).toBe(amount);
      },
    ),
    { examples: [["1.299"], ["0.001"]] },
  );
});

test("more than 100 alternative brands are each found by every name that they have", () => {
  const find = brandFinder(KNOWN_BRANDS);
  expect(KNOWN_BRANDS.length - 2).toBeGreaterThan(100);
  for (const brand of KNOWN_BRANDS) {
    for (const name of [brand.name, ...brand.aliases]) expect(find(name.toUpperCase())).toBe(brand);
  }
  expect(find("fun-whole").id).toBe("lumibricks");
  expect(KNOWN_BRANDS.slice(0, 3).map(({ id }) => id)).toEqual([
    "lumibricks",
    "mould-king",
    "lego",
  ]);
});
