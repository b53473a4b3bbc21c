import { sumBy } from "es-toolkit";

import {
  getConsecutivePairs,
  getElapsedMs,
  MIN_GAP_MS,
  removeJitter,
  selectFixes,
} from "@shared/rules/agentRoute";
import { getCoordinates, getDistanceMetres } from "@shared/rules/geometry";
import type { TimeRange } from "@shared/rules/time";
import type { AgentLocation } from "@shared/schemas/locations";
import type { DaySummary, LocationGap } from "@shared/schemas/timeline";

import type { FindZoneName } from "../zones/zoneLocator";

/** Includes the time before the first fix of a period, and the time after its last. */
export function findGaps(
  route: AgentLocation[],
  dutyPeriods: TimeRange[],
  findZoneName: FindZoneName,
): Omit<LocationGap, "isRunning">[] {
  return dutyPeriods
    .flatMap((period) =>
      getConsecutivePairs([
        { at: period.start, lat: null, lng: null },
        ...selectFixes(route, period),
        { at: period.end, lat: null, lng: null },
      ]),
    )
    .filter(([from, to]) => getElapsedMs(from.at, to.at) >= MIN_GAP_MS)
    .map(([from, to]) => ({
      start: from.at,
      end: to.at,
      lat: from.lat,
      lng: from.lng,
      zoneName: findZoneName(getCoordinates(from)),
    }));
}

/** Movement between `segments` is unknown, and adds nothing. */
export function getRouteDistanceM(segments: AgentLocation[][]): number {
  const movements = segments.flatMap((segment) => getConsecutivePairs(removeJitter(segment)));
  return Math.round(sumBy(movements, ([from, to]) => getDistanceMetres(from, to)));
}

/** The time between two fixes belongs to the zone of the first. */
export function getZoneTimes(
  segments: AgentLocation[][],
  findZoneName: FindZoneName,
): DaySummary["zoneTimes"] {
  const durationsByZoneName = new Map<string | null, number>();
  for (const [from, to] of segments.flatMap(getConsecutivePairs)) {
    const zoneName = findZoneName(from);
    const durationMs = (durationsByZoneName.get(zoneName) ?? 0) + getElapsedMs(from.at, to.at);
    durationsByZoneName.set(zoneName, durationMs);
  }
  return [...durationsByZoneName]
    .map(([zoneName, durationMs]) => ({ zoneName, durationMs }))
    .sort((first, second) => second.durationMs - first.durationMs);
}
