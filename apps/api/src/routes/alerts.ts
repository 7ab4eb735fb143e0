import {
  type Alert,
  type alertsContract,
  DONE,
  daysBetween,
  isRetiringSoon,
  localDay,
} from "@studshelf/core";
import { addDays } from "date-fns/addDays";
import type { Handlers } from "../http/handlers";
import type { Parts } from "../parts";
import type { DatedWish } from "../stores/alerts";

function alertsOf(wishes: DatedWish[]): { items: Alert[] } {
  return {
    items: wishes.flatMap(({ id, alert }) =>
      alert ? { ...alert, wishItemId: id, kind: "retiring_soon" as const } : [],
    ),
  };
}

export function alertRoutes({ stores: { alerts } }: Parts): Handlers<typeof alertsContract> {
  const retiring = async (userId: string, today: string): Promise<DatedWish[]> =>
    (await alerts.datedWishes(userId)).filter((wish) => isRetiringSoon(wish, today));

  return {
    async alerts({ user, query }) {
      const today = query.today ?? localDay(addDays(new Date(), await alerts.dayOffset(user.id)));
      return alertsOf(await retiring(user.id, today));
    },

    async checkAlerts({ user, body: { today } }) {
      await alerts.setDayOffset(user.id, daysBetween(localDay(), today));
      const wishes = await retiring(user.id, today);
      const unalerted = wishes.filter((wish) => !wish.alert).map((wish) => wish.id);
      if (!unalerted.length) return alertsOf(wishes);
      await alerts.raise(user.id, unalerted);
      return alertsOf(await retiring(user.id, today));
    },

    async readAlerts({ user, body }) {
      await alerts.markRead(user.id, body.wishItemIds);
      return DONE;
    },
  };
}
