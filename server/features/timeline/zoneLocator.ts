import { findZonesContainingPoint, getBounds } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";
import type { Zone } from "@shared/schemas/zones";

export type ZoneArea = Pick<Zone, "name" | "polygon">;

/** Returns the name of the smallest zone that contains `position`, or null. */
export type FindZoneName = (position: Coordinates | null) => string | null;

/** Compares bounding boxes first, because one request locates thousands of fixes. */
export function createZoneLocator(zones: ZoneArea[]): FindZoneName {
  const boundedZones = zones.flatMap(({ name, polygon }) => {
    const bounds = getBounds([polygon]);
    if (!bounds) return [];
    const [west, south, east, north] = bounds;
    return [{ name, polygon, west, south, east, north }];
  });

  return (position) => {
    if (!position) return null;
    const { lat, lng } = position;
    const candidates = boundedZones.filter(
      ({ west, south, east, north }) => lng >= west && lng <= east && lat >= south && lat <= north,
    );
    return findZonesContainingPoint(candidates, position)[0]?.name ?? null;
  };
}
