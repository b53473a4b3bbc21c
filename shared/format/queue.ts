import type { QueueOutcome } from "../schemas/queue";

export const QUEUE_OUTCOME_LABELS: Record<QueueOutcome | "unknown", string> = {
  charged: "Charged",
  gone: "Vehicle gone",
  authorised: "Authorised",
  unknown: "Resolved",
};

export const AUTHORISED_REASONS = ["No contravention", "Blue Badge"];
