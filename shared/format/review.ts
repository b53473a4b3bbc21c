import type { ChargeDispute, ChargeReview } from "../schemas/chargeReviews";

export const REVIEW_REASON_LABELS: Record<ChargeReview["reason"], string> = {
  late_authorisation: "Vehicle may have been authorised",
  override: "Authorisation overridden",
  duplicate_charge: "Possible duplicate charge",
  amount_mismatch: "Amount differs from the current one",
  zone_unassigned: "Zone was no longer assigned",
  void_request: "Void requested",
  flag_resolved: "Flag was already resolved",
  observation_ended: "Observation had ended",
  code_archived: "Violation was no longer in use",
  clock_changed: "Phone's clock was changed",
  free_parking: "Parking was free",
  correction: "Corrected by the officer",
  unknown: "Other reason",
};

export const REVIEW_STATUS_LABELS: Record<ChargeReview["status"], string> = {
  open: "Under review",
  confirmed: "Confirmed on review",
  cancelled: "Cancelled on review",
  unknown: "Reviewed",
};

export const DISPUTE_STATUS_LABELS: Record<ChargeDispute["status"], string> = {
  open: "Disputed by the motorist",
  upheld: "Dispute rejected",
  cancelled: "Dispute closed: charge cancelled",
  unknown: "Dispute decided",
};
