import { z } from "zod";
import { badgeAwardSchema } from "../badges";
import { carriedFactsSchema } from "../catalog-set";
import {
  type CatalogJoin,
  type FieldsOf,
  type ListName,
  ownedFieldsSchema,
  wishFieldsSchema,
} from "../entries";
import { problemSchema } from "../failure";
import { LIMITS } from "../limits";
import { listOf, type Routes } from "./route";

const serverFacts = {
  generation: z.string().describe("Changes when the database is restored from a backup"),
  serverTime: z.iso.datetime(),
};

const changeResultSchema = z.object({
  id: z.string(),
  ok: z.boolean(),
  error: problemSchema.optional(),
});

export type ChangeResult = z.infer<typeof changeResultSchema>;

const rowFacts = {
  id: z.string(),
  updatedAt: z.string(),
  stamps: z.string().describe("When each field was last set; see docs/sync.md"),
  catalogSetId: z.string().nullable(),
  catalog: carriedFactsSchema.nullable(),
  inherited: z.array(z.enum(["name", "pieces"])).optional(),
};

export type PulledRow<L extends ListName = ListName> = FieldsOf[L] &
  CatalogJoin & {
    id: string;
    updatedAt: string;
    stamps: string;
    catalogSetId: string | null;
  };

const pageSchema = z.object({
  deleted: z.array(z.string()),
  deletedAt: z.array(z.string()).describe("The stamp of each deletion, in the same order"),
  cursor: z.string(),
  more: z.boolean(),
  ...serverFacts,
});

export type PulledPage<L extends ListName = ListName> = z.infer<typeof pageSchema> & {
  items: PulledRow<L>[];
};

const push = {
  method: "post",
  access: "user",
  body: z.object({
    changes: z
      .array(z.unknown())
      .max(LIMITS.changesPerBatch, `Send at most ${LIMITS.changesPerBatch} changes`),
  }),
  maxBytes: LIMITS.batchBytes,
  reply: z.object({ results: z.array(changeResultSchema), ...serverFacts }),
} as const;

const pull = {
  method: "get",
  access: "user",
  query: z.object({ since: z.string().max(200).optional() }),
} as const;

export const listsContract = {
  pushOwned: {
    ...push,
    path: "/owned-sets",
    summary: "Merge a batch of OwnedSetChange, with a result for each",
  },
  pullOwned: {
    ...pull,
    path: "/owned-sets",
    summary: "Owned sets changed since a cursor",
    reply: pageSchema.extend({
      items: z.array(ownedFieldsSchema.extend(rowFacts).meta({ id: "OwnedSet" })),
    }),
  },
  pushWishlist: {
    ...push,
    path: "/wishlist",
    summary: "Merge a batch of WishChange, with a result for each",
  },
  pullWishlist: {
    ...pull,
    path: "/wishlist",
    summary: "Wishes changed since a cursor",
    reply: pageSchema.extend({
      items: z.array(wishFieldsSchema.extend(rowFacts).meta({ id: "WishItem" })),
    }),
  },
  badges: {
    method: "get",
    path: "/badges",
    summary: "The badges earned",
    access: "user",
    reply: listOf(badgeAwardSchema),
  },
} as const satisfies Routes;
