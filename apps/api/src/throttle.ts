import { setTimeout as sleep } from "node:timers/promises";
import { Failure } from "@studshelf/core";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { RateLimiterAbstract } from "rate-limiter-flexible";
import { sha256 } from "./auth/secrets";

const [MINUTE, HOUR] = [60, 3600];

/** `points` requests in `duration` seconds. `docs/limits.md` lists them for operators. */
const RATES = {
  codesPerEmail: { points: 5, duration: 10 * MINUTE },
  codesPerEmailDaily: { points: 20, duration: 24 * HOUR },
  codesPerAddress: { points: 300, duration: 10 * MINUTE },
  passwordsPerEmail: { points: 10, duration: 10 * MINUTE },
  codeTriesPerEmail: { points: 25, duration: 10 * MINUTE },
  loginsPerAddress: { points: 600, duration: 10 * MINUTE },
  uploads: { points: 120, duration: MINUTE },
  identify: { points: 120, duration: MINUTE },
  submissions: { points: 60, duration: MINUTE },
  feedback: { points: 5, duration: MINUTE },
  rebrickable: { points: 90, duration: MINUTE },
} as const;

type RateName = keyof typeof RATES;

export type LimiterFactory = (rate: {
  keyPrefix: string;
  points: number;
  duration: number;
}) => RateLimiterAbstract;

export interface Throttle {
  /** Counts one request, and fails once there are too many. */
  spend(rate: RateName, who: string): Promise<void>;
  refund(rate: RateName, who: string): Promise<void>;
}

/** How long to wait, or 0 if the request may go ahead. */
async function consume(limiter: RateLimiterAbstract, key: string): Promise<number> {
  const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
  return consumedPoints > limiter.points ? Math.max(msBeforeNext, 1) : 0;
}

export function createThrottle(createLimiter: LimiterFactory): Throttle {
  const limiters = Object.fromEntries(
    Object.entries(RATES).map(([keyPrefix, rate]) => [
      keyPrefix,
      createLimiter({ keyPrefix, ...rate }),
    ]),
  ) as Record<RateName, RateLimiterAbstract>;

  // Keys are hashed, so that the table holds no address or id.
  return {
    async spend(rate, who) {
      const seconds = Math.ceil((await consume(limiters[rate], sha256(who))) / 1000);
      if (!seconds) return;
      const wait = formatDistanceStrict(0, seconds * 1000, { roundingMethod: "ceil" });
      throw new Failure("rate_limited", `Too many tries. Wait ${wait} and try again.`, {
        retryAfterSeconds: seconds,
      });
    },
    async refund(rate, who) {
      await limiters[rate].reward(sha256(who));
    },
  };
}

export interface Pace {
  turn(): Promise<void>;
  pause(seconds: number): Promise<void>;
}

const LONGEST_QUEUE_MS = 30_000;

/** Rebrickable bans an address that calls more than once a second, so all processes share a pace. */
export function rebrickablePace(createLimiter: LimiterFactory): Pace {
  const limiter = createLimiter({ keyPrefix: "pace", points: 1, duration: 1 });
  const key = "rebrickable";
  return {
    async turn() {
      const deadline = Date.now() + LONGEST_QUEUE_MS;
      for (let wait = await consume(limiter, key); wait; wait = await consume(limiter, key)) {
        if (Date.now() + wait > deadline) {
          throw new Failure("source_failed", "Rebrickable is busy. Try again in a few minutes.");
        }
        await sleep(wait);
      }
    },
    async pause(seconds) {
      await limiter.block(key, Math.max(seconds, 1));
    },
  };
}
