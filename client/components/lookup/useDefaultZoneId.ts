import { useNow } from "@/hooks/useNow";
import { usePosition } from "@/hooks/usePosition";
import { useReferenceData } from "@/hooks/useReferenceData";
import { isFreshFix } from "@/stores/positionStore";
import { findZonesContainingPoint } from "@shared/rules/geometry";

/** Returns the user's only zone, or the zone that they are in, or else null. */
export function useDefaultZoneId(): string | null {
  const { zones } = useReferenceData();
  const fix = usePosition();
  const detectedZones = isFreshFix(fix, useNow()) ? findZonesContainingPoint(zones, fix) : [];
  const [zone] = zones.length === 1 ? zones : detectedZones;
  return zone?.id ?? null;
}
