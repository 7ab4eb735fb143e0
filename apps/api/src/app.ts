import { contract, DONE, Failure, type Route, type RouteName } from "@studshelf/core";
import { Hono } from "hono";
import { cors } from "hono/cors";
import type { Handlers } from "./http/handlers";
import { jsonReply } from "./http/reply";
import { checkRequest } from "./http/request";
import { type CallerEnv, caller } from "./middleware/caller";
import { errorReply } from "./middleware/errors";
import { requestLog } from "./middleware/request-log";
import { sizeLimit } from "./middleware/size-limit";
import type { Parts } from "./parts";
import { accountRoutes } from "./routes/account";
import { alertRoutes } from "./routes/alerts";
import { authRoutes } from "./routes/auth";
import { catalogRoutes } from "./routes/catalog";
import { communityRoutes } from "./routes/community";
import { curationRoutes } from "./routes/curation";
import { identifyRoutes } from "./routes/identify";
import { listRoutes } from "./routes/lists";
import { mediaRoutes } from "./routes/media";
import { providerRoutes } from "./routes/providers";
import { rebrickableRoutes } from "./routes/rebrickable";
import { submissionRoutes } from "./routes/submissions";

function allHandlers(parts: Parts): Handlers {
  return {
    // Any read shows that the database answers.
    health: () => parts.stores.sessions.find("").then(() => DONE),
    ...authRoutes(parts),
    ...providerRoutes(parts),
    ...accountRoutes(parts),
    ...catalogRoutes(parts),
    ...listRoutes(parts),
    ...alertRoutes(parts),
    ...submissionRoutes(parts),
    ...curationRoutes(parts),
    ...communityRoutes(parts),
    ...mediaRoutes(parts),
    ...identifyRoutes(parts),
    ...rebrickableRoutes(parts),
  };
}

/** Serves each route of the contract: access first, then size, then shape, then its handler. */
export function createApp(parts: Parts): Hono<CallerEnv> {
  const app = new Hono<CallerEnv>();
  const handlers = allHandlers(parts) as Record<RouteName, (request: object) => Promise<unknown>>;
  const origin = parts.settings.CORS_ORIGINS;
  if (origin.length) app.use(cors({ origin, exposeHeaders: ["Retry-After"], maxAge: 3600 }));

  for (const [name, route] of Object.entries(contract) as [RouteName, Route][]) {
    const { method, path } = route;
    app.on(method, path, requestLog(parts.log, name), caller(parts, route.access));
    if (route.body || route.form) app.on(method, path, sizeLimit(route.maxBytes));
    app.on(method, path, async (context) => {
      const request = await checkRequest(route, context.req);
      const reply = await handlers[name]({ ...request, ...context.get("caller") });
      return reply instanceof Response ? reply : jsonReply(context, reply, route.status ?? 200);
    });
  }

  app.all("*", () => {
    throw new Failure("not_found", "There is nothing here.");
  });
  app.onError(errorReply(parts.log));
  return app;
}
