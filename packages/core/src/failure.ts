import { z } from "zod";

export const FAILURE_STATUS = {
  invalid: 400,
  wrong_code: 400,
  clock_ahead: 400,
  signed_out: 401,
  wrong_login: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  limit_reached: 409,
  too_large: 413,
  not_an_image: 415,
  source_refused: 422,
  rate_limited: 429,
  internal: 500,
  source_failed: 502,
  unavailable: 503,
} as const;

export type FailureCode = keyof typeof FAILURE_STATUS;

export const problemSchema = z
  .object({ code: z.string(), message: z.string() })
  .meta({ id: "Problem" });

export type Problem = z.infer<typeof problemSchema>;

export const errorReplySchema = z.object({ error: problemSchema });

/** An error whose message is written for the user. The API throws it, and so does its client. */
export class Failure extends Error {
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly code: FailureCode,
    message: string,
    details: { cause?: unknown; retryAfterSeconds?: number } = {},
  ) {
    super(message, details);
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  /** Whether the same request may succeed later. */
  get passing(): boolean {
    return this.code === "rate_limited" || FAILURE_STATUS[this.code] >= 500;
  }
}

export function isFailure(error: unknown, code: FailureCode): error is Failure {
  return error instanceof Failure && error.code === code;
}

export function describeIssues({ issues }: z.ZodError): string {
  return issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length ? `${path.join(".")}: ${message}` : message))
    .join("; ")
    .slice(0, 500);
}
