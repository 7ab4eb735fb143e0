import {
  LIST_NAMES,
  type ListName,
  type OwnedFields,
  setKey,
  type WishFields,
} from "@studshelf/core";
import type { Collection } from "../collection";
import type { Outcome } from "./outcomes";

type Fields = OwnedFields | WishFields;

const keyOf = (list: ListName, fields: Fields): string => `${list}/${setKey(fields)}`;
const copiesOf = (fields: Fields): number => ("quantity" in fields ? fields.quantity : 1);

/** Takes the copies that the user has off the rows, so that a second import adds nothing. */
export function keepSurplus(
  outcomes: readonly Outcome[],
  collection: Collection,
): readonly Outcome[] {
  const unmatched = new Map<string, number>();
  const exported = new Set<string>();
  for (const list of LIST_NAMES) {
    for (const fields of collection[list]) {
      const key = keyOf(list, fields);
      unmatched.set(key, (unmatched.get(key) ?? 0) + copiesOf(fields));
      exported.add(key + fields.addedAt);
    }
  }
  if (unmatched.size === 0) return outcomes;

  function match(outcome: Outcome, onlyExported: boolean): Outcome {
    if (outcome.kind !== "added") return outcome;
    const { list, fields } = outcome.entry;
    const key = keyOf(list, fields);
    const copies = Math.min(unmatched.get(key) ?? 0, copiesOf(fields));
    if (copies === 0 || (onlyExported && !exported.has(key + fields.addedAt))) return outcome;
    unmatched.set(key, (unmatched.get(key) ?? 0) - copies);
    if (list === "wishlist" || copies === fields.quantity) return { ...outcome, kind: "present" };
    return {
      ...outcome,
      entry: { list, fields: { ...fields, quantity: fields.quantity - copies } },
    };
  }

  // Rows exported from entries that are still there match first: the deleted copy is what returns.
  return outcomes.map((outcome) => match(outcome, true)).map((outcome) => match(outcome, false));
}
