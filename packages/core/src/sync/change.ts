import { z } from "zod";
import { instantSchema } from "../dates";
import { type FieldsOf, type ListName, ownedFieldsSchema, wishFieldsSchema } from "../entries";

/** The server turns back a stamp that is further ahead of its clock than this. */
export const CLOCK_TOLERANCE_MS = 60_000;

export const entryIdSchema = z.guid("Use a UUID").toLowerCase();

/** One edit of one row: the fields that it changed, or its deletion. */
export interface Change<L extends ListName = ListName> {
  id: string;
  updatedAt: string;
  fields?: Partial<FieldsOf[L]>;
  deleted?: boolean;
  /** More changes of the same action follow, so badges are not judged yet. */
  continues?: boolean;
}

/** A row that is sent back as it was pulled has these too. Any other name is a mistake. */
const READ_ONLY = ["id", "userId", "updatedAt", "stamps", "catalogSetId", "catalog", "inherited"];

function withoutReadOnly(fields: unknown): unknown {
  if (!(fields instanceof Object) || !READ_ONLY.some((name) => name in fields)) return fields;
  return Object.fromEntries(Object.entries(fields).filter(([name]) => !READ_ONLY.includes(name)));
}

function changeSchema<L extends ListName>(
  fields: z.ZodType<Partial<FieldsOf[L]>>,
): z.ZodType<Change<L>> {
  return z
    .object({
      id: entryIdSchema,
      updatedAt: instantSchema,
      fields: z.preprocess(withoutReadOnly, fields).optional(),
      deleted: z.boolean().optional(),
      continues: z.boolean().optional(),
    })
    .refine((change) => !change.fields !== !change.deleted, "Send either fields or deleted: true");
}

export const changeSchemas: { [L in ListName]: z.ZodType<Change<L>> } = {
  owned: changeSchema<"owned">(ownedFieldsSchema.partial().strict()).meta({ id: "OwnedSetChange" }),
  wishlist: changeSchema<"wishlist">(wishFieldsSchema.partial().strict()).meta({
    id: "WishChange",
  }),
};
