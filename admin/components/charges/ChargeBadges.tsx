import { Group } from "@mantine/core";
import type { ReactNode } from "react";

import { describePaymentState, formatChargeStatus } from "@shared/format/charge";
import type { Charge, ChargeStatus } from "@shared/schemas/charges";

import type { Tone } from "../../theme/theme";
import { StatusBadge } from "../ui/StatusBadge";

const STATUS_TONES: Partial<Record<ChargeStatus, Tone>> = {
  disputed: "warning",
  cancelled: "muted",
};

export function ChargeBadges({ charge }: { charge: Charge }): ReactNode {
  const paymentState = describePaymentState(charge);

  return (
    <Group gap={6}>
      <StatusBadge
        tone={STATUS_TONES[charge.status] ?? "primary"}
        label={formatChargeStatus(charge)}
      />
      {paymentState && <StatusBadge {...paymentState} />}
    </Group>
  );
}
