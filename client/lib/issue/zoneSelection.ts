import { union } from "es-toolkit";

import { isFreshFix } from "@/lib/locations/positionStore";
import { findZonesContainingPoint } from "@shared/rules/geometry";
import { findZonesNearPoint } from "@shared/rules/zoneDistance";
import type { AgentLocation } from "@shared/schemas/locations";
import type { Zone } from "@shared/schemas/zones";

import {
  type ChargeDraft,
  type DraftChanges,
  EMPTY_DECISIONS,
  EMPTY_ZONE,
  hasContent,
} from "./chargeDraft";

/** A less accurate fix, such as one from a cell tower, detects no zone. */
const MAX_ACCURACY_METRES = 100;
/** An officer stands on the footway, beside the bay. */
const MIN_SEARCH_RADIUS_METRES = 10;
const MAX_NEAR_ZONE_COUNT = 4;

export interface ZoneDetection {
  /** Null when the last known fix is too old or too inaccurate to select a zone. */
  freshFix: AgentLocation | null;
  /** The smallest zone that contains `freshFix`. GPS selects no other. */
  currentZone: Zone | null;
  /** The zones to offer: those that contain `freshFix`, smallest first, and then those near it. */
  detectedZones: Zone[];
}

export function detectZones(
  zones: Zone[],
  fix: AgentLocation | null,
  nowMs: number,
): ZoneDetection {
  if (!isFreshFix(fix, nowMs) || fix.accuracyM > MAX_ACCURACY_METRES) {
    return { freshFix: null, currentZone: null, detectedZones: [] };
  }
  const radiusMetres = Math.max(fix.accuracyM, MIN_SEARCH_RADIUS_METRES);
  const nearZones = findZonesNearPoint(zones, fix, radiusMetres);
  const containingZones = findZonesContainingPoint(nearZones, fix);
  return {
    freshFix: fix,
    currentZone: containingZones[0] ?? null,
    detectedZones: union(containingZones, nearZones.slice(0, MAX_NEAR_ZONE_COUNT)),
  };
}

/** Lists `zones` for a picker, beginning with the detected ones. */
export function listZoneOptions(
  zones: Zone[],
  { currentZone, detectedZones }: ZoneDetection,
): { value: string; label: string; detail?: string }[] {
  return union(detectedZones, zones).map((zone) => {
    const option = { value: zone.id, label: zone.name };
    if (zone === currentZone) return { ...option, detail: "You are here" };
    return detectedZones.includes(zone) ? { ...option, detail: "Nearby" } : option;
  });
}

/**
 * Returns the change that GPS makes to the draft's zone, or null for none. The zone follows the
 * officer only until a plate is entered or a zone is picked, because the vehicle stays where it is.
 */
export function getDetectedZoneChanges(
  draft: ChargeDraft,
  { freshFix, currentZone, detectedZones }: ZoneDetection,
): DraftChanges | null {
  const gpsSource = { zoneSource: "gps", zoneFix: freshFix } as const;
  const isFollowingGps =
    draft.zoneId === null || (draft.zoneSource === "gps" && !hasContent(draft));

  if (!isFollowingGps) {
    const containingZones = freshFix ? findZonesContainingPoint(detectedZones, freshFix) : [];
    const isInZone = containingZones.some(({ id }) => id === draft.zoneId);
    return draft.zoneSource === null && isInZone ? gpsSource : null;
  }
  const zoneId = currentZone?.id ?? null;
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
