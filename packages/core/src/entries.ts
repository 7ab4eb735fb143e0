import { z } from "zod";
import { brandIdSchema } from "./brand";
import { type CarriedFacts, piecesSchema, setNameSchema } from "./catalog-set";
import { daySchema, instantSchema } from "./dates";
import { LIMITS } from "./limits";
import { mediaPathSchema } from "./media";
import { amountSchema, currencySchema } from "./money";
import { setNumberSchema } from "./set-number";
import { textSchema } from "./text";

export const STATUSES = ["backlog", "in_progress", "built"] as const;
export type Status = (typeof STATUSES)[number];

export const STATUS_LABELS: Record<Status, string> = {
  backlog: "Backlog",
  in_progress: "In progress",
  built: "Built",
};

export const PRIORITIES = [1, 2, 3] as const;
export type Priority = (typeof PRIORITIES)[number];

export const PRIORITY_LABELS: Record<Priority, string> = { 1: "1 High", 2: "2 Medium", 3: "3 Low" };

const QUANTITY_RANGE = `Enter a quantity from 1 to ${LIMITS.quantity}`;

const sharedFields = {
  brandId: brandIdSchema,
  setNumber: setNumberSchema,
  name: setNameSchema,
  currency: currencySchema,
  notes: textSchema(LIMITS.notesLength),
  addedAt: instantSchema,
};

/** Commas part tags in forms and files, so a tag holds none. */
export const tagSchema = textSchema(LIMITS.tagLength)
  .trim()
  .regex(/^[^,]+$/, "A tag needs text and no comma");

/** Everything that a user can set on an owned set. */
export const ownedFieldsSchema = z.object({
  ...sharedFields,
  pieces: piecesSchema,
  status: z.enum(STATUSES, "Use backlog, in_progress or built"),
  quantity: z.int(QUANTITY_RANGE).min(1, QUANTITY_RANGE).max(LIMITS.quantity, QUANTITY_RANGE),
  price: amountSchema.nullable(),
  purchaseDate: daySchema.nullable(),
  location: textSchema(LIMITS.locationLength).trim(),
  tags: z.array(tagSchema).max(LIMITS.tagsPerSet, `Use at most ${LIMITS.tagsPerSet} tags`),
  startedOn: daySchema.nullable(),
  builtOn: daySchema.nullable(),
  photoPath: mediaPathSchema.nullable(),
});

/** Everything that a user can set on a wish. `currency` is the target price's. */
export const wishFieldsSchema = z.object({
  ...sharedFields,
  targetPrice: amountSchema.nullable(),
  priority: z.literal(PRIORITIES, "Use a priority of 1, 2 or 3"),
  retireDate: daySchema.nullable(),
});

export type OwnedFields = z.infer<typeof ownedFieldsSchema>;
export type WishFields = z.infer<typeof wishFieldsSchema>;

/** What an owned set holds in the fields that nobody has set. */
export const BLANK_OWNED = {
  price: null,
  purchaseDate: null,
  notes: "",
  location: "",
  tags: [] as string[],
  startedOn: null,
  builtOn: null,
  photoPath: null,
} satisfies Partial<OwnedFields>;

export const BLANK_WISH = {
  targetPrice: null,
  retireDate: null,
  notes: "",
} satisfies Partial<WishFields>;

export const LIST_NAMES = ["owned", "wishlist"] as const;
export type ListName = (typeof LIST_NAMES)[number];

export interface FieldsOf {
  owned: OwnedFields;
  wishlist: WishFields;
}

export interface CatalogJoin {
  catalog: CarriedFacts | null;
  /** The fields whose value is the catalog's and not the user's. */
  inherited?: ("name" | "pieces")[];
}

/** A set or a wish as users see it: an unknown name or piece count is the catalog's. */
export type Entry<L extends ListName = ListName> = FieldsOf[L] &
  CatalogJoin & { id: string; updatedAt: string };

export type OwnedSet = Entry<"owned">;
export type Wish = Entry<"wishlist">;

export function setTitle(set: { name: string; setNumber: string }): string {
  return set.name || `Set ${set.setNumber}`;
}
