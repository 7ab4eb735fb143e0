import { Failure, LIMITS } from "@studshelf/core";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

export function sizeLimit(maxSize: number = LIMITS.jsonBytes): MiddlewareHandler {
  const size = maxSize < 2 ** 20 ? `${maxSize / 2 ** 10} KB` : `${maxSize / 2 ** 20} MB`;
  const limited = bodyLimit({
    maxSize,
    onError() {
      throw new Failure("too_large", `That is too large: the limit is ${size}.`);
    },
  });
  // Hono's check makes a web stream of the body, which costs more than most whole requests.
  return (context, next) =>
    Number(context.req.header("Content-Length")) <= maxSize ? next() : limited(context, next);
}
