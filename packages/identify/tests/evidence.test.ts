import { KNOWN_BRANDS } from "@studshelf/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { sortReading } from "../src/evidence/box-text";
import { KnownSets } from "../src/evidence/known-sets";
import { editsToFind } from "../src/evidence/spelling";
import { rankSuspects, verdictOn } from "../src/evidence/verdict";
import { confidentOf, madeUpSet } from "./catalog";

const SEEDED = { seed: 7 };

const catalog = new KnownSets();
for (const set of [
  madeUpSet("lego", "91001", "Lighthouse Ferry", { pieces: 1476 }),
  madeUpSet("lego", "91002", "Night Market", { pieces: 320 }),
  madeUpSet("lego", "1476", "Snow Plough"),
  madeUpSet("lego", "2019", "Duck Pond"),
  madeUpSet("lego", "90000", "Sand Pit"),
  madeUpSet("lego", "612", "Tipper"),
  madeUpSet("mould-king", "95500", "Harbour Crane", { pieces: 1840 }),
  madeUpSet("reobrix", "95500", "Desert Buggy", { pieces: 733 }),
  madeUpSet("lumibricks", "95500", "Tea House", { pieces: 2100 }),
  madeUpSet("cada", "C97012W", "Hill Tram"),
  madeUpSet("cobi", "9583", "River Tug"),
  madeUpSet("sluban", "M38-B9256", "Field Kitchen"),
  madeUpSet("nanoblock", "NBH--912", "Clock Tower"),
]) {
  catalog.put(set);
}

/** Judges a box with these lines, one below the other, each a little smaller than the last. */
function judge(texts, certainty = 0.98) {
  const lines = texts.map((text, at) => {
    return { text, certainty, x: 99, y: 36 * at, length: 200, height: 40 - 3 * at, angle: 0 };
  });
  const box = sortReading({ lines, barcodes: [] }, KNOWN_BRANDS);
  return verdictOn(rankSuspects(catalog, box, new Map()));
}

test.each([
  [["LEGO", "91001"], "lego/91001"],
  [["LEGO", "90000"], "lego/90000"],
  [["LEGD", "91001"], "lego/91001"],
  [["LEGO", "18+910011476pcs/pzs"], "lego/91001"],
  [["LEGO", "1476", "pcs/pzs", "91001"], "lego/91001"],
  [["LEGO", "91002", "Also available", "91001"], "lego/91002"],
  [["LEGO", "Lighthouse Ferry", "1476 pcs"], "lego/91001"],
  [["Double Eagle", "No.C97012"], "cada/C97012W"],
  [["COBI", "9583"], "cobi/9583"],
  [["COBI", "9583", "8+", "Made in the EU", "Elm Road", "39300"], "cobi/9583"],
  [["COBI-9583"], "cobi/9583"],
  [["M38-89256"], "sluban/M38-B9256"],
  [["nanoblock", "NBH_912"], "nanoblock/NBH--912"],
  [["MOULDKING", "NO.95500"], "mould-king/95500"],
  [["Funwhole", "95500"], "lumibricks/95500"],
  [["95500", "Desert Buggy"], "reobrix/95500"],
  [["95500", "1,840 pieces", "Compatible with LEGO"], "mould-king/95500"],
])("%j is %s", (texts, id) => {
  expect(confidentOf(judge(texts))).toEqual([id]);
});

test.each([
  ["a piece count", ["LEGO", "1476 pcs"]],
  ["a piece count above its label", ["LEGO", "1476", "pcs/pzs"]],
  ["an age", ["LEGO", "6-12"]],
  ["a round number alone", ["90000"]],
  ["a year", ["LEGO", "8+", "2019"]],
  ["another brand's number", ["COBI", "8+", "91001"]],
  ["a number advertised on an unknown set's box", ["LEGO", "91999", "91001"]],
  ["a name on a box with another number", ["LEGO", "91999", "Night Market"]],
  ["the next number of a series", ["Sluban", "M38-B9257"]],
  ["a number in an address", ["12 Elm Road, 91001 Springfield"]],
])("%s is no confident match", (_, texts) => {
  expect(confidentOf(judge(texts))).toEqual([]);
});

test.each([[["95500"]], [["8+", "95500"]]])(
  "%j gives each brand with that number, alike",
  (texts) => {
    const found = judge(texts);
    expect(confidentOf(found).sort()).toEqual([
      "lumibricks/95500",
      "mould-king/95500",
      "reobrix/95500",
    ]);
    expect(found[0].confidence).toBe(found[2].confidence);
    expect(found[0].confidence).toBeLessThanOrEqual(0.5);
  },
);

test("a blurred long number that is one off still names its set", () => {
  expect(judge(["Sluban", "M38-B926"], 0.7)[0].catalogSetId).toBe("sluban/M38-B9256");
});

test("any text gives at most three candidates, in order, each between 0 and 1", () => {
  const line = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.constantFrom("LEGO", "95500", "91001", "91002", "9583", "1476 pcs", "Tea House"),
  );
  const property = fc.property(fc.array(line, { maxLength: 10 }), (texts) => {
    const scores = judge(texts).map(({ confidence }) => confidence);
    expect(scores.length).toBeLessThanOrEqual(3);
    expect(scores).toEqual(scores.filter((score) => score > 0 && score <= 1).sort((a, b) => b - a));
  });
  fc.assert(property, SEEDED);
});

test("a word needs no edit only where the text holds it, and one for a dropped letter", () => {
  const letters = fc.stringMatching(/^[ab1]{1,6}$/);
  const property = fc.property(letters, letters, fc.nat(5), (word, text, at) => {
    expect(editsToFind(word, text) === 0).toBe(text.includes(word));
    const dropped = word.slice(0, at) + word.slice(at + 1);
    expect(editsToFind(word, text + dropped + text)).toBeLessThanOrEqual(1);
  });
  fc.assert(property, SEEDED);
});
