import { useIsFocused } from "@react-navigation/native";

import { useZoneContext } from "@/hooks/checks/useZoneContext";
import { useNow } from "@/hooks/ui/useNow";
import {
  type ActiveObservation,
  selectActiveObservations,
} from "@/lib/observations/activeObservations";
import { SECOND_MS } from "@shared/rules/time";

/** Returns the active observations, or those of one `vehicle`, with the next due first. */
export function useActiveObservations(vehicle?: {
  plate: string;
  zoneId: string | null;
}): ActiveObservation[] {
  const context = useZoneContext();
  const showsCountdown = useIsFocused() && context.observations.length > 0;
  return selectActiveObservations(context, useNow(showsCountdown ? SECOND_MS : undefined), vehicle);
}
