import type { MiddlewareHandler } from "hono";
import type { Logger } from "../log";

/** Logs the route's name and never its address, which can hold what a user typed. */
export function requestLog(log: Logger, route: string): MiddlewareHandler {
  return async (context, next) => {
    const start = performance.now();
    await next();
    log.info({ route, status: context.res.status, ms: Math.round(performance.now() - start) });
  };
}
