import type { BadgeProps } from "@/components/ui/Badge";
import { QUEUE_OUTCOME_LABELS } from "@shared/format/queue";
import { isWithdrawn } from "@shared/rules/chargeSources";
import type { Flag, QueueOutcome } from "@shared/schemas/queue";

type OutcomeAppearance = Required<BadgeProps>;

export const OUTCOME_APPEARANCES: Record<QueueOutcome, OutcomeAppearance> = {
  charged: { label: QUEUE_OUTCOME_LABELS.charged, icon: "file-text", tone: "danger" },
  gone: { label: QUEUE_OUTCOME_LABELS.gone, icon: "log-out", tone: "primary" },
  authorised: { label: QUEUE_OUTCOME_LABELS.authorised, icon: "check-circle", tone: "success" },
};

export function getResolutionAppearance(flag: Flag): OutcomeAppearance {
  const { outcome } = flag;
  // After a conflict, the outcome is unknown until a refresh fetches the winning resolution.
  if (outcome === null) return { label: "Resolved", icon: "check", tone: "foregroundMuted" };
  if (isWithdrawn(flag)) return { label: "Withdrawn", icon: "slash", tone: "foregroundMuted" };
  return OUTCOME_APPEARANCES[outcome];
}
