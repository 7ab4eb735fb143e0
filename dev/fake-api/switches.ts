import { setTimeout as sleep } from "node:timers/promises";
import type { CallerEnv } from "@studshelf/api/middleware/caller";
import { errorReply } from "@studshelf/api/middleware/errors";
import type { Parts } from "@studshelf/api/parts";
import { Failure } from "@studshelf/core";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { FAKE_MODES, type FakeMode } from "./modes";

/** Just past the app's timeout, unless `?ms=` says otherwise. */
const DELAY_MS = 9000;

export function withSwitches(api: Hono<CallerEnv>, { settings, log }: Parts): Hono<CallerEnv> {
  let mode: FakeMode = "normal";
  let delayMs = DELAY_MS;
  return new Hono<CallerEnv>()
    .use(cors({ origin: settings.CORS_ORIGINS }))
    .post(`/fake/:mode{${FAKE_MODES.join("|")}}`, (c) => {
      mode = c.req.param("mode") as FakeMode;
      delayMs = Number(c.req.query("ms") ?? DELAY_MS);
      return c.json({ mode });
    })
    .all("*", async (c) => {
      if (mode === "delay")
        await sleep(delayMs, undefined, { signal: c.req.raw.signal }).catch(() => {});
      if (mode === "fail") throw new Failure("unavailable", "Studshelf is busy right now.");
      if (mode === "401" && c.req.header("Authorization")) {
        throw new Failure("signed_out", "Sign in to continue.");
      }
      return api.fetch(c.req.raw, c.env);
    })
    .onError(errorReply(log));
}
