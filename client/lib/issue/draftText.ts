import { formatGpsAccuracy } from "@/lib/charges/chargeText";
import { isFreshFix } from "@/lib/locations/positionStore";
import type { ConfirmationRequest } from "@/services/system";
import { formatCount, joinDetails } from "@shared/format/text";
import { formatAge } from "@shared/format/time";
import type { AgentLocation } from "@shared/schemas/locations";

import { type ChargeDraft, ISSUE_STEPS, type IssueStep } from "./chargeDraft";

export const STEP_TITLES: Record<IssueStep, string> = {
  plate: "Plate",
  vehicle: "Vehicle",
  violation: "Violation",
  evidence: "Evidence and review",
};

export const DISCARD_CONFIRMATION: ConfirmationRequest = {
  title: "Discard this charge?",
  message: "It hasn't been issued. Its details and photos will be deleted.",
  confirmLabel: "Discard",
  cancelLabel: "Keep it",
  isDestructive: true,
};

/** `Step 2 of 4` */
export function formatStepNumber(step: IssueStep): string {
  return `Step ${ISSUE_STEPS.indexOf(step) + 1} of ${ISSUE_STEPS.length}`;
}

/** `KL68XRT · Step 4 of 4 · 3 photos` */
export function formatDraftSummary({ plate, step, photos }: ChargeDraft): string {
  const photoCount = photos.length > 0 && formatCount(photos.length, "photo");
  return joinDetails(plate, formatStepNumber(step), photoCount);
}

/** `GPS, within 6 m` or `Last known, 12 min ago` */
export function formatFix(fix: AgentLocation, nowMs: number): string {
  const { at, accuracyM } = fix;
  return isFreshFix(fix, nowMs)
    ? formatGpsAccuracy(accuracyM)
    : `Last known, ${formatAge(at, nowMs)}`;
}
