import { area } from "@turf/area";
import { bbox } from "@turf/bbox";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { distance } from "@turf/distance";
import { pointOnFeature } from "@turf/point-on-feature";

import type { Coordinates } from "../schemas/common";
import type { ZoneGeometry } from "../schemas/zones";

export type Bounds = [west: number, south: number, east: number, north: number];

export function toGeoJsonPosition({ lat, lng }: Coordinates): [lng: number, lat: number] {
  return [lng, lat];
}

/** Returns the coordinates of a record, or null when it has none. */
export function getCoordinates(record: {
  lat: number | null;
  lng: number | null;
}): Coordinates | null {
  return record.lat === null || record.lng === null ? null : { lat: record.lat, lng: record.lng };
}

export function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  return distance(toGeoJsonPosition(from), toGeoJsonPosition(to), { units: "metres" });
}

const boundsByPolygon = new WeakMap<ZoneGeometry, Bounds>();

export function getPolygonBounds(polygon: ZoneGeometry): Bounds {
  const bounds = boundsByPolygon.get(polygon) ?? (bbox(polygon) as Bounds);
  boundsByPolygon.set(polygon, bounds);
  return bounds;
}

/** Returns the zones that contain `point`, smallest first. A point in a hole is outside. */
export function findZonesContainingPoint<Zone extends { polygon: ZoneGeometry }>(
  zones: Zone[],
  point: Coordinates,
): Zone[] {
  return zones
    .filter((zone) => booleanPointInPolygon(toGeoJsonPosition(point), zone.polygon))
    .sort((first, second) => area(first.polygon) - area(second.polygon));
}

/** Returns the smallest box around `polygons` and `points`, or null when both are empty. */
export function getBounds(polygons: ZoneGeometry[], points: Coordinates[] = []): Bounds | null {
  if (polygons.length + points.length === 0) return null;
  const [west, south, east, north] = bbox({
    type: "GeometryCollection",
    geometries: [...polygons, { type: "MultiPoint", coordinates: points.map(toGeoJsonPosition) }],
  });
  return [west, south, east, north];
}

export function getInteriorPoint(polygon: ZoneGeometry): Coordinates {
  const [lng, lat] = pointOnFeature(polygon).geometry.coordinates as [number, number];
  return { lat, lng };
}

export function isInBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  return bounds[0] <= lng && bounds[1] <= lat && lng <= bounds[2] && lat <= bounds[3];
}
