import { sumBy, windowed } from "es-toolkit";

import { MAX_USABLE_ACCURACY_M } from "./chargePosition";
import { getDistanceMetres } from "./geometry";
import { MINUTE_MS, type TimeRange } from "./time";
import type { Coordinates } from "../schemas/common";
import type { AgentLocation } from "../schemas/locations";

/** This long without a fix is a gap: a row in the timeline and a break in the route. */
export const MIN_GAP_MS = 10 * MINUTE_MS;

/** The first and last fixes of a segment also give the position this long before and after it. */
const SEGMENT_MARGIN_MS = 2 * MINUTE_MS;
const MIN_MOVEMENT_M = 15;
/** An accuracy is a 68% radius, so two fixes of one position often differ by more than their sum. */
const ACCURACY_MULTIPLIER = 1.5;

/** A less accurate fix, as from a cell tower, does not show which zone the agent is in. */
export const MAX_LOCATING_ACCURACY_M = 150;

export function getElapsedMs(start: string, end: string): number {
  return Date.parse(end) - Date.parse(start);
}

export function getTotalMs(ranges: TimeRange[]): number {
  return sumBy(ranges, ({ start, end }) => getElapsedMs(start, end));
}

export function getConsecutivePairs<Item>(items: Item[]): [Item, Item][] {
  return windowed(items, 2) as [Item, Item][];
}

/** Returns the fixes from `start` to `end`, including both. */
export function selectFixes(fixes: AgentLocation[], { start, end }: TimeRange): AgentLocation[] {
  return fixes.filter(({ at }) => at >= start && at <= end);
}

/** Splits `route`, which is in time order, at each gap and between `dutyPeriods`. */
export function splitRoute(route: AgentLocation[], dutyPeriods: TimeRange[]): AgentLocation[][] {
  const segments: AgentLocation[][] = [];
  for (const period of dutyPeriods) {
    let previousFix: AgentLocation | undefined;
    for (const fix of selectFixes(route, period)) {
      if (!previousFix || getElapsedMs(previousFix.at, fix.at) >= MIN_GAP_MS) segments.push([]);
      segments.at(-1)?.push(fix);
      previousFix = fix;
    }
  }
  return segments;
}

function isMovement(from: AgentLocation, to: AgentLocation): boolean {
  const errorM = (from.accuracyM + to.accuracyM) * ACCURACY_MULTIPLIER;
  return getDistanceMetres(from, to) >= Math.max(MIN_MOVEMENT_M, errorM);
}

/** Keeps the fixes of `segment` that measurement error cannot explain. */
export function removeJitter(segment: AgentLocation[]): AgentLocation[] {
  const usableFixes = segment.filter((fix) => fix.accuracyM <= MAX_USABLE_ACCURACY_M);

  const path: AgentLocation[] = [];
  for (const fix of usableFixes) {
    const lastKeptFix = path.at(-1);
    if (!lastKeptFix || isMovement(lastKeptFix, fix)) path.push(fix);
  }
  return path;
}

function interpolatePosition(from: AgentLocation, to: AgentLocation, at: string): Coordinates {
  const fraction = from === to ? 0 : getElapsedMs(from.at, at) / getElapsedMs(from.at, to.at);
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

/** A binary search, because a day can have hundreds of events to locate among thousands of fixes. */
function countFixesBefore(segment: AgentLocation[], at: string): number {
  let [low, high] = [0, segment.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const fix = segment[middle];
    if (fix && fix.at < at) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the position on `segments` at the time `at`, or null in a gap and off duty. */
export function findPositionAt(segments: AgentLocation[][], at: string): Coordinates | null {
  let nearbyPosition: Coordinates | null = null;
  for (const segment of segments) {
    const nextIndex = countFixesBefore(segment, at);
    const nextFix = segment[nextIndex];
    const previousFix = nextFix?.at === at ? nextFix : segment[nextIndex - 1];
    if (previousFix && nextFix) return interpolatePosition(previousFix, nextFix, at);

    const boundaryFix = previousFix ?? nextFix;
    if (boundaryFix && Math.abs(getElapsedMs(boundaryFix.at, at)) <= SEGMENT_MARGIN_MS) {
      nearbyPosition = { lat: boundaryFix.lat, lng: boundaryFix.lng };
    }
  }
  return nearbyPosition;
}
