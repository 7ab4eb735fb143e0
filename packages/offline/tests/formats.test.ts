import { expect, test } from "vitest";
import { MemoryStorage, openDevice } from "../../../dev/testing/device";
import formatOne from "./format-1.json";

test("what a device stored in format 1 opens whole", async () => {
  const values = new Map(
    Object.entries(formatOne).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const shelf = await openDevice({ api: {}, user: { id: "collector" } }, new MemoryStorage(values));
  expect(shelf.snapshot()).toMatchObject({
    owned: [
      { name: "Harbour Crane", pieces: 1284, price: "79.90", notes: '=Two lines,\n"quoted"' },
    ],
    wishlist: [{ name: "Clock Tower", id: shelf.snapshot().readAlerts[0] }],
    refused: [{ entry: { name: "Refused" } }],
    photos: [{ file: "photo-1.jpg" }],
    badges: [{ badgeCode: "first_set" }],
    waitingEdits: 2,
    hasPulled: true,
  });
});
