import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { usePosition } from "@/hooks/locations/usePosition";
import { useNow } from "@/hooks/ui/useNow";
import { detectZones } from "@/lib/issue/zoneSelection";

/** Returns the user's only zone, or the zone that they are in, or else null. */
export function useDefaultZoneId(): string | null {
  const { zones } = useReferenceData();
  const { detectedZones } = detectZones(zones, usePosition(), useNow());
  const [zone] = zones.length === 1 ? zones : detectedZones;
  return zone?.id ?? null;
}
