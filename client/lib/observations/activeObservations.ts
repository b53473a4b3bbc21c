import { sortBy } from "es-toolkit";

import { OBSERVATION_EXPIRY_MINUTES } from "@shared/rules/observation";
import { MINUTE_MS } from "@shared/rules/time";
import type { Charge } from "@shared/schemas/charges";
import type { Observation } from "@shared/schemas/observations";
import type { ViolationCode } from "@shared/schemas/violationCodes";

const EXPIRY_MS = OBSERVATION_EXPIRY_MINUTES * MINUTE_MS;

export interface ActiveObservation extends Observation {
  /** Includes the time for which the phone slept or the app was closed. */
  elapsedMs: number;
  violationCode: ViolationCode;
}

export function getRequiredMs(violationCode: ViolationCode): number {
  return (violationCode.observationMinutes ?? 0) * MINUTE_MS;
}

/** Returns how much longer `observation` must last before `violationCode` can be issued. */
export function getRemainingMs(
  observation: ActiveObservation,
  violationCode = observation.violationCode,
): number {
  return Math.max(0, getRequiredMs(violationCode) - observation.elapsedMs);
}

/** Omits the observations that have expired or that a charge has ended. The next due is first. */
export function selectActiveObservations(
  observations: Observation[],
  violationCodes: ViolationCode[],
  charges: Pick<Charge, "plate" | "issuedAt">[],
  nowMs: number,
): ActiveObservation[] {
  const activeObservations = observations.flatMap((observation) => {
    const violationCode = violationCodes.find(({ id }) => id === observation.violationCodeId);
    const elapsedMs = nowMs - Date.parse(observation.startedAt);
    if (!violationCode || elapsedMs >= getRequiredMs(violationCode) + EXPIRY_MS) return [];
    const isCharged = charges.some(
      ({ plate, issuedAt }) => plate === observation.plate && issuedAt >= observation.startedAt,
    );
    return isCharged ? [] : [{ ...observation, violationCode, elapsedMs }];
  });
  return sortBy(activeObservations, [(observation) => getRemainingMs(observation), "startedAt"]);
}

/** Returns the longest of one vehicle's `observations` that can last as long as the code needs. */
export function findObservationForCode(
  observations: ActiveObservation[],
  violationCode: ViolationCode,
): ActiveObservation | undefined {
  return sortBy(observations, ["startedAt"]).find(
    (observation) =>
      getRequiredMs(violationCode) < getRequiredMs(observation.violationCode) + EXPIRY_MS,
  );
}
