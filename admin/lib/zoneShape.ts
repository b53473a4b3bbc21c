import { bbox } from "@turf/bbox";
import { circle } from "@turf/circle";
import { round } from "es-toolkit";

import { getPolygonParts } from "@shared/rules/geoJson";
import { toGeoJsonPosition } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";
import type { ZoneGeometry } from "@shared/schemas/zones";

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
