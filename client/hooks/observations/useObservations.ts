import { isEqual } from "es-toolkit";
import { useEffect, useState } from "react";

import { useSession } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useRecentCharges } from "@/hooks/charges/useCharges";
import {
  type ActiveObservation,
  type MeasuredObservation,
  selectActiveObservations,
} from "@/lib/observations/activeObservations";
import { SECOND_MS } from "@shared/rules/time";

/** Measures again when the observations change, and every second while there are any. */
function useMeasuredObservations(): MeasuredObservation[] {
  const { observations, outbox, services } = useSession();
  const [measurements, setMeasurements] = useState(observations.measureObservations);

  useEffect(() => {
    let cancelTimer: (() => void) | undefined;
    function updateMeasurements(): void {
      const latest = observations.measureObservations();
      setMeasurements((previous) => (isEqual(previous, latest) ? previous : latest));
      cancelTimer?.();
      if (latest.length > 0) {
        cancelTimer = services.deviceClock.startTimer(updateMeasurements, SECOND_MS);
      }
    }
    const unsubscribeFromList = observations.subscribe(updateMeasurements);
    const unsubscribeFromOutbox = outbox.subscribe(updateMeasurements);
    updateMeasurements();
    return () => {
      cancelTimer?.();
      unsubscribeFromList();
      unsubscribeFromOutbox();
    };
  }, [observations, outbox, services]);

  return measurements;
}

/** Returns the active observations in the user's zones, with the next due first. */
export function useActiveObservations(): ActiveObservation[] {
  const { violationCodes } = useReferenceData();
  return selectActiveObservations(useMeasuredObservations(), violationCodes, useRecentCharges());
}

export function useVehicleObservations(plate: string, zoneId: string | null): ActiveObservation[] {
  return useActiveObservations().filter(
    (observation) => observation.plate === plate && observation.zoneId === zoneId,
  );
}
