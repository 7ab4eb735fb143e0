import { DONE, type identifyContract } from "@studshelf/core";
import type { Handlers } from "../http/handlers";
import type { Parts } from "../parts";

export function identifyRoutes({
  identifier,
  stores,
  throttle,
}: Parts): Handlers<typeof identifyContract> {
  return {
    async identify({ user, form }) {
      await throttle.spend("identify", user.id);
      const matches = await identifier.identify(new Uint8Array(await form.image.arrayBuffer()));
      const sets = await stores.catalog.byIds(matches.map((match) => match.catalogSetId));
      return {
        items: matches.flatMap((match) => {
          const set = sets.find(({ id }) => id === match.catalogSetId);
          return set ? { ...set, ...match } : [];
        }),
      };
    },

    async prepareIdentify({ user }) {
      await throttle.spend("identify", user.id);
      await identifier.prepare();
      return DONE;
    },
  };
}
