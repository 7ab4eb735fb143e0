/** A made-up collector, with made-up sets. */
import { randomUUID } from "node:crypto";
import { BLANK_OWNED, BLANK_WISH, localDay, UNKNOWN_FACTS } from "@studshelf/core";
import { addDays } from "date-fns/addDays";

const LONG_AGO = "2025-03-01T12:00:00.000Z";

export const user = {
  id: randomUUID(),
  email: "fan@studshelf.test",
  displayName: "Brick Fan",
  avatarPath: null,
  currency: "EUR",
  isPublic: true,
  showCollection: true,
  isCurator: true,
  createdAt: LONG_AGO,
};

export const session = { token: "a-token", user };

export const catalogSet = {
  ...UNKNOWN_FACTS,
  id: "c1",
  brandId: "cobi",
  setNumber: "T-100",
  name: "Castle Gate",
  pieces: 520,
  theme: "Strongholds",
  imagePath: `/media/${"a".repeat(32)}.jpg`,
  source: "curated",
};

const entry = (fields) => ({
  id: randomUUID(),
  brandId: "cobi",
  currency: "EUR",
  addedAt: LONG_AGO,
  updatedAt: LONG_AGO,
  stamps: "",
  catalog: null,
  catalogSetId: fields.catalog?.id ?? null,
  ...fields,
});

export const owned = [
  { setNumber: "T-100", name: "Castle Gate", pieces: 520, price: "49.99", catalog: catalogSet },
  { setNumber: "T-200", name: "Harbour Crane", pieces: 100, quantity: 2, notes: "A gift 🎁" },
  { setNumber: "T-300", name: "Night Train", pieces: 0, status: "built", brandId: "cada" },
].map((fields) => entry({ ...BLANK_OWNED, status: "backlog", quantity: 1, ...fields }));

export const wishes = [
  { setNumber: "T-400", name: "Clock Tower", retireDate: localDay(addDays(new Date(), 30)) },
  { setNumber: "T-500", name: "Desert Rover", targetPrice: "25.00" },
].map((fields) => entry({ ...BLANK_WISH, priority: 2, ...fields }));

export const badge = { badgeCode: "first_set", earnedAt: LONG_AGO };

export const submission = {
  id: randomUUID(),
  kind: "new",
  catalogSetId: null,
  payload: { brandId: "cada", setNumber: "T-600", name: "Hill Fort" },
  photoPath: null,
  status: "pending",
  reason: null,
  createdAt: LONG_AGO,
  current: null,
};
