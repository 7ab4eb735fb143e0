import fc from "fast-check";
import { expect, test } from "vitest";
import { landingAngle, spin, WHEEL_SLICES } from "../src";

const backlog = (count) => Array.from({ length: count }, (_, at) => ({ id: String(at) }));

test("one set is too few to spin", () => {
  expect(spin(backlog(1), undefined, Math.random)).toBeUndefined();
});

test("every set but the last pick is equally likely, however few the wheel shows", () => {
  const picks = Array.from(
    { length: 980 },
    (_, at) => spin(backlog(50), "7", () => (at + 0.5) / 980).pick.id,
  );
  const counts = backlog(50).map(({ id }) => picks.filter((pick) => pick === id).length);
  expect(counts).toEqual(backlog(50).map(({ id }) => (id === "7" ? 0 : 20)));
});

test("the wheel turns on, and stops with the pick under the pointer", () => {
  const randoms = fc.infiniteStream(fc.nat(999).map((value) => value / 1000));
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 60 }), fc.nat(20_000), randoms, (count, from, random) => {
      const { pick, slices } = spin(backlog(count), "0", () => random.next().value);
      const angle = landingAngle(from, slices.indexOf(pick), slices.length);
      const underPointer =
        Math.round((360 - (angle % 360)) / (360 / slices.length)) % slices.length;
      expect(slices[underPointer]).toBe(pick);
      expect(new Set(slices).size).toBe(Math.min(count, WHEEL_SLICES));
      expect(angle - from).toBeGreaterThan(3 * 360);
    }),
  );
});
