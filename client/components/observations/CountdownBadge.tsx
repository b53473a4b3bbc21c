import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { isDue } from "@/lib/observations/activeObservations";
import { formatCountdown } from "@/lib/observations/observationText";
import { formatDuration } from "@shared/format/time";
import { MINUTE_MS } from "@shared/rules/time";

export function CountdownBadge({ remainingMs }: { remainingMs: number }): ReactNode {
  if (!isDue({ remainingMs })) {
    return <Badge tone="primary" icon="clock" label={formatCountdown(remainingMs)} />;
  }
  const label = -remainingMs < MINUTE_MS ? "Time is up" : `${formatDuration(-remainingMs)} over`;
  return <Badge tone="danger" icon="alert-circle" label={label} />;
}
