import { randomUUID } from "node:crypto";
import type { AccountStore } from "@studshelf/api/stores/accounts";
import type { Memory } from "./memory";

const NEW_PROFILE = { avatarPath: null, isPublic: false, showCollection: false, isCurator: false };

export function memoryAccounts(memory: Memory): AccountStore {
  const feedback: { userId: string; text: string }[] = [];
  return {
    byEmail: async (email) => memory.findAccount(({ user }) => user.email === email),

    byIdentity: async ({ provider, subject }) =>
      memory.findAccount(({ identities }) =>
        identities.some((known) => known.provider === provider && known.subject === subject),
      )?.user,

    async create({ passwordHash = null, ...profile }) {
      if (profile.email && memory.findAccount(({ user }) => user.email === profile.email)) return;
      const user = {
        ...NEW_PROFILE,
        ...profile,
        id: randomUUID(),
        createdAt: new Date().toISOString(),
      };
      memory.accounts.set(user.id, {
        user,
        passwordHash,
        identities: [],
        sessions: new Map(),
        rows: { owned: new Map(), wishlist: new Map() },
        badges: [],
        alerts: new Map(),
        dayOffset: 0,
        generation: randomUUID(),
      });
      return user;
    },

    async link(userId, identity) {
      memory.account(userId).identities.push(identity);
    },

    update: async (userId, changes) => Object.assign(memory.account(userId).user, changes),

    async setPassword(userId, passwordHash) {
      Object.assign(memory.account(userId), { passwordHash, sessions: new Map() });
    },

    async markDeleted({ id }) {
      memory.accounts.delete(id);
      memory.submissions = memory.submissions.filter(({ userId }) => userId !== id);
    },

    async addFeedback(userId, text) {
      feedback.push({ userId, text });
    },
  };
}
