import { isReviewable } from "@shared/rules/chargeState";
import { toTimestamp } from "@shared/rules/time";
import type { ReviewReason, VoidRequest } from "@shared/schemas/chargeReviews";

import { insertOnce } from "../../../db/insertOnce";
import { reviews } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import { publishCases } from "../../charges/publishCharges";
import { lockCharge } from "../lockCharge";

/** Opens a review of a stored charge, unless it is cancelled or already has one for `reason`. */
export function openReview(
  db: ScopedDatabase,
  chargeId: string,
  reason: Exclude<ReviewReason, "void_request">,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    if (!isReviewable(await lockCharge(transaction, chargeId))) return;
    await transaction.insert(reviews, { chargeId, reason }).onConflictDoNothing();
    await publishCases(transaction, [chargeId]);
  });
}

/**
 * Stores the request as a review with its id, and returns whether this was its first write. A
 * request that arrives after the cancellation is stored closed, as if it had arrived before.
 */
export function insertVoidRequest(
  db: ScopedDatabase,
  chargeId: string,
  { id, reason }: VoidRequest,
): Promise<boolean> {
  const payload = { id, chargeId, reason: "void_request", detail: reason } as const;
  return db.runTransaction(async (transaction) => {
    const row = isReviewable(await lockCharge(transaction, chargeId))
      ? payload
      : { ...payload, status: "cancelled" as const, decidedAt: toTimestamp(Date.now()) };
    const isFirstWrite = await insertOnce(transaction, reviews, row, payload);
    if (isFirstWrite) await publishCases(transaction, [chargeId]);
    return isFirstWrite;
  });
}
