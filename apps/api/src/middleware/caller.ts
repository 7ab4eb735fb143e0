import type { HttpBindings } from "@hono/node-server";
import { Failure, type Route, type Session } from "@studshelf/core";
import type { MiddlewareHandler } from "hono";
import proxyAddress from "proxy-addr";
import { userOfToken } from "../auth/sessions";
import type { Parts } from "../parts";

export interface CallerEnv {
  Bindings: HttpBindings;
  Variables: { caller: Session | { address: string } };
}

/** Finds out who calls, and turns away those whom the route is not for. */
export function caller(
  { stores, settings }: Parts,
  access: Route["access"],
): MiddlewareHandler<CallerEnv> {
  const isTrusted = proxyAddress.compile(settings.TRUSTED_PROXIES);
  return async (context, next) => {
    if (access === "anyone") {
      context.set("caller", { address: proxyAddress(context.env.incoming, isTrusted) ?? "" });
      return next();
    }
    const token = /^Bearer (\S+)$/i.exec(context.req.header("Authorization") ?? "")?.[1] ?? "";
    const user = await userOfToken(stores.sessions, token);
    if (access === "curator" && !user.isCurator) {
      throw new Failure("forbidden", "Only curators can do that.");
    }
    context.set("caller", { token, user });
    return next();
  };
}
