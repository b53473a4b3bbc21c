import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/theme";
import type { ChargeReview } from "@shared/schemas/chargeReviews";

export const REVIEW_APPEARANCES: Record<ChargeReview["status"], { tone: Tone; icon: IconName }> = {
  open: { tone: "warning", icon: "eye" },
  confirmed: { tone: "success", icon: "check-circle" },
  cancelled: { tone: "danger", icon: "x-circle" },
  unknown: { tone: "foregroundMuted", icon: "help-circle" },
};
