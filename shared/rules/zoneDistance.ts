import { pointToPolygonDistance } from "@turf/point-to-polygon-distance";

import { toGeoJsonPosition } from "./geometry";
import type { Coordinates } from "../schemas/common";
import type { ZoneGeometry } from "../schemas/zones";

/** Returns the distance from `point` to the nearest edge of `polygon`, or 0 from inside it. */
export function getDistanceToZoneMetres(point: Coordinates, polygon: ZoneGeometry): number {
  return Math.max(
    0,
    pointToPolygonDistance(toGeoJsonPosition(point), polygon, { units: "metres" }),
  );
}
