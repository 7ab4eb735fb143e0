import type { CommunityStore } from "@studshelf/api/stores/community";
import type { MediaStore } from "@studshelf/api/stores/media";
import {
  COMMUNITY_RANKS,
  type CommunityStats,
  fold,
  LIMITS,
  OWNERS_TO_COUNT_HIDDEN,
  pick,
  tallyOf,
} from "@studshelf/core";
import type { Memory } from "./memory";

function countEverything(memory: Memory): CommunityStats {
  const collections = [...memory.accounts.values()].map(({ user }) => ({
    shown: user.isPublic && user.showCollection,
    sets: memory.entries(user.id, "owned"),
  }));
  const tally = tallyOf(collections.flatMap(({ sets }) => sets));
  const owned = memory.listedSets().map((set) => {
    const owners = collections.filter(({ sets }) =>
      sets.some(({ catalog }) => catalog?.id === set.id),
    );
    const counted = owners.filter(({ shown }) => shown || owners.length >= OWNERS_TO_COUNT_HIDDEN);
    const facts = pick(set, ["brandId", "setNumber", "name", "pieces", "imagePath"]);
    return { ...facts, catalogSetId: set.id, owners: counted.length };
  });
  return {
    totalUsers: collections.length,
    setsTracked: tally.sets,
    mostOwned: owned
      .filter(({ owners }) => owners)
      .sort((a, b) => b.owners - a.owners)
      .slice(0, COMMUNITY_RANKS),
    topBrands: [...tally.byBrand]
      .map(([brandId, sets]) => ({ brandId, sets }))
      .sort((a, b) => b.sets - a.sets)
      .slice(0, COMMUNITY_RANKS),
  };
}

export function memoryCommunity(memory: Memory): CommunityStore {
  return {
    stats: async () => countEverything(memory),
    search: async (name) =>
      [...memory.accounts.values()]
        .filter(
          ({ user }) => user.isPublic && fold(name) && fold(user.displayName).includes(fold(name)),
        )
        .map(({ user }) => pick(user, ["id", "displayName", "avatarPath"]))
        .slice(0, LIMITS.searchResults),
    collector: async (id) =>
      memory.findAccount(({ user }) => user.id === id && user.isPublic)?.user,
    sets: async (userId, offset, limit) =>
      memory
        .entries(userId, "owned")
        .sort((a, b) => Date.parse(b.addedAt) - Date.parse(a.addedAt))
        .slice(offset, offset + limit),
  };
}

export function memoryMedia(memory: Memory): MediaStore {
  return {
    async add(record) {
      memory.media.set(record.path, record);
    },
    find: async (path) => memory.media.get(path),
    maySee: async ({ id, isCurator }, path) =>
      memory.media.get(path)?.userId === id ||
      memory.listedSets().some((set) => set.imagePath === path) ||
      Boolean(memory.findAccount(({ user }) => user.isPublic && user.avatarPath === path)) ||
      (isCurator &&
        memory.submissions.some(
          ({ status, photoPath }) => status === "pending" && photoPath === path,
        )),
  };
}
