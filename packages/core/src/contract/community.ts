import { z } from "zod";
import { badgeAwardSchema } from "../badges";
import { catalogSetSchema } from "../catalog-set";
import { ownedFieldsSchema } from "../entries";
import { LIMITS } from "../limits";
import { userSchema } from "./account";
import { searchTextSchema } from "./catalog";
import { listOf, type Routes, uuidParams } from "./route";

/** How many sets and brands the rankings list. */
export const COMMUNITY_RANKS = 10;

/** Collections that are not shown count toward a set only once it has this many owners. */
export const OWNERS_TO_COUNT_HIDDEN = 3;

const communityStatsSchema = z.object({
  totalUsers: z.number(),
  setsTracked: z.number(),
  mostOwned: z.array(
    catalogSetSchema
      .pick({ brandId: true, setNumber: true, name: true, pieces: true, imagePath: true })
      .extend({ catalogSetId: z.string(), owners: z.number() }),
  ),
  topBrands: z.array(z.object({ brandId: z.string(), sets: z.number() })),
});

export type CommunityStats = z.infer<typeof communityStatsSchema>;

const collectorSchema = userSchema
  .pick({ id: true, displayName: true, avatarPath: true })
  .meta({ id: "Collector" });

export type Collector = z.infer<typeof collectorSchema>;

/** The only fields of an owned set that anyone else ever sees. */
export const publicSetSchema = ownedFieldsSchema
  .pick({ brandId: true, setNumber: true, name: true, pieces: true, status: true, quantity: true })
  .extend({ imagePath: z.string().nullable() })
  .meta({ id: "PublicSet" });

export type PublicSet = z.infer<typeof publicSetSchema>;

const publicPageSchema = listOf(publicSetSchema).extend({ nextPage: z.number().nullable() });

export type PublicPage = z.infer<typeof publicPageSchema>;

const profileSchema = collectorSchema.extend({
  badges: z.array(badgeAwardSchema),
  counts: z.object({ sets: z.number(), pieces: z.number(), built: z.number(), brands: z.number() }),
  collection: publicPageSchema.nullable(),
});

export type Profile = z.infer<typeof profileSchema>;

export const communityContract = {
  communityStats: {
    method: "get",
    path: "/community/stats",
    summary: "Totals, most-owned sets and top brands, at most a minute old",
    access: "user",
    reply: communityStatsSchema,
  },
  searchProfiles: {
    method: "get",
    path: "/profiles",
    summary: "Public profiles by display name",
    access: "user",
    query: z.object({ q: searchTextSchema }),
    reply: listOf(collectorSchema),
  },
  profile: {
    method: "get",
    path: "/profiles/:id",
    summary: "A public profile, with the first page of its collection where that is shown",
    access: "user",
    params: uuidParams,
    reply: profileSchema,
  },
  profileSets: {
    method: "get",
    path: "/profiles/:id/sets",
    summary: "A further page of a shown collection",
    access: "user",
    params: uuidParams,
    query: z.object({ page: z.coerce.number<number>().int().min(1).max(LIMITS.entriesPerAccount) }),
    reply: publicPageSchema,
  },
} as const satisfies Routes;
