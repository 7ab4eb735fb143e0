import {
  BLANK_FIELDS,
  type BLANK_OWNED,
  type BLANK_WISH,
  type CarriedFacts,
  carriedFactsSchema,
  type Entry,
  type FieldsOf,
  type ListName,
  pick,
} from "@studshelf/core";

type Optional = keyof typeof BLANK_OWNED | keyof typeof BLANK_WISH | "addedAt";

export type NewFields<L extends ListName> = Omit<FieldsOf[L], Optional> & Partial<FieldsOf[L]>;

type AnyFields = Partial<FieldsOf[ListName]>;

/** What a user does to one row. Several of them make an action, which is saved whole. */
export type Edit = { list: ListName; needsSet?: string } & (
  | { kind: "add"; fields: AnyFields; id?: string; catalog?: CarriedFacts }
  | { kind: "change"; fields: AnyFields; entry: Entry }
  | { kind: "remove"; entry: Entry }
);

const CARRIED_FACTS = carriedFactsSchema.keyof().options;

export function adding<L extends ListName>(
  list: L,
  fields: NewFields<L>,
  { id, catalog }: { id?: string; catalog?: CarriedFacts | null } = {},
): Edit {
  return {
    kind: "add",
    list,
    id,
    fields: { ...BLANK_FIELDS[list], ...fields },
    catalog: catalog ? pick(catalog, CARRIED_FACTS) : undefined,
  };
}

/** `entry` is the row as the user saw it. Only the fields that differ from it are sent. */
export function changing<L extends ListName>(
  list: L,
  entry: Entry<L>,
  fields: Partial<FieldsOf[L]>,
): Edit {
  return { kind: "change", list, entry, fields };
}

export function removing<L extends ListName>(list: L, entry: Entry<L>): Edit {
  return { kind: "remove", list, entry };
}

/** Calls `edit` off if the server refuses the owned set that comes before it in the action. */
export function unlessRefused(setId: string, edit: Edit): Edit {
  return { ...edit, needsSet: setId };
}
