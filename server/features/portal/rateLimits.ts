import { MINUTE_MS } from "@shared/rules/time";

import type { RateLimit } from "../../middleware/rateLimiter";

// Every limit counts by network address. A limit per charge would let a passer-by lock the
// motorist out.

export const RATE_LIMIT_WINDOW_MINUTES = 10;
const windowMs = RATE_LIMIT_WINDOW_MINUTES * MINUTE_MS;

/** Pages and photos. It is generous because a mobile network puts many phones behind one address. */
export const PAGE_LIMIT: RateLimit = { name: "portal_page", maxRequestCount: 600, windowMs };

export const LOOKUP_LIMIT: RateLimit = { name: "portal_lookup", maxRequestCount: 20, windowMs };

export const DISPUTE_LIMIT: RateLimit = { name: "portal_dispute", maxRequestCount: 10, windowMs };
