import { formatPermitTitle, formatWhitelistTitle } from "@/components/checks/recordRows";
import { formatPaidUntil, formatPaymentStart } from "@/components/checks/verdictText";
import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/theme";
import { describeFreeParking } from "@/lib/checks/freeParkingText";
import { formatDueTitle } from "@/lib/observations/observationText";
import type { PatrolResult } from "@/lib/patrol/patrolStore";
import { formatAge } from "@shared/format/time";

export interface DecisionText {
  tone: Tone;
  icon: IconName;
  title: string;
  /** A shorter `title`, for a badge. */
  label: string;
}

const PASS_STYLE = { tone: "success", icon: "check-circle" } as const;
const DOUBT_STYLE = { tone: "warning", icon: "help-circle" } as const;
const CHARGE_STYLE = { tone: "danger", icon: "alert-circle" } as const;

export const CHARGED_TEXT: DecisionText = {
  tone: "primary",
  icon: "file-text",
  title: "Charge issued",
  label: "Charged",
};

export function describeDecision(
  { decision, check: { nowMs } }: PatrolResult,
  timeZone: string,
): DecisionText {
  switch (decision.reason) {
    case "permit":
      return {
        ...PASS_STYLE,
        title: formatPermitTitle(decision.permit),
        label: decision.permit.type,
      };
    case "whitelist":
      return { ...PASS_STYLE, title: formatWhitelistTitle(decision.entry), label: "Whitelisted" };
    case "payment": {
      const title = formatPaidUntil(decision.payment, nowMs, timeZone);
      return { ...PASS_STYLE, title, label: title };
    }
    case "free_parking": {
      const { title, label } = describeFreeParking(decision.freeParking, nowMs, timeZone);
      return { ...PASS_STYLE, icon: "clock", title, label };
    }
    case "observation_due":
      return { ...CHARGE_STYLE, title: formatDueTitle(decision.observation), label: "Time is up" };
    case "flagged":
      return { tone: "warning", icon: "flag", title: "Flagged by the office", label: "Flagged" };
    case "unknown":
      return { ...DOUBT_STYLE, title: "Could not check", label: "Not checked" };
    case "near_match":
      return { ...DOUBT_STYLE, title: "Check the plate", label: "Similar plate" };
    case "grace_period":
      return { tone: "warning", icon: "clock", title: "Payment just ended", label: "Grace period" };
    case "payment_not_started": {
      const title = formatPaymentStart(decision.payment, nowMs, timeZone);
      return { tone: "warning", icon: "clock", title, label: "Not yet paid" };
    }
    case "payment_expired": {
      const title = `Payment expired ${formatAge(decision.paidUntil, nowMs)}`;
      return { ...CHARGE_STYLE, title, label: "Expired" };
    }
    case "not_authorised":
      return { ...CHARGE_STYLE, title: "No valid permit or payment", label: "Not authorised" };
  }
}
