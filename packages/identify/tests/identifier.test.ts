import { afterAll, expect, test } from "vitest";
import { createIdentifier } from "../src";
import { boxOf, catalogOf, madeUpSet } from "./catalog";

const crane = madeUpSet("mould-king", "93107", "Harbour Crane", { pieces: 1840 });
const identifier = createIdentifier(catalogOf([crane]));
afterAll(() => identifier.close());

test("reads a box", async () => {
  const [first] = await identifier.identify(await boxOf(crane));
  expect(first).toEqual({ catalogSetId: crane.id, confidence: 0.99 });
});
