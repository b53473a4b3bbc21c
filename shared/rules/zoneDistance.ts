import { pointToPolygonDistance } from "@turf/point-to-polygon-distance";
import { sortBy } from "es-toolkit";

import { getBounds, toGeoJsonPosition } from "./geometry";
import type { Coordinates } from "../schemas/common";
import type { ZoneGeometry } from "../schemas/zones";

const METRES_PER_DEGREE = 111_000;

/** Returns the distance from `point` to the nearest edge of `polygon`, or 0 from inside it. */
export function getDistanceToZoneMetres(point: Coordinates, polygon: ZoneGeometry): number {
  return Math.max(
    0,
    pointToPolygonDistance(toGeoJsonPosition(point), polygon, { units: "metres" }),
  );
}

/** Returns the zones within `radiusMetres` of `point`, nearest first. */
export function findZonesNearPoint<Zone extends { polygon: ZoneGeometry }>(
  zones: Zone[],
  point: Coordinates,
  radiusMetres: number,
): Zone[] {
  const { lat, lng } = point;
  const latMargin = radiusMetres / METRES_PER_DEGREE;
  const lngMargin = latMargin / Math.cos((lat * Math.PI) / 180);

  // A bounding box costs far less than the exact distance.
  function hasNearBounds({ polygon }: Zone): boolean {
    const bounds = getBounds([polygon]);
    if (!bounds) return false;
    const [west, south, east, north] = bounds;
    const isLngNear = lng >= west - lngMargin && lng <= east + lngMargin;
    return isLngNear && lat >= south - latMargin && lat <= north + latMargin;
  }

  const zoneDistances = zones
    .filter(hasNearBounds)
    .map((zone) => ({ zone, metres: getDistanceToZoneMetres(point, zone.polygon) }))
    .filter(({ metres }) => metres <= radiusMetres);
  return sortBy(zoneDistances, ["metres"]).map(({ zone }) => zone);
}
