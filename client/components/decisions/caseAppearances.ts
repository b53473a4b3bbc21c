import type { BadgeProps } from "@/components/ui/Badge";
import type { CaseSummary } from "@/lib/decisions/caseRequests";

export const CASE_ICONS = { dispute: "message-square", review: "eye" } as const;

export const CASE_STATUS_APPEARANCES: Record<CaseSummary["status"], Required<BadgeProps>> = {
  open: { label: "Open", tone: "warning", icon: "clock" },
  upheld: { label: "Upheld", tone: "success", icon: "check-circle" },
  confirmed: { label: "Confirmed", tone: "success", icon: "check-circle" },
  cancelled: { label: "Cancelled", tone: "danger", icon: "x-circle" },
};
