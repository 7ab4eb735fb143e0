import { DONE, KNOWN_BRANDS } from "@studshelf/core";
import { badge, catalogSet, owned, session, submission, user, wishes } from "./account";

const listOf =
  (...items) =>
  () => ({ items });
const serverFacts = () => ({ generation: "1", serverTime: new Date().toISOString() });
const pageOf = (items) => () => ({
  items,
  deleted: [],
  deletedAt: [],
  cursor: "1",
  more: false,
  ...serverFacts(),
});

/** What the server answers, by the route's name in the contract. */
export const replies = {
  account: () => user,
  badges: listOf(badge),
  brands: listOf(...KNOWN_BRANDS),
  checkAlerts: listOf(),
  communityStats: () => ({
    totalUsers: 12,
    setsTracked: 340,
    mostOwned: [{ ...catalogSet, catalogSetId: catalogSet.id, owners: 7 }],
    topBrands: [{ brandId: "cobi", sets: 200 }],
  }),
  identify: listOf({ ...catalogSet, catalogSetId: catalogSet.id, confidence: 0.9 }),
  lookUpSet: () => catalogSet,
  pendingSubmissions: listOf(submission),
  prepareIdentify: () => DONE,
  profile: () => ({
    ...user,
    badges: [badge],
    counts: { sets: 4, pieces: 720, built: 1, brands: 2 },
    collection: { items: owned.map((set) => ({ ...set, imagePath: null })), nextPage: null },
  }),
  providers: listOf("apple", "google"),
  pullOwned: pageOf(owned),
  pullWishlist: pageOf(wishes),
  pushOwned: ({ changes }) => ({
    results: changes.map(({ id }) => ({ id, ok: true })),
    ...serverFacts(),
  }),
  searchCatalog: listOf(catalogSet),
  signIn: () => session,
  submissions: listOf(submission),
  uploadPhoto: () => ({ path: `/media/${"b".repeat(32)}.jpg` }),
};
