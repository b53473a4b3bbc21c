import { memoize } from "es-toolkit";
import type { Pool } from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import { SECOND_MS } from "@shared/rules/time";

import { RateLimitError } from "./HttpError";

/** Define each limit once, as a constant: the limiter keeps state per object. */
export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowMs: number;
}

export interface RateLimiter {
  /** Counts one request by `key`, and throws 429 once `limit` is exceeded. */
  countRequest: (limit: RateLimit, key: string) => Promise<void>;
}

/** The counters are in PostgreSQL, so all API processes share them. */
export function createRateLimiter(pool: Pool): RateLimiter {
  const getLimiter = memoize(
    (limit: RateLimit) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
        keyPrefix: limit.name,
        points: limit.maxRequestCount,
        duration: limit.windowMs / SECOND_MS,
      }),
  );

  return {
    countRequest: async (limit, key) => {
      try {
        await getLimiter(limit).consume(key);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new RateLimitError(Math.ceil(error.msBeforeNext / SECOND_MS));
      }
    },
  };
}
