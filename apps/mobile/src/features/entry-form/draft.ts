import {
  type CatalogJoin,
  type Entry,
  enteredFields,
  type FieldsOf,
  type ListName,
  setKey,
} from "@studshelf/core";
import { adding, changing, type Edit, type RefusedEdit } from "@studshelf/offline";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useShelf } from "../shelf/shelf-context";

/** What a form starts from. It is fixed when the form opens, so a sync never moves typed text. */
export interface Draft<L extends ListName> {
  start: FieldsOf[L] & CatalogJoin & { id: string };
  /** The entry as it is, unless it is new. */
  existing?: Entry<L>;
  refused?: RefusedEdit;
}

/** The draft for the entry that the route names, with its refused edit on top if it is `correcting`. */
export function useEditDraft<L extends ListName>(list: L): Draft<L> | undefined {
  const { id, correcting } = useLocalSearchParams<{ id: string; correcting?: string }>();
  const shelf = useShelf();
  const [draft] = useState(() => {
    const snapshot = shelf.snapshot();
    const existing = (snapshot[list] as readonly Entry[]).find((entry) => entry.id === id);
    const refused = snapshot.refused.find(
      (edit) => correcting && edit.list === list && edit.entry.id === id,
    );
    const entry = existing ?? refused?.entry;
    return entry && { start: { ...entry, ...refused?.fields }, existing, refused };
  });
  return draft as Draft<L> | undefined;
}

/** The edit that a form makes. A name or piece count left as the catalog gave it keeps following it. */
export function editOf<L extends ListName>(
  list: L,
  { start, existing }: Draft<L>,
  typed: Partial<FieldsOf[L]>,
): Edit {
  const shown: FieldsOf[L] = { ...start, ...typed };
  const catalog = setKey(shown) === setKey(start) ? start.catalog : null;
  const values: { name: string; pieces?: number } = shown;
  const inherited = start.inherited?.filter((name) => values[name] === start.catalog?.[name]);
  const fields = enteredFields(list, { ...shown, inherited });
  return existing
    ? changing(list, { ...existing, ...enteredFields(list, existing) }, fields)
    : adding(list, fields, { id: start.id, catalog });
}
