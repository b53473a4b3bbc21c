import { eq, sql } from "drizzle-orm";

import { reviews, users } from "../../db/schema";

const isDecidingUser = eq(users.id, reviews.decidedBy);

/** Selects a `ChargeReview` from `reviews`. */
export const reviewFields = {
  id: reviews.id,
  chargeId: reviews.chargeId,
  reason: reviews.reason,
  detail: reviews.detail,
  status: reviews.status,
  openedAt: reviews.openedAt,
  decisionId: reviews.decisionId,
  decidedBy: reviews.decidedBy,
  decidedByName: sql<string | null>`(select ${users.name} from ${users} where ${isDecidingUser})`,
  decidedAt: reviews.decidedAt,
  note: reviews.note,
};
