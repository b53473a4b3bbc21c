import type { ScopedDatabase } from "@server/db/ScopedDatabase";
import { getCharge } from "@server/features/charges/queries";
import type { ReviewReason } from "@shared/schemas/chargeReviews";

export async function getReviewReasons(
  db: ScopedDatabase,
  chargeId: string,
): Promise<ReviewReason[]> {
  const { reviews } = await getCharge(db, chargeId);
  return reviews.map(({ reason }) => reason);
}
