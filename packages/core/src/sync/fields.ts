import type { CarriedFacts } from "../catalog-set";
import {
  BLANK_OWNED,
  BLANK_WISH,
  type CatalogJoin,
  type FieldsOf,
  type ListName,
} from "../entries";
import { FIELD_GROUPS } from "./stamps";

export const BLANK_FIELDS: { [L in ListName]: Partial<FieldsOf[L]> } = {
  owned: BLANK_OWNED,
  wishlist: BLANK_WISH,
};

/** The named properties that `source` has. */
export function pick<T, K extends keyof T>(source: T, names: readonly K[]): Pick<T, K> {
  const picked = {} as Pick<T, K>;
  for (const name of names) if (source[name] !== undefined) picked[name] = source[name];
  return picked;
}

export const FIELD_NAMES: { [L in ListName]: readonly (keyof FieldsOf[L])[] } = {
  owned: FIELD_GROUPS.owned.flat(),
  wishlist: FIELD_GROUPS.wishlist.flat(),
};

/** What an edit carries: the groups of fields in which `after` differs from `before`. */
export function changedFields<L extends ListName>(
  list: L,
  before: Partial<FieldsOf[L]>,
  after: Partial<FieldsOf[L]>,
): Partial<FieldsOf[L]> {
  const whole: Partial<FieldsOf[L]> = { ...before, ...pick(after, FIELD_NAMES[list]) };
  const changed = FIELD_GROUPS[list].filter((group) =>
    group.some((name) => JSON.stringify(whole[name]) !== JSON.stringify(before[name])),
  );
  return pick(whole, changed.flat() as (keyof FieldsOf[L])[]);
}

/** Fills an empty name and 0 pieces from the catalog. What the user entered stands. */
export function joinCatalog<Row extends { name: string; pieces?: number }>(
  row: Row,
  catalog: CarriedFacts | null,
): Row & CatalogJoin {
  const joined: Row & CatalogJoin = Object.assign({}, row, { catalog });
  if (catalog && !row.name) {
    joined.name = catalog.name;
    joined.inherited = ["name"];
  }
  if (catalog?.pieces && row.pieces === 0) {
    joined.pieces = catalog.pieces;
    joined.inherited = [...(joined.inherited ?? []), "pieces"];
  }
  return joined;
}

/** The fields as the user entered them: the reverse of `joinCatalog`. */
export function enteredFields<L extends ListName>(
  list: L,
  entry: FieldsOf[L] & Partial<CatalogJoin>,
): FieldsOf[L] {
  const unknown = pick({ name: "", pieces: 0 }, entry.inherited ?? []);
  return {
    ...pick<FieldsOf[L], keyof FieldsOf[L]>(entry, FIELD_NAMES[list]),
    ...unknown,
  } as FieldsOf[L];
}
