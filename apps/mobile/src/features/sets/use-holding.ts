import {
  type Entry,
  type OwnedSet,
  onceFor,
  type SetIdentity,
  setKey,
  type Wish,
} from "@studshelf/core";
import { useStored } from "../shelf/shelf-context";

/** What the user has of one set. */
export interface Holding {
  entries: OwnedSet[];
  copies: number;
  wish: Wish | undefined;
}

function bySet<Some extends Entry>(entries: readonly Some[]): Map<string, Some[]> {
  const groups = new Map<string, Some[]>();
  for (const entry of entries) {
    const group = groups.get(setKey(entry));
    if (group) group.push(entry);
    else groups.set(setKey(entry), [entry]);
  }
  return groups;
}

const [ownedBySet, wishesBySet] = [onceFor(bySet<OwnedSet>), onceFor(bySet<Wish>)];

export function useHolding({ brandId, setNumber }: SetIdentity): Holding {
  const key = setKey({ brandId, setNumber: setNumber.trim() });
  const entries = ownedBySet(useStored("owned")).get(key) ?? [];
  const wish = wishesBySet(useStored("wishlist")).get(key)?.[0];
  return { entries, wish, copies: entries.reduce((sum, entry) => sum + entry.quantity, 0) };
}
