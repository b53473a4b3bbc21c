import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useRecentCharges } from "@/hooks/charges/useCharges";
import { useNow } from "@/hooks/ui/useNow";
import {
  type ActiveObservation,
  selectActiveObservations,
} from "@/lib/observations/activeObservations";
import { SECOND_MS } from "@shared/rules/time";

/** Returns the active observations in the user's zones, with the next due first. */
export function useActiveObservations(): ActiveObservation[] {
  const { violationCodes } = useReferenceData();
  const observations = useStore(useSession().observations, (state) => state.items);
  const nowMs = useNow(observations.length > 0 ? SECOND_MS : undefined);
  return selectActiveObservations(observations, violationCodes, useRecentCharges(), nowMs);
}

export function useVehicleObservations(plate: string, zoneId: string | null): ActiveObservation[] {
  return useActiveObservations().filter(
    (observation) => observation.plate === plate && observation.zoneId === zoneId,
  );
}
