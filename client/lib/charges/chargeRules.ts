import { isReviewable } from "@shared/rules/chargeState";
import type { ChargeReview } from "@shared/schemas/chargeReviews";
import type { Charge } from "@shared/schemas/charges";

type ReviewStatus = ChargeReview["status"];

function isClosedByCancellation({ status, decisionId }: ChargeReview): boolean {
  return status === "cancelled" && decisionId === null;
}

/** A cancellation is final, whatever other reviews are still open. */
const REVIEW_STATUS_PRECEDENCE: ReviewStatus[] = ["cancelled", "open", "confirmed"];

/** Returns the combined status of a charge's reviews, except those that a cancellation elsewhere closed. */
export function getReviewStatus({ reviews }: Pick<Charge, "reviews">): ReviewStatus | undefined {
  return REVIEW_STATUS_PRECEDENCE.find((status) =>
    reviews.some((review) => review.status === status && !isClosedByCancellation(review)),
  );
}

export function canRequestVoid(charge: Charge, userId: string): boolean {
  const hasOpenRequest = charge.reviews.some(
    ({ reason, status }) => reason === "void_request" && status === "open",
  );
  return charge.agentId === userId && isReviewable(charge) && !hasOpenRequest;
}

/** The open reviews that the officer did not knowingly cause with an override or a void request. */
export function listUnexpectedReviews({ reviews }: Pick<Charge, "reviews">): ChargeReview[] {
  return reviews.filter(
    ({ status, reason }) => status === "open" && reason !== "override" && reason !== "void_request",
  );
}
