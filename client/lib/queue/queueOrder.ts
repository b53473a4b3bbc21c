import { keyBy, memoize, sortBy } from "es-toolkit";

import { formatDistance } from "@shared/format/text";
import { getCoordinates, getDistanceMetres } from "@shared/rules/geometry";
import { getDistanceToZoneMetres } from "@shared/rules/zoneDistance";
import type { Coordinates } from "@shared/schemas/common";
import type { Flag } from "@shared/schemas/queue";
import type { Zone } from "@shared/schemas/zones";

export type QueueOrder = "nearest" | "oldest";

/** Returns the distance to `item` in metres, or null when it is unknown. */
export type MeasureDistance = (item: Flag) => number | null;

/** Measures from `origin` to an item's flag, or else to its zone, which is 0 from inside. */
export function createDistanceMeasure(origin: Coordinates | null, zones: Zone[]): MeasureDistance {
  if (origin === null) return () => null;

  const zonesById = keyBy(zones, ({ id }) => id);
  const measureZoneDistance = memoize((zoneId: string): number | null => {
    const zone = zonesById[zoneId];
    return zone ? getDistanceToZoneMetres(origin, zone.polygon) : null;
  });

  return (item) => {
    const flagPosition = getCoordinates(item);
    return flagPosition
      ? getDistanceMetres(origin, flagPosition)
      : measureZoneDistance(item.zoneId);
  };
}

/** Equal and unknown distances are ordered by age, and then by id so that the order is stable. */
export function sortFlags(
  items: Flag[],
  order: QueueOrder,
  measureDistance: MeasureDistance,
): Flag[] {
  const oldestFirst = sortBy(items, ["flaggedAt", "id"]);
  if (order === "oldest") return oldestFirst;
  const entries = oldestFirst.map((item) => ({ item, metres: measureDistance(item) ?? Infinity }));
  return sortBy(entries, ["metres"]).map(({ item }) => item);
}

/** `80 m`, or for a flag without a position, `80 m to zone` or `In this zone`. */
export function formatItemDistance(item: Flag, metres: number | null): string | null {
  if (metres === null) return null;
  if (getCoordinates(item)) return formatDistance(metres);
  return metres === 0 ? "In this zone" : `${formatDistance(metres)} to zone`;
}
