import type { rebrickableContract } from "@studshelf/core";
import type { Handlers } from "../http/handlers";
import type { Parts } from "../parts";

export function rebrickableRoutes({
  rebrickable,
  throttle,
}: Parts): Handlers<typeof rebrickableContract> {
  return {
    async rebrickableLists({ user, body }) {
      await throttle.spend("rebrickable", user.id);
      return rebrickable.lists(body);
    },
    async rebrickableSets({ user, body }) {
      await throttle.spend("rebrickable", user.id);
      return rebrickable.sets(body);
    },
  };
}
