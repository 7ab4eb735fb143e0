import { retireDateOf, type Wish } from "@studshelf/core";

export const WISH_ORDERS = ["Priority", "Retirement", "Date added"] as const;

export type WishOrder = (typeof WISH_ORDERS)[number];

/** Coming dates first, then wishes without one, then those that have retired. */
function retirementKey(wish: Wish, today: string): string {
  const date = retireDateOf(wish);
  if (!date) return "none";
  return date < today ? "retired" : date;
}

/** Within each rank, the newest wish comes first. */
export function sortWishes(wishes: readonly Wish[], order: WishOrder, today: string): Wish[] {
  const rank = (wish: Wish): string | number =>
    ({ Priority: wish.priority, Retirement: retirementKey(wish, today), "Date added": 0 })[order];
  return wishes
    .map((wish) => ({ wish, rank: rank(wish), age: wish.addedAt + wish.id }))
    .sort((a, b) => ((a.rank === b.rank ? a.age > b.age : a.rank < b.rank) ? -1 : 1))
    .map(({ wish }) => wish);
}
