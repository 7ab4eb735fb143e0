import { type accountContract, DONE } from "@studshelf/core";
import type { Handlers } from "../http/handlers";
import { requireOwnPhoto } from "../media/ownership";
import type { Parts } from "../parts";

export function accountRoutes({
  stores,
  throttle,
  startRemoval,
}: Parts): Handlers<typeof accountContract> {
  const { accounts, media } = stores;
  return {
    account: async ({ user }) => user,

    async updateAccount({ user, body }) {
      if (body.avatarPath) await requireOwnPhoto(media, user.id, body.avatarPath, ["avatar"]);
      return (await accounts.update(user.id, body)) ?? user;
    },

    async deleteAccount({ user }) {
      await accounts.markDeleted(user);
      await startRemoval();
      return user;
    },

    async sendFeedback({ user, body }) {
      await throttle.spend("feedback", user.id);
      await accounts.addFeedback(user.id, body.text);
      return DONE;
    },
  };
}
