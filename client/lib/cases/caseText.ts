import type { ConfirmationRequest } from "@/services/system";
import { formatMoney } from "@shared/format/money";
import { isReviewable } from "@shared/rules/chargeState";
import type { ChargeReview } from "@shared/schemas/chargeReviews";

import type { CaseDetail, CaseKind } from "./caseRequests";

/** The labels of the decision that leaves the charge payable. */
export const KEEP_CHARGE_LABELS: Record<CaseKind, string> = {
  dispute: "Uphold charge",
  review: "Confirm charge",
};

export const REVIEW_EXPLANATIONS: Record<ChargeReview["reason"], string> = {
  late_authorisation:
    "A permit, whitelist entry or payment may not have reached the officer in time.",
  override: "The officer saw a valid authorisation and still issued the charge.",
  duplicate_charge: "This vehicle has another charge for the same violation, zone and day.",
  amount_mismatch: "The amount for this violation changed before the charge synced.",
  zone_unassigned: "The zone had been taken from the officer before the time of issue.",
  void_request: "The officer asks you to cancel this charge.",
  flag_resolved:
    "The charge came from a flag that a colleague had resolved or the office had withdrawn.",
  observation_ended: "The vehicle was marked as gone during the observation on the ticket.",
  code_archived: "The office had archived this violation before the time of issue.",
  clock_changed: "The time of issue, or the observed period, may be wrong.",
  free_parking: "The zone was suspended or outside its hours, and the officer's phone didn't know.",
  correction:
    "The officer issued a correction with another plate or a lower amount, or after this charge had changed. Cancel this charge to accept it. Confirming this charge cancels the correction.",
  unknown: "Update Kerbline to see why this review was opened.",
};

/** A review can open after its charge was cancelled. It then only needs to be closed. */
export function getCancellationLabel(kind: CaseKind, { charge }: CaseDetail): string {
  return isReviewable(charge) ? "Cancel charge" : `Close ${kind}`;
}

function describeDecision(
  kind: CaseKind,
  { id, charge }: CaseDetail,
  isCancellation: boolean,
): string {
  const subject = `The ${formatMoney(charge.amountMinor, charge.currency)} charge for ${charge.plate}`;
  if (!isReviewable(charge)) return `${subject} is already cancelled.`;
  if (!isCancellation) return `${subject} stays payable.`;

  const hasOtherOpenCase =
    (kind === "review" && charge.status === "disputed") ||
    charge.reviews.some((review) => review.status === "open" && review.id !== id);
  return hasOtherOpenCase
    ? `${subject} will not be payable, and every open dispute or review of it will close.`
    : `${subject} will not be payable.`;
}

export function buildDecisionConfirmation(
  kind: CaseKind,
  detail: CaseDetail,
  isCancellation: boolean,
): ConfirmationRequest {
  const confirmLabel = isCancellation
    ? getCancellationLabel(kind, detail)
    : KEEP_CHARGE_LABELS[kind];
  return {
    title: `${confirmLabel}?`,
    message: `${describeDecision(kind, detail, isCancellation)} This decision is final.`,
    confirmLabel,
    cancelLabel: "Go back",
    isDestructive: isCancellation,
  };
}

/** Says why a decision was refused, from the case as the server has it now. */
export function formatConflict({ status, decidedByName, charge }: CaseDetail): string {
  if (status === "open" && isReviewable(charge)) return "The motorist has added a statement";
  return decidedByName === null
    ? "This charge has already been cancelled"
    : `Already ${status} by ${decidedByName}`;
}
