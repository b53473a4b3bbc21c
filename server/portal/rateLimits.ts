import { MINUTE_MS } from "@shared/rules/time";

import type { PageContext } from "./pageContext";
import { RateLimitError } from "../http/HttpError";
import type { RateLimit } from "../http/rateLimiter";

// Every limit counts by network address. A limit per charge would let a passer-by lock the
// motorist out.

export const RATE_LIMIT_WINDOW_MINUTES = 10;
const windowMs = RATE_LIMIT_WINDOW_MINUTES * MINUTE_MS;

/** Pages and photos. It is generous because a mobile network puts many phones behind one address. */
export const PAGE_LIMIT: RateLimit = { name: "portal_page", maxRequestCount: 600, windowMs };

export const LOOKUP_LIMIT: RateLimit = { name: "portal_lookup", maxRequestCount: 20, windowMs };

export const DISPUTE_LIMIT: RateLimit = { name: "portal_dispute", maxRequestCount: 10, windowMs };

/**
 * Counts a form's submission, and returns whether it is within `limit`. A thrown `RateLimitError`
 * would reach the error page, which loses what the motorist typed.
 */
export async function admitSubmission(
  { rateLimiter, request, response }: PageContext,
  limit: RateLimit,
): Promise<boolean> {
  try {
    await rateLimiter.countRequest(limit, String(request.ip));
    return true;
  } catch (error) {
    if (!(error instanceof RateLimitError)) throw error;
    response.set("Retry-After", `${error.retryAfterSeconds}`);
    return false;
  }
}
