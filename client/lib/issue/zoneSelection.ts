import { isFreshFix } from "@/lib/locations/positionStore";
import { findZonesContainingPoint } from "@shared/rules/geometry";
import type { AgentLocation } from "@shared/schemas/locations";
import type { Zone } from "@shared/schemas/zones";

import {
  type ChargeDraft,
  type DraftChanges,
  EMPTY_DECISIONS,
  EMPTY_ZONE,
  hasContent,
} from "./chargeDraft";

export interface ZoneDetection {
  /** Null when the last known fix is too old to select a zone. */
  freshFix: AgentLocation | null;
  /** The zones that contain `freshFix`, smallest first. */
  detectedZones: Zone[];
}

export function detectZones(
  zones: Zone[],
  fix: AgentLocation | null,
  nowMs: number,
): ZoneDetection {
  if (!isFreshFix(fix, nowMs)) return { freshFix: null, detectedZones: [] };
  return { freshFix: fix, detectedZones: findZonesContainingPoint(zones, fix) };
}

/**
 * Returns the change that GPS makes to the draft's zone, or null for none. The zone follows the
 * officer only until a plate is entered or a zone is picked, because the vehicle stays where it is.
 */
export function getDetectedZoneChanges(
  draft: ChargeDraft,
  { freshFix, detectedZones }: ZoneDetection,
): DraftChanges | null {
  const gpsSource = { zoneSource: "gps", zoneFix: freshFix } as const;
  const isFollowingGps =
    draft.zoneId === null || (draft.zoneSource === "gps" && !hasContent(draft));

  if (!isFollowingGps) {
    const isInZone = detectedZones.some(({ id }) => id === draft.zoneId);
    return draft.zoneSource === null && isInZone ? gpsSource : null;
  }
  const zoneId = detectedZones[0]?.id ?? null;
  if (zoneId === draft.zoneId) return null;
  return zoneId === null ? EMPTY_ZONE : { zoneId, ...gpsSource, ...EMPTY_DECISIONS };
}

export function getPickedZoneChanges(draft: ChargeDraft, zoneId: string): DraftChanges {
  if (zoneId === draft.zoneId) return {};
  return { zoneId, zoneSource: "manual", zoneFix: null, ...EMPTY_DECISIONS };
}

/** A picked zone stays for the next vehicle, as in a garage, unless GPS shows another one. */
export function getNextVehicleZone(
  { zoneId, zoneSource }: ChargeDraft,
  { detectedZones }: ZoneDetection,
): DraftChanges {
  const isElsewhere = detectedZones.length > 0 && !detectedZones.some(({ id }) => id === zoneId);
  return zoneSource === "manual" && !isElsewhere ? { zoneId, zoneSource } : EMPTY_ZONE;
}

/** Returns the fix that a charge records: the last one, unless the officer has left the zone. */
export function selectChargeFix(
  { zoneFix }: ChargeDraft,
  zone: Zone | undefined,
  lastFix: AgentLocation | null,
): AgentLocation | null {
  const isInZone = zone && lastFix && findZonesContainingPoint([zone], lastFix).length > 0;
  return isInZone ? lastFix : (zoneFix ?? lastFix);
}
