import { FAILURE_STATUS, Failure } from "@studshelf/core";
import type { ErrorHandler } from "hono";
import { type Logger, underlying } from "../log";

/** PostgreSQL's classes for a lost connection, a rollback, no resources and a shutdown. */
const PASSING_CODES = /^(08|40|53|55|57|ECONN|EPIPE|ETIMEDOUT|ENOENT)/;
const LOST_CONNECTION = /connection (terminated|error)|timeout exceeded when trying to connect/i;

function asFailure(error: Error): Failure {
  if (error instanceof Failure) return error;
  const { code = "", message } = underlying(error);
  return PASSING_CODES.test(code) || LOST_CONNECTION.test(message)
    ? new Failure("unavailable", "Studshelf is busy right now. Try again in a moment.")
    : new Failure("internal", "Something went wrong on our side. Try again in a moment.");
}

export function errorReply(log: Logger): ErrorHandler {
  return (error, context) => {
    const cause = error instanceof Failure ? error.cause : error;
    if (cause) log.error({ error: cause }, "A request failed");
    const { code, message, retryAfterSeconds } = asFailure(error);
    if (retryAfterSeconds) context.header("Retry-After", String(retryAfterSeconds));
    return context.json({ error: { code, message } }, FAILURE_STATUS[code]);
  };
}
