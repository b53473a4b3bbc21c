import { sortBy } from "es-toolkit";

import { findZonesContainingPoint } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";
import type { SweepPin } from "@shared/schemas/pins";
import type { Zone } from "@shared/schemas/zones";

export interface ZoneSweep {
  zone: Zone;
  /** The time of the zone's newest pin, by any agent. */
  lastSweptAt: string | null;
  /** Whether the user is in this zone. */
  isCurrent: boolean;
  dueVisitCount: number;
}

/** Returns the user's current zone, then those that are due a visit, with the longest unswept first. */
export function listZoneSweeps(
  zones: Zone[],
  pins: SweepPin[],
  position: Coordinates | null,
  dueCountsByZoneId?: Map<string, number>,
): ZoneSweep[] {
  const [currentZone] = position ? findZonesContainingPoint(zones, position) : [];
  const newestPinsByZoneId = new Map(sortBy(pins, ["createdAt"]).map((pin) => [pin.zoneId, pin]));
  const zoneSweeps = zones.map((zone) => ({
    zone,
    lastSweptAt: newestPinsByZoneId.get(zone.id)?.createdAt ?? null,
    isCurrent: zone === currentZone,
    dueVisitCount: dueCountsByZoneId?.get(zone.id) ?? 0,
  }));
  return sortBy(zoneSweeps, [
    ({ isCurrent }) => !isCurrent,
    ({ dueVisitCount }) => dueVisitCount === 0,
    ({ lastSweptAt }) => lastSweptAt ?? "",
  ]);
}
