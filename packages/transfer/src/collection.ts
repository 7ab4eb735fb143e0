import type { OwnedFields, WishFields } from "@studshelf/core";

/** What moves in and out: a user's sets and wishes, without their ids. */
export interface Collection {
  owned: readonly OwnedFields[];
  wishlist: readonly WishFields[];
}
