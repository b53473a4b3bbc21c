import { pointToPolygonDistance } from "@turf/point-to-polygon-distance";
import { clamp, sortBy } from "es-toolkit";

import { getPolygonBounds, toGeoJsonPosition } from "./geometry";
import type { Coordinates } from "../schemas/common";
import type { ZoneGeometry } from "../schemas/zones";

const METRES_PER_DEGREE = 111_000;

/** Beyond this, a zone's bounding box stands for its outline. */
const MAX_EXACT_DISTANCE_METRES = 200;

/** Returns the distance from `point` to the nearest edge of `polygon`, or 0 from inside it. */
export function getDistanceToZoneMetres(point: Coordinates, polygon: ZoneGeometry): number {
  const boundsMetres = getDistanceToBoundsMetres(point, polygon);
  if (boundsMetres > MAX_EXACT_DISTANCE_METRES) return boundsMetres;
  return Math.max(
    0,
    pointToPolygonDistance(toGeoJsonPosition(point), polygon, { units: "metres" }),
  );
}

function getDistanceToBoundsMetres({ lat, lng }: Coordinates, polygon: ZoneGeometry): number {
  const [west, south, east, north] = getPolygonBounds(polygon);
  const lngOffset = (lng - clamp(lng, west, east)) * Math.cos((lat * Math.PI) / 180);
  return METRES_PER_DEGREE * Math.hypot(lat - clamp(lat, south, north), lngOffset);
}

/** Returns the zones within `radiusMetres` of `point`, nearest first. */
export function findZonesNearPoint<Zone extends { polygon: ZoneGeometry }>(
  zones: Zone[],
  point: Coordinates,
  radiusMetres: number,
): Zone[] {
  const zoneDistances = zones
    .filter(({ polygon }) => getDistanceToBoundsMetres(point, polygon) <= radiusMetres)
    .map((zone) => ({ zone, metres: getDistanceToZoneMetres(point, zone.polygon) }))
    .filter(({ metres }) => metres <= radiusMetres);
  return sortBy(zoneDistances, ["metres"]).map(({ zone }) => zone);
}
