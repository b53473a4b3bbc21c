import type { ReactNode } from "react";

import { Badge, type BadgeProps } from "@/components/ui/Badge";
import { CHARGE_STATUS_LABELS } from "@shared/format/charge";
import type { ChargeStatus } from "@shared/schemas/charges";

const APPEARANCES: Record<ChargeStatus, Omit<BadgeProps, "label">> = {
  draft: { tone: "foregroundMuted", icon: "edit-3" },
  queued_offline: { tone: "warning", icon: "upload-cloud" },
  issued: { tone: "primary", icon: "check" },
  disputed: { tone: "warning", icon: "message-square" },
  upheld: { tone: "success", icon: "check-circle" },
  cancelled: { tone: "danger", icon: "x-circle" },
  unknown: { tone: "foregroundMuted", icon: "help-circle" },
};

export function ChargeStatusBadge({ status }: { status: ChargeStatus }): ReactNode {
  return <Badge label={CHARGE_STATUS_LABELS[status]} {...APPEARANCES[status]} />;
}
