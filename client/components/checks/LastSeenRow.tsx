import { maxBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { ListRow } from "@/components/ui/ListRow";
import { useSession } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { isRecentCheck } from "@/lib/checks/checkLog";
import type { VehicleCheck } from "@/lib/checks/vehicleCheck";
import { joinDetails } from "@shared/format/text";
import { formatAge } from "@shared/format/time";
import type { Sighting } from "@shared/schemas/vehicles";

/** The vehicle's last check by any agent, apart from the one that the user is making. */
export function LastSeenRow({
  check: { plate, records, nowMs },
}: {
  check: VehicleCheck;
}): ReactNode {
  const { checkLog, userId } = useSession();
  const { zones } = useReferenceData();
  const unsentSightings = useStore(checkLog, (state) => state.unsentChecks)
    .filter((unsentCheck) => unsentCheck.plate === plate)
    .map(({ at, zoneId }): Sighting => ({ at, zoneId, agentId: userId, agentName: "" }));
  const sighting = maxBy(
    [...records.sightings, ...unsentSightings].filter(
      (candidate) => candidate.agentId !== userId || !isRecentCheck(candidate, nowMs),
    ),
    ({ at }) => Date.parse(at),
  );
  if (!sighting) return null;

  return (
    <ListRow
      icon="eye"
      tone="foregroundMuted"
      title={`Last seen ${formatAge(sighting.at, nowMs)}`}
      subtitle={joinDetails(
        zones.find(({ id }) => id === sighting.zoneId)?.name,
        `By ${sighting.agentId === userId ? "you" : sighting.agentName}`,
      )}
    />
  );
}
