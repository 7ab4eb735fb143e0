import { randomUUID } from "node:crypto";
import type { Api, Change, OwnedFields, WishFields } from "@studshelf/core";

let lastStamp = 0;

/** A stamp for now, later than any that this has given. */
export function stamp(): string {
  lastStamp = Math.max(Date.now(), lastStamp + 1);
  return new Date(lastStamp).toISOString();
}

const someSet = (): Pick<OwnedFields, "brandId" | "setNumber" | "name"> => ({
  brandId: "cobi",
  setNumber: `T${randomUUID().slice(0, 6)}`,
  name: "Test Tower",
});

export function newSet(fields: Partial<OwnedFields> = {}): Change<"owned"> {
  const least = {
    ...someSet(),
    pieces: 100,
    status: "backlog",
    quantity: 1,
    currency: "EUR",
  } as const;
  return { id: randomUUID(), updatedAt: stamp(), fields: { ...least, ...fields } };
}

export function newWish(fields: Partial<WishFields> = {}): Change<"wishlist"> {
  return { id: randomUUID(), updatedAt: stamp(), fields: { ...someSet(), priority: 2, ...fields } };
}

async function send(push: Api["pushOwned"], changes: Change[]): Promise<string[]> {
  const { results } = await push({ body: { changes } });
  const refusal = results.find((result) => !result.ok);
  if (refusal) throw new Error(refusal.error?.message);
  return results.map((result) => result.id);
}

/** Each takes only the fields that matter to a test, and returns the ids. */
export function addSets({ api }: { api: Api }, ...sets: Partial<OwnedFields>[]): Promise<string[]> {
  return send(api.pushOwned, sets.map(newSet));
}

export function addWishes(
  { api }: { api: Api },
  ...wishes: Partial<WishFields>[]
): Promise<string[]> {
  return send(api.pushWishlist, wishes.map(newWish));
}
