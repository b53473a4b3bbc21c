import type { ConfirmationRequest } from "@/services/system";
import { formatCount, joinDetails } from "@shared/format/text";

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

export function buildReplacementQuestion({
  plate,
  detailsPlate,
}: ChargeDraft): ConfirmationRequest {
  return {
    title: "Replace the unfinished charge?",
    message: `You haven't issued the charge for ${plate || detailsPlate}. Starting a new one discards it.`,
    confirmLabel: "Start new",
    cancelLabel: "Resume it",
    isDestructive: true,
  };
}
