import { z } from "zod";
import { daySchema } from "../dates";
import { LIMITS } from "../limits";
import { entryIdSchema } from "../sync/change";
import { doneSchema, listOf, type Routes } from "./route";

const alertSchema = z
  .object({
    id: z.string(),
    wishItemId: z.string(),
    kind: z.literal("retiring_soon"),
    createdAt: z.string(),
    read: z.boolean(),
  })
  .meta({ id: "Alert" });

export type Alert = z.infer<typeof alertSchema>;

export const alertsContract = {
  alerts: {
    method: "get",
    path: "/alerts",
    summary: "Alerts whose wish exists and retires within 60 days of `today`",
    access: "user",
    query: z.object({
      today: daySchema.optional().describe("By default, counted on from the last check"),
    }),
    reply: listOf(alertSchema),
  },
  checkAlerts: {
    method: "post",
    path: "/alerts/check",
    summary: "Give each wish that retires within 60 days its one alert",
    access: "user",
    body: z.object({ today: daySchema }),
    reply: listOf(alertSchema),
  },
  readAlerts: {
    method: "post",
    path: "/alerts/read",
    summary: "Mark the alerts of these wishes as read",
    access: "user",
    body: z.object({ wishItemIds: z.array(entryIdSchema).max(LIMITS.changesPerBatch) }),
    reply: doneSchema,
  },
} as const satisfies Routes;
