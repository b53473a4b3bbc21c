import { type ChargeState, isActive } from "./chargeState";
import { DAY_MS } from "./time";
import type { Charge } from "../schemas/charges";
import type { Observation } from "../schemas/observations";

export const MAX_OBSERVATION_MS = DAY_MS;
export const OBSERVATION_PHOTO_RETENTION_HOURS = 48;

type ObservationSubject = Pick<Observation, "plate" | "zoneId" | "violationCodeId">;
type StartedObservation = ObservationSubject & Pick<Observation, "id" | "startedAt">;
export type ObservedCharge = ChargeState &
  Pick<Charge, keyof ObservationSubject | "issuedAt" | "observationId">;

/** At most one observation with each key is active. */
export function getSubjectKey({ plate, zoneId, violationCodeId }: ObservationSubject): string {
  return `${plate}:${zoneId}:${violationCodeId}`;
}

/** Whether marking the vehicle of `departure` as gone at its `endedAt` ends `observation`. */
export function isEndedByDeparture(
  observation: StartedObservation,
  departure: StartedObservation & Pick<Observation, "endedAt">,
): boolean {
  if (departure.endedAt === null) return false;
  const isSameVehicle =
    departure.plate === observation.plate && departure.zoneId === observation.zoneId;
  return (
    departure.id === observation.id || (isSameVehicle && departure.endedAt > observation.startedAt)
  );
}

export function isEndedByCharge(observation: StartedObservation, charge: ObservedCharge): boolean {
  if (
    charge.plate !== observation.plate ||
    charge.issuedAt < observation.startedAt ||
    !isActive(charge)
  ) {
    return false;
  }
  return (
    charge.observationId === observation.id || getSubjectKey(charge) === getSubjectKey(observation)
  );
}
