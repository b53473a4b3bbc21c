import { eq } from "drizzle-orm";

import type { ChargeReview } from "@shared/schemas/chargeReviews";
import type { Page } from "@shared/schemas/common";
import type { CaseListQuery } from "@shared/schemas/decisions";
import type { ReviewDetail, ReviewSummary } from "@shared/schemas/reviews";

import { reviewFields } from "./fields";
import { getMissingRowError } from "../../../db/requireRow";
import { reviews } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import { getCaseEvidence } from "../evidence";
import { createCaseKeyset, selectChargeSummary } from "../queries";

export async function listReviews(
  db: ScopedDatabase,
  query: CaseListQuery,
): Promise<Page<ReviewSummary>> {
  const keyset = createCaseKeyset(reviews, reviews.openedAt, query);
  const rows = await db
    .select({ ...reviewFields, charge: selectChargeSummary(reviews) }, reviews, keyset.condition)
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return keyset.toPage(rows, (review) => review.openedAt);
}

/** Returns the review `id`, or throws 403 or 404. */
export async function getReview(db: ScopedDatabase, id: string): Promise<ChargeReview> {
  const [review] = await db.select(reviewFields, reviews, eq(reviews.id, id));
  if (!review) throw await getMissingRowError(db, reviews, id);
  return review;
}

export async function getReviewDetail(db: ScopedDatabase, id: string): Promise<ReviewDetail> {
  const review = await getReview(db, id);
  return { ...review, ...(await getCaseEvidence(db, review.chargeId)) };
}
