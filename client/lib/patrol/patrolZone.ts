import type { ZoneDetection } from "@/lib/issue/zoneSelection";

export interface PatrolZone {
  /** Null until GPS or the officer has selected one. */
  zoneId: string | null;
  isPicked: boolean;
  /** The zone that GPS showed last. */
  gpsZoneId: string | null;
}

export const NO_PATROL_ZONE: PatrolZone = { zoneId: null, isPicked: false, gpsZoneId: null };

/**
 * Follows the officer into another zone, and returns `current` itself if they have entered none. A
 * zone stays through a loss of GPS, as in a garage, and a picked one also while it is near.
 */
export function followPosition(
  current: PatrolZone,
  { currentZone, detectedZones }: ZoneDetection,
): PatrolZone {
  if (!currentZone || currentZone.id === current.gpsZoneId) return current;
  const gpsZoneId = currentZone.id;
  const keepsZone = current.isPicked && detectedZones.some(({ id }) => id === current.zoneId);
  return keepsZone ? { ...current, gpsZoneId } : { zoneId: gpsZoneId, isPicked: false, gpsZoneId };
}
