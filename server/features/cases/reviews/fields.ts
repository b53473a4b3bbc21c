import { reviews } from "../../../db/schema";
import { selectUserName } from "../../accounts/userFields";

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
  decidedByName: selectUserName(reviews.decidedBy),
  decidedAt: reviews.decidedAt,
  note: reviews.note,
};
