import { LIMITS, localDay } from "@studshelf/core";
import { ONLY } from "../records";
import type { Link } from "./link";

const SENT = { sent: true };

export async function sendReadAlerts({ store, api }: Link): Promise<void> {
  const unsent = [...store.table("readAlerts")].filter(([, { sent }]) => !sent).map(([id]) => id);
  while (unsent.length) {
    const wishItemIds = unsent.splice(0, LIMITS.changesPerBatch);
    await api.readAlerts({ body: { wishItemIds } });
    await store.write(() => ({ readAlerts: wishItemIds.map((id) => [id, SENT]) }));
  }
}

/** Runs the retiring-soon check, and fetches the badges, the brands and the account. */
export async function pullExtras({ store, api, now, onAccount }: Link): Promise<void> {
  const [alerts, badges, brands] = await Promise.all([
    api.checkAlerts({ body: { today: localDay(new Date(now())) } }),
    api.badges(),
    api.brands(),
    api.account().then(onAccount),
  ]);
  await store.write(() => ({
    readAlerts: alerts.items
      .filter(({ read, wishItemId }) => read && !store.table("readAlerts").has(wishItemId))
      .map(({ wishItemId }) => [wishItemId, SENT]),
    badges: badges.items
      .filter(({ badgeCode, earnedAt }) => {
        const held = store.table("badges").get(badgeCode);
        return !held || earnedAt < held.earnedAt;
      })
      .map((award) => [award.badgeCode, award]),
    brands:
      JSON.stringify(brands.items) === JSON.stringify(store.table("brands").get(ONLY))
        ? []
        : [[ONLY, brands.items]],
  }));
}
