import type { BadgeProps } from "@/components/ui/Badge";
import type { CaseSummary } from "@/lib/cases/caseRequests";

export const CASE_ICONS = { dispute: "message-square", review: "eye" } as const;

/** The labels name the charge, because an "upheld" dispute would mean that the motorist won. */
export const CASE_STATUS_APPEARANCES: Record<CaseSummary["status"], Required<BadgeProps>> = {
  open: { label: "Open", tone: "warning", icon: "clock" },
  upheld: { label: "Charge upheld", tone: "success", icon: "check-circle" },
  confirmed: { label: "Charge confirmed", tone: "success", icon: "check-circle" },
  cancelled: { label: "Charge cancelled", tone: "danger", icon: "x-circle" },
  unknown: { label: "Decided", tone: "foregroundMuted", icon: "check" },
};
