import { HOUR_MS, MINUTE_MS } from "@shared/rules/time";
import type { Charge } from "@shared/schemas/charges";
import type { AgentLocation } from "@shared/schemas/locations";
import type { Observation } from "@shared/schemas/observations";

import type { ChargeDraft } from "./chargeDraft";

/** A draft that is resumed later than this does not show that the vehicle stayed. */
export const MAX_CHECK_AGE_MS = 30 * MINUTE_MS;
const LOCATION_MEMORY_MS = 2 * HOUR_MS;

/** `ownCharges` are newest first. */
export function getDraftLocation(
  { location, zoneId }: ChargeDraft,
  ownCharges: Charge[],
  nowMs: number,
): string {
  const [lastCharge] = ownCharges;
  const isNearby =
    lastCharge?.zoneId === zoneId && nowMs - Date.parse(lastCharge.issuedAt) < LOCATION_MEMORY_MS;
  return location ?? (isNearby ? (lastCharge.location ?? "") : "");
}

/** Returns the start of the period that the ticket states. */
export function getObservedFrom(
  { checkedAt, replacesChargeId }: ChargeDraft,
  observation: Observation | null,
  nowMs: number,
): string | null {
  if (observation) return observation.startedAt;
  const isCurrent = checkedAt !== null && nowMs - Date.parse(checkedAt) <= MAX_CHECK_AGE_MS;
  return isCurrent || replacesChargeId !== null ? checkedAt : null;
}

/** Returns the position of the vehicle, from which the officer may since have walked away. */
export function selectChargeFix(
  { vehicleFix, zoneFix }: ChargeDraft,
  observation: Observation | null,
  lastFix: AgentLocation | null,
): AgentLocation | null {
  if (!observation?.accuracyM) return vehicleFix ?? zoneFix ?? lastFix;
  return {
    lat: observation.lat,
    lng: observation.lng,
    accuracyM: observation.accuracyM,
    at: observation.startedAt,
  };
}
