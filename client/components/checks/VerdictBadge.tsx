import type { ReactNode } from "react";

import { Badge } from "@/components/ui/Badge";
import { useVerdict } from "@/hooks/checks/useVerdict";
import { useZoneContext } from "@/hooks/checks/useZoneContext";
import { joinDetails } from "@shared/format/text";

import { getVerdictBadge } from "./verdictText";

export function VerdictBadge({ plate, zoneId }: { plate: string; zoneId: string }): ReactNode {
  const zoneContext = useZoneContext();
  const check = useVerdict(plate, zoneId);
  if (!check) return <Badge tone="foregroundMuted" label="Checking…" />;

  const isCached = check.source === "cached" && check.verdict !== "unknown";
  const badge = getVerdictBadge(check, zoneId, zoneContext);
  return <Badge {...badge} label={joinDetails(badge.label, isCached && "cached")} />;
}
