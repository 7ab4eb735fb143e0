import {
  type Collector,
  type communityContract,
  Failure,
  joinCatalog,
  LIMITS,
  type PublicPage,
  type PublicSet,
  pick,
  publicSetSchema,
} from "@studshelf/core";
import type { Handlers } from "../http/handlers";
import type { Parts } from "../parts";
import type { ShownSet } from "../stores/community";

const PUBLIC_FIELDS = publicSetSchema.keyof().options;

function asPublic(set: ShownSet): PublicSet {
  const imagePath = set.catalog?.imagePath ?? null;
  return pick({ ...joinCatalog(set, set.catalog), imagePath }, PUBLIC_FIELDS);
}

export function communityRoutes({ stores }: Parts): Handlers<typeof communityContract> {
  const { community, lists } = stores;

  async function collector(id: string): Promise<Collector & { showCollection: boolean }> {
    const found = await community.collector(id);
    if (!found) throw new Failure("not_found", "This profile is private or does not exist.");
    return found;
  }

  async function page(userId: string, number: number): Promise<PublicPage> {
    const size = LIMITS.profilePage;
    const sets = await community.sets(userId, (number - 1) * size, size + 1);
    return {
      items: sets.slice(0, size).map(asPublic),
      nextPage: sets.length > size ? number + 1 : null,
    };
  }

  return {
    communityStats: () => community.stats(),

    searchProfiles: async ({ query }) => ({ items: await community.search(query.q) }),

    async profile({ params }) {
      const { id, displayName, avatarPath, showCollection } = await collector(params.id);
      const [badges, { sets, pieces, byStatus, byBrand }, collection] = await Promise.all([
        lists.badges(id),
        lists.tally(id),
        showCollection ? page(id, 1) : null,
      ]);
      const counts = { sets, pieces, built: byStatus.built, brands: byBrand.size };
      return { id, displayName, avatarPath, badges, counts, collection };
    },

    async profileSets({ params, query }) {
      const { id, showCollection } = await collector(params.id);
      if (!showCollection) throw new Failure("not_found", "This collection is not shown.");
      return page(id, query.page);
    },
  };
}
