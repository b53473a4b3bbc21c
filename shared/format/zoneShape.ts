import { area } from "@turf/area";
import { bbox } from "@turf/bbox";

import { formatCount, joinDetails } from "./text";
import { getPolygonParts } from "../rules/geoJson";
import type { ZoneGeometry } from "../schemas/zones";

const SQUARE_METRES_PER_SQUARE_KILOMETRE = 1_000_000;

/** `12,400 m² · 3 parts` */
export function describeShapeSize(polygon: ZoneGeometry): string {
  const squareMetres = Math.round(area(polygon));
  const partCount = getPolygonParts(polygon).length;
  return joinDetails(
    squareMetres < SQUARE_METRES_PER_SQUARE_KILOMETRE
      ? `${squareMetres.toLocaleString("en")} m²`
      : `${(squareMetres / SQUARE_METRES_PER_SQUARE_KILOMETRE).toFixed(1)} km²`,
    partCount > 1 && formatCount(partCount, "part"),
  );
}

/** `50.7150° N, 1.9875° W`. Without a map, this shows when latitude and longitude were swapped. */
export function describeShapeCentre(polygon: ZoneGeometry): string {
  const [west, south, east, north] = bbox(polygon);
  const [lat, lng] = [(south + north) / 2, (west + east) / 2];
  const latitudeText = `${Math.abs(lat).toFixed(4)}°\u00a0${lat < 0 ? "S" : "N"}`;
  return `${latitudeText}, ${Math.abs(lng).toFixed(4)}°\u00a0${lng < 0 ? "W" : "E"}`;
}

export function describeShape(polygon: ZoneGeometry): string {
  return `${describeShapeSize(polygon)} around ${describeShapeCentre(polygon)}`;
}
