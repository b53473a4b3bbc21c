import { useNow } from "@/hooks/ui/useNow";
import { buildVehicleCheck, type VehicleCheck } from "@/lib/checks/vehicleCheck";
import { MINUTE_MS } from "@shared/rules/time";

import { useVehicleSources } from "./useVehicleSources";
import { useZoneContext } from "./useZoneContext";

/**
 * The check for a row of a long list. It reuses a live result for a minute, and omits the user's own
 * charges so that a change of the outbox renders nothing.
 */
export function useVerdict(plate: string, zoneId: string): VehicleCheck | null {
  const query = { plate, zoneId };
  const { sources } = useVehicleSources(query, MINUTE_MS);
  const zoneContext = useZoneContext();
  const nowMs = useNow();
  return sources && buildVehicleCheck(query, sources, { ...zoneContext, ownCharges: [], nowMs });
}
