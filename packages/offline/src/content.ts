import {
  BLANK_FIELDS,
  type Change,
  changedFields,
  type Entry,
  enteredFields,
} from "@studshelf/core";
import type { Edit } from "./edits";
import type { QueuedEdit } from "./records";

type Content = Pick<Change, "fields" | "deleted"> & Pick<QueuedEdit, "catalog" | "whole">;

interface Row {
  current: Entry | undefined;
  /** Whether the row has existed before. */
  isKnown: boolean;
  /** Whether it has a wish's id, so that another device may be adding it too. */
  isFromWish: boolean;
}

function addition(
  { list, fields, catalog }: Edit & { kind: "add" },
  row: Row,
  now: string,
): Content {
  const whole = {
    ...fields,
    addedAt: fields.addedAt && fields.addedAt < now ? fields.addedAt : now,
  };
  // A row that is added again names its blanks too, or its old values would return with it.
  if (row.isKnown) return { fields: changedFields(list, {}, whole), catalog };
  if (!row.isFromWish) return { fields: changedFields(list, BLANK_FIELDS[list], whole), catalog };
  // Its currency would carry a blank price along, over the one that the other device entered.
  const assumed = { ...BLANK_FIELDS[list], currency: whole.currency };
  return { fields: changedFields(list, assumed, whole), catalog, whole };
}

/** What an edit has to tell the server, if anything. */
export function contentOf(edit: Edit, row: Row, now: string): Content | undefined {
  if (edit.kind === "add") return addition(edit, row, now);
  if (edit.kind === "remove") return row.current && { deleted: true };
  const { list, entry } = edit;
  const fields = changedFields(list, entry, edit.fields);
  if (row.current) return Object.keys(fields).length ? { fields } : undefined;
  // Any edit brings a deleted row back, with the fields that the server has kept.
  return { fields, whole: enteredFields(list, entry), catalog: entry.catalog ?? undefined };
}
