import { eq } from "drizzle-orm";

import type { ChargeReview, VoidRequest } from "@shared/schemas/chargeReviews";

import { reviewFields } from "./fields";
import { insertOnce } from "../../db/insertOnce";
import { getMissingRowError } from "../../db/requireRow";
import { reviews } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";

/** Returns the review `id`, or throws 403 or 404. */
export async function getReview(db: ScopedDatabase, id: string): Promise<ChargeReview> {
  const [review] = await db.select(reviewFields, reviews, eq(reviews.id, id));
  if (!review) throw await getMissingRowError(db, reviews, id);
  return review;
}

/** Opens a review with the request's id, and returns whether this was its first write. */
export function insertVoidRequest(
  db: ScopedDatabase,
  chargeId: string,
  { id, reason }: VoidRequest,
): Promise<boolean> {
  return insertOnce(db, reviews, { id, chargeId, reason: "void_request", detail: reason });
}
