import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  changedFields,
  changesOf,
  enteredFields,
  joinCatalog,
  liveFields,
  mergeChange,
  UNKNOWN_FACTS,
} from "../src";

const at = (second) => new Date(Date.UTC(2026, 0, 1, 0, 0, second)).toISOString();
const whole = {
  brandId: "cobi",
  setNumber: "1",
  name: "Tower",
  pieces: 5,
  status: "backlog",
  quantity: 1,
  currency: "EUR",
  addedAt: at(0),
};
const creation = { id: "a", updatedAt: at(0), fields: whole };
const edit = (second, fields) => ({ id: "a", updatedAt: at(second), fields });
const deletion = (second) => ({ id: "a", updatedAt: at(second), deleted: true });
const merged = (changes, from = {}) =>
  changes.reduce((state, change) => mergeChange("owned", state, change, "USD"), from);
const after = (...changes) => liveFields(merged([creation, ...changes]));

const second = fc.integer({ min: 1, max: 6 });
const anyChange = fc.oneof(
  second.map(deletion),
  ...[
    { notes: fc.string() },
    { quantity: fc.integer({ min: 1, max: 99 }), tags: fc.array(fc.string()) },
    { price: fc.constantFrom(null, "1.00", "9.00"), currency: fc.constantFrom("EUR", "USD") },
  ].map((fields) => fc.tuple(second, fc.record(fields)).map((parts) => edit(...parts))),
);

describe("merging", () => {
  test("edits of different fields both stand, and on one field the latest wins", () => {
    expect(after(edit(5, { notes: "new" }), edit(2, { notes: "old", quantity: 3 }))).toMatchObject({
      notes: "new",
      quantity: 3,
    });
  });

  test("a price travels with its currency, also on a tie", () => {
    const result = after(
      edit(1, { price: "9.00", currency: "DKK" }),
      edit(1, { price: "10.00", currency: "USD" }),
    );
    expect(result).toMatchObject({ price: "9.00", currency: "DKK" });
    expect(
      changedFields("owned", { ...whole, price: "1.00" }, { ...whole, price: "2.00" }),
    ).toEqual({ price: "2.00", currency: "EUR" });
  });

  test("an older edit leaves a row deleted, and a newer one brings it back whole", () => {
    expect(after(deletion(3), edit(2, { notes: "early" }))).toBeUndefined();
    expect(after(deletion(3), edit(2, { notes: "early" }), edit(4, { quantity: 2 }))).toMatchObject(
      { name: "Tower", notes: "early", quantity: 2 },
    );
  });

  test("a new row that lacks fields is refused, with their names", () => {
    expect(() => merged([edit(1, { brandId: "cobi", setNumber: "1", name: "" })])).toThrow(
      "needs pieces, status, quantity",
    );
  });

  test("neither order nor repetition changes the outcome", () => {
    const histories = fc
      .array(anyChange)
      .chain((changes) =>
        fc.tuple(
          fc.constant(changes),
          fc.shuffledSubarray([...changes, ...changes], { minLength: changes.length * 2 }),
        ),
      );
    fc.assert(
      fc.property(histories, ([changes, shuffled]) => {
        expect(merged([creation, ...shuffled])).toEqual(merged([creation, ...changes]));
      }),
    );
  });

  test("two devices' copies rebuild what all their edits made", () => {
    fc.assert(
      fc.property(fc.array(anyChange), fc.array(anyChange), (mine, yours) => {
        const copies = [mine, yours].flatMap((changes) =>
          changesOf("owned", "a", merged([creation, ...changes])),
        );
        expect(merged(copies)).toEqual(merged([creation, ...mine, ...yours]));
      }),
    );
  });
});

test("the catalog fills only what the user left unknown, and that can be told apart again", () => {
  const catalog = { ...UNKNOWN_FACTS, id: "1", imagePath: null, name: "Keep", pieces: 900 };
  expect(joinCatalog(whole, catalog)).toMatchObject({ name: "Tower", pieces: 5 });
  const unknown = { ...whole, name: "", pieces: 0 };
  expect(joinCatalog(unknown, catalog)).toMatchObject({ name: "Keep", pieces: 900 });
  expect(enteredFields("owned", joinCatalog(unknown, catalog))).toEqual(unknown);
});
