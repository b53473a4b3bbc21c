import { area } from "@turf/area";
import { bbox } from "@turf/bbox";
import { circle } from "@turf/circle";
import { round } from "es-toolkit";

import { formatCount, joinDetails } from "@shared/format/text";
import { getPolygonParts } from "@shared/rules/geoJson";
import { toGeoJsonPosition } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";
import type { ZoneGeometry } from "@shared/schemas/zones";

const SQUARE_METRES_PER_SQUARE_KILOMETRE = 1_000_000;

/** The length of the longer side of a projected shape, in SVG units. */
const PROJECTED_SIZE = 1000;

/** Six decimal places of a degree are about 10 cm. */
const COORDINATE_PRECISION = 6;

export function buildCircle(centre: Coordinates, radiusMetres: number): ZoneGeometry {
  const { geometry } = circle(toGeoJsonPosition(centre), radiusMetres, { units: "metres" });
  const rings = geometry.coordinates as [lng: number, lat: number][][];
  return {
    type: "Polygon",
    coordinates: rings.map((ring) =>
      ring.map(([lng, lat]) => [
        round(lng, COORDINATE_PRECISION),
        round(lat, COORDINATE_PRECISION),
      ]),
    ),
  };
}

/** An equirectangular projection with north up, which is accurate at the size of a town. */
export function projectShape(polygon: ZoneGeometry): { path: string; viewBox: string } {
  const [west, south, east, north] = bbox(polygon);
  const longitudeRatio = Math.cos((north * Math.PI) / 180);
  const [width, height] = [(east - west) * longitudeRatio, north - south];
  const scale = PROJECTED_SIZE / (Math.max(width, height) || 1);

  const outlines = getPolygonParts(polygon)
    .flat()
    .map((ring) => {
      const points = ring.map(([lng, lat]) => [(lng - west) * longitudeRatio, north - lat]);
      return `M${points
        .flat()
        .map((degrees) => Math.round(degrees * scale))
        .join(" ")}Z`;
    });
  return { path: outlines.join(""), viewBox: `0 0 ${width * scale} ${height * scale}` };
}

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

/** `50.715° N, 1.987° W`. Without a map, this shows when latitude and longitude were swapped. */
export function describeShapeCentre(polygon: ZoneGeometry): string {
  const [west, south, east, north] = bbox(polygon);
  const [lat, lng] = [(south + north) / 2, (west + east) / 2];
  const latitudeText = `${Math.abs(lat).toFixed(3)}°\u00a0${lat < 0 ? "S" : "N"}`;
  return `${latitudeText}, ${Math.abs(lng).toFixed(3)}°\u00a0${lng < 0 ? "W" : "E"}`;
}
