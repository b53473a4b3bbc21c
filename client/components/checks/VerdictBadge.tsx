import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { useProfile } from "@/context/SessionContext";
import { useVerdict } from "@/hooks/checks/useVerdict";
import { joinDetails } from "@shared/format/text";

import { formatVerdictLabel, VERDICT_STYLES } from "./verdictText";

export function VerdictBadge({ plate, zoneId }: { plate: string; zoneId: string }): ReactNode {
  const { timeZone } = useProfile().operator;
  const check = useVerdict(plate, zoneId);
  if (!check) return <Badge tone="foregroundMuted" label="Checking…" />;

  const isCached = check.source === "cached" && check.verdict !== "unknown";
  const label = joinDetails(formatVerdictLabel(check, zoneId, timeZone), isCached && "cached");
  return <Badge {...VERDICT_STYLES[check.verdict]} label={label} />;
}
