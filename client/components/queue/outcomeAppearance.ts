import { QUEUE_OUTCOME_LABELS } from "@shared/format/queue";
import type { QueueOutcome } from "@shared/schemas/queue";

import type { BadgeProps } from "../ui/Badge";

type OutcomeAppearance = Required<BadgeProps>;

const OUTCOME_STYLES: Record<QueueOutcome, Omit<OutcomeAppearance, "label">> = {
  charged: { icon: "file-text", tone: "danger" },
  gone: { icon: "log-out", tone: "primary" },
  authorised: { icon: "check-circle", tone: "success" },
};

/** `outcome` is null between a conflict and the refresh that fetches the winning resolution. */
export function getOutcomeAppearance(outcome: QueueOutcome | null): OutcomeAppearance {
  if (outcome === null) return { label: "Resolved", icon: "check", tone: "foregroundMuted" };
  return { label: QUEUE_OUTCOME_LABELS[outcome], ...OUTCOME_STYLES[outcome] };
}
