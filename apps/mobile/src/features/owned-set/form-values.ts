import { type OwnedFields, ownedFieldsSchema, pick, typedAmountSchema } from "@studshelf/core";
import { z } from "zod";
import type { Form } from "@/components/fields/use-form";
import { countAsTyped, priceAsTyped, typedCountSchema } from "../entry-form/typed";

const { shape } = ownedFieldsSchema;
const count = typedCountSchema.transform((typed) => typed ?? 0);

export const splitTags = (typed: string): string[] =>
  [...new Set(typed.split(",").map((tag) => tag.trim()))].filter(Boolean);

const typedSchema = ownedFieldsSchema.omit({ addedAt: true, photoPath: true }).extend({
  pieces: count.pipe(shape.pieces),
  quantity: count.pipe(shape.quantity),
  price: typedAmountSchema,
  tags: z.string().transform((typed, context) => {
    const { data = [], error } = shape.tags.safeParse(splitTags(typed));
    // A fault in one tag belongs to the one field that holds them all.
    if (error) context.addIssue({ code: "custom", message: error.issues[0]?.message });
    return data;
  }),
  /** The stored photo's path, or a new photo on the device. */
  photo: z.string().nullable(),
});

export const setFormSchema = typedSchema.refine(
  ({ startedOn, builtOn }) => !startedOn || !builtOn || startedOn <= builtOn,
  { path: ["builtOn"], error: "This is before the day that you started" },
);

export type SetForm = Form<z.input<typeof setFormSchema>, z.output<typeof setFormSchema>>;

export function asTyped(set: OwnedFields, photo: string | null): SetForm["values"] {
  return {
    ...pick({ ...set, photo }, typedSchema.keyof().options),
    pieces: countAsTyped(set.pieces),
    quantity: countAsTyped(set.quantity),
    price: priceAsTyped(set.price),
    tags: set.tags.join(", "),
  };
}
