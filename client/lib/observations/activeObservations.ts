import { clamp, compact, maxBy, sortBy, uniqBy } from "es-toolkit";

import type { ZoneContext } from "@/lib/checks/zoneContext";
import { type ControlRules, listControlledIntervals } from "@shared/rules/controlledHours";
import { getSubjectKey, MAX_OBSERVATION_MS } from "@shared/rules/observation";
import { MINUTE_MS } from "@shared/rules/time";
import type { Observation } from "@shared/schemas/observations";
import type { ViolationCode } from "@shared/schemas/violationCodes";
import type { Zone } from "@shared/schemas/zones";

export interface ActiveObservation extends Observation {
  zone: Zone;
  /** Null for an observation of the zone's maximum stay. */
  violationCode: ViolationCode | null;
  /** Includes the time for which the phone slept or the app was closed. */
  elapsedMs: number;
  requiredMs: number;
  /** Negative once the required time has passed. A stay counts only while its zone is controlled. */
  remainingMs: number;
  /** Infinity for a stay that cannot reach its maximum before the observation expires. */
  dueAtMs: number;
}

type ObservationTimes = Pick<ActiveObservation, "requiredMs" | "remainingMs" | "dueAtMs">;

export function getRequiredMs(violationCode: ViolationCode): number {
  return (violationCode.observationMinutes ?? 0) * MINUTE_MS;
}

export function isDue({ remainingMs }: Pick<ActiveObservation, "remainingMs">): boolean {
  return remainingMs <= 0;
}

function getStayTimes(
  rules: ControlRules,
  requiredMs: number,
  startMs: number,
  nowMs: number,
): ObservationTimes {
  let [controlledMs, remainingMs, dueAtMs] = [0, requiredMs, Infinity];
  for (const interval of listControlledIntervals(rules, {
    startMs,
    endMs: startMs + MAX_OBSERVATION_MS,
  })) {
    const lengthMs = interval.endMs - interval.startMs;
    if (controlledMs < requiredMs && controlledMs + lengthMs >= requiredMs) {
      dueAtMs = interval.startMs + requiredMs - controlledMs;
    }
    controlledMs += lengthMs;
    remainingMs -= clamp(nowMs - interval.startMs, 0, lengthMs);
  }
  return { requiredMs, remainingMs, dueAtMs };
}

/** Returns null if `observation` has expired, or its code or maximum stay no longer exists. */
function toActiveObservation(
  observation: Observation,
  context: ZoneContext,
  nowMs: number,
): ActiveObservation | null {
  const startMs = Date.parse(observation.startedAt);
  const elapsedMs = nowMs - startMs;
  const zone = context.zones.find(({ id }) => id === observation.zoneId);
  if (!zone || elapsedMs >= MAX_OBSERVATION_MS) return null;

  const violationCode =
    context.violationCodes.find(({ id }) => id === observation.violationCodeId) ?? null;
  const fields = { ...observation, zone, violationCode, elapsedMs };
  if (violationCode) {
    const requiredMs = getRequiredMs(violationCode);
    return {
      ...fields,
      requiredMs,
      remainingMs: requiredMs - elapsedMs,
      dueAtMs: startMs + requiredMs,
    };
  }
  if (observation.violationCodeId !== null || zone.maxStayMinutes === null) return null;
  return {
    ...fields,
    ...getStayTimes({ ...context, zone }, zone.maxStayMinutes * MINUTE_MS, startMs, nowMs),
  };
}

/** Returns the active observations, or those of one `vehicle`, with the next due first. */
export function selectActiveObservations(
  context: ZoneContext,
  nowMs: number,
  vehicle?: { plate: string; zoneId: string | null },
): ActiveObservation[] {
  const observations = context.observations
    .filter(
      ({ plate, zoneId }) => !vehicle || (plate === vehicle.plate && zoneId === vehicle.zoneId),
    )
    .map((observation) => toActiveObservation(observation, context, nowMs));
  // Two phones that were offline can each have started the same observation.
  const firstObservations = uniqBy(sortBy(compact(observations), ["startedAt"]), getSubjectKey);
  return sortBy(firstObservations, ["dueAtMs"]);
}

/** Of one vehicle's `observations`, returns that for `violationCode`, or else the longest. */
export function findObservationForCode(
  observations: ActiveObservation[],
  violationCode: ViolationCode,
): ActiveObservation | undefined {
  return (
    observations.find(({ violationCodeId }) => violationCodeId === violationCode.id) ??
    maxBy(observations, ({ elapsedMs }) => elapsedMs)
  );
}
