import { clamp } from "es-toolkit";

import {
  getConsecutivePairs,
  getElapsedMs,
  MAX_LOCATING_ACCURACY_M,
} from "@shared/rules/agentRoute";
import { getDistanceMetres } from "@shared/rules/geometry";
import { MINUTE_MS, SECOND_MS } from "@shared/rules/time";
import type { AgentLocation } from "@shared/schemas/locations";

// Speeds are in metres a second.
const MAX_WALKING_SPEED = 2.5;
const MAX_DRIVING_SPEED = 50;

/** A step that is this many times faster than the one before it is a jump. */
const JUMP_SPEED_RATIO = 3;
const MAX_OUTLIER_RUN_LENGTH = 3;

/** After a longer interval, the distance alone decides whether a step is a jump. */
const MAX_STEP_MS = MINUTE_MS;

function getSpeed(from: AgentLocation | undefined, to: AgentLocation | undefined): number {
  if (!from || !to) return 0;
  const elapsedMs = Math.min(getElapsedMs(from.at, to.at), MAX_STEP_MS);
  return (getDistanceMetres(from, to) / elapsedMs) * SECOND_MS;
}

/**
 * Counts the fixes from `fixes[index]` that jump away from the end of `route` and soon jump back,
 * as a reflected signal or a second position provider does, whatever accuracy it reports.
 */
function countOutliers(route: AgentLocation[], fixes: AgentLocation[], index: number): number {
  const [origin, first] = [route.at(-1), fixes[index]];
  const jumpSpeed = clamp(
    JUMP_SPEED_RATIO * getSpeed(route.at(-2), origin),
    MAX_WALKING_SPEED,
    MAX_DRIVING_SPEED,
  );
  const entrySpeed = getSpeed(origin, first);
  if (!origin || !first || entrySpeed <= jumpSpeed) return 0;

  const maxLength =
    entrySpeed > MAX_DRIVING_SPEED ? 10 * MAX_OUTLIER_RUN_LENGTH : MAX_OUTLIER_RUN_LENGTH;
  const steps = getConsecutivePairs(fixes.slice(index, index + maxLength + 1));
  const exitIndex = steps.findIndex(([from, to]) => getSpeed(from, to) > jumpSpeed);
  const [last, next] = steps[exitIndex] ?? [];
  if (!last || !next) return 0;

  const offsetM = Math.min(getDistanceMetres(origin, first), getDistanceMetres(last, next));
  return getDistanceMetres(origin, next) < offsetM / 2 ? exitIndex + 1 : 0;
}

/** Returns those of `fixes`, which are in time order, that show where the agent was. */
export function selectReliableFixes(fixes: AgentLocation[]): AgentLocation[] {
  const accurateFixes = fixes.filter(({ accuracyM }) => accuracyM <= MAX_LOCATING_ACCURACY_M);
  const route: AgentLocation[] = [];
  for (let index = 0; index < accurateFixes.length; index++) {
    index += countOutliers(route, accurateFixes, index);
    route.push(...accurateFixes.slice(index, index + 1));
  }
  return route;
}
