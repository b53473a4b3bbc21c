import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { formatCountdown } from "@/lib/observations/observationText";

export function CountdownBadge({ remainingMs }: { remainingMs: number }): ReactNode {
  if (remainingMs === 0) return <Badge tone="success" icon="check" label="Time is up" />;
  return <Badge tone="warning" icon="clock" label={formatCountdown(remainingMs)} />;
}
