import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";
import { type DestinationStream, type Logger, pino } from "pino";

export type { Logger };

/** Drizzle's wrapper quotes the query's values, which can be private. */
export function underlying(error: unknown): NodeJS.ErrnoException {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? cause : new Error(String(Object(cause).message ?? cause));
}

function withoutValues(error: unknown): object {
  const cause = underlying(error);
  if (!(cause instanceof pg.DatabaseError)) return { code: cause.code, stack: cause.stack };
  const { code, routine, table, constraint } = cause;
  return { code, routine, table, constraint };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: withoutValues } }, destination);
}

/** Ends a command with the cause alone, and no stack. */
export function exitWith(error: unknown): never {
  const { message, code } = underlying(error);
  console.error(message || code);
  process.exit(1);
}
