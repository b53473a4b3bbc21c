import {
  type ActiveObservation,
  isDue,
  selectActiveObservations,
} from "@/lib/observations/activeObservations";
import type { FreeParking } from "@shared/rules/advisories";
import { findAuthorisingRecords } from "@shared/rules/authorisation";
import { findUncontrolledPeriod } from "@shared/rules/controlledHours";
import { MINUTE_MS } from "@shared/rules/time";
import type { AuthorisationRecords } from "@shared/schemas/authorisations";
import type { Zone } from "@shared/schemas/zones";

import type { ZoneContext } from "./zoneContext";

/** What a zone's hours, maximum stay and observations mean for a vehicle. They never change the verdict. */
export interface StayStatus {
  /** The vehicle's active observations in the zone, with the next due first. */
  observations: ActiveObservation[];
  /** The first of `observations` whose time is up, if the vehicle can be charged for it now. */
  dueObservation: ActiveObservation | null;
  freeParking: FreeParking | null;
  /** The maximum stay applies to the vehicle, and nobody has started its observation. */
  needsStayObservation: boolean;
}

const NO_STATUS: StayStatus = {
  observations: [],
  dueObservation: null,
  freeParking: null,
  needsStayObservation: false,
};

export function getStayStatus(
  { plate, zone, records }: { plate: string; zone: Zone | null; records: AuthorisationRecords },
  context: ZoneContext,
  nowMs: number,
): StayStatus {
  if (!zone) return NO_STATUS;

  const { permits, whitelistEntries } = findAuthorisingRecords(records, zone.id, nowMs);
  const isExempt = permits.length + whitelistEntries.length > 0;
  const observations = selectActiveObservations(context, nowMs, { plate, zoneId: zone.id }).filter(
    ({ violationCode }) => violationCode !== null || !isExempt,
  );

  const uncontrolledPeriod = findUncontrolledPeriod({ ...context, zone }, nowMs);
  const dueObservation =
    observations
      .filter(isDue)
      .find(({ violationCode }) => !uncontrolledPeriod || violationCode?.appliesAtAllTimes) ?? null;
  const status = { ...NO_STATUS, observations, dueObservation, freeParking: uncontrolledPeriod };
  if (uncontrolledPeriod || isExempt || zone.maxStayMinutes === null) return status;

  const maxStayMs = zone.maxStayMinutes * MINUTE_MS;
  const stay = observations.find(({ violationCode }) => violationCode === null);
  const remainingMs = stay?.remainingMs ?? maxStayMs;
  return {
    ...status,
    freeParking:
      zone.isStayFree && remainingMs > 0 ? { reason: "free_stay", remainingMs, maxStayMs } : null,
    needsStayObservation: !stay,
  };
}
