import { buffer } from "@turf/buffer";
import { range, round } from "es-toolkit";
import { z } from "zod";

import {
  combineGeometries,
  COORDINATE_SYSTEM_MESSAGE,
  GeoJsonError,
  MAX_POSITION_COUNT,
  parseZoneGeometry,
  TOO_MANY_POSITIONS_MESSAGE,
} from "@shared/rules/geoJson";
import type { ZoneGeometry } from "@shared/schemas/zones";

import type { Position, Projection } from "./projections";
import { forEachYielding } from "../forEachYielding";

/** Seven decimals of a degree are about 1 cm. More would only enlarge each phone's download. */
const COMPUTED_DECIMAL_COUNT = 7;

/** The time to widen a line can grow with the square of its length, so a long one is split. */
const MAX_SECTION_SEGMENT_COUNT = 50;

const positionSchema = z.tuple([z.number(), z.number()], z.number());
const positionsSchema = z.array(positionSchema);
const ringsSchema = z.array(positionsSchema);
type FilePositions = z.infer<typeof positionsSchema>;

const simpleGeometrySchema = z.discriminatedUnion("type", [
  z.object({ type: z.enum(["Point", "MultiPoint"]) }),
  z.object({ type: z.literal("LineString"), coordinates: positionsSchema }),
  z.object({ type: z.literal("MultiLineString"), coordinates: z.array(positionsSchema) }),
  z.object({ type: z.literal("Polygon"), coordinates: ringsSchema }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(ringsSchema) }),
]);

const geometryListSchema = z.union([
  z.null().transform(() => []),
  simpleGeometrySchema.transform((geometry) => [geometry]),
  z.object({ geometries: z.array(simpleGeometrySchema) }).transform(({ geometries }) => geometries),
]);

/** A feature's geometry, in the file's own coordinates. */
interface FeatureParts {
  polygons: FilePositions[][];
  lines: FilePositions[];
}

/** A point beside an outline is ignored, since KML uses one to position the label. */
export function parseFeatureParts(geometryText: string): FeatureParts {
  const geometries = geometryListSchema.safeParse(JSON.parse(geometryText)).data;
  if (!geometries) throw new GeoJsonError("Each point of the shape must be a pair of numbers");
  if (geometries.length === 0) throw new GeoJsonError("The feature has no shape");

  const polygons = geometries.flatMap((geometry) => {
    if (geometry.type === "Polygon") return [geometry.coordinates];
    return geometry.type === "MultiPolygon" ? geometry.coordinates : [];
  });
  const lines = geometries.flatMap((geometry) => {
    if (geometry.type === "LineString") return [geometry.coordinates];
    return geometry.type === "MultiLineString" ? geometry.coordinates : [];
  });
  if (polygons.length + lines.length === 0) {
    throw new GeoJsonError("A zone needs an outline or a kerb line, not a Point or an empty shape");
  }
  if (polygons.flat(2).length + lines.flat().length > MAX_POSITION_COUNT) {
    throw new GeoJsonError(TOO_MANY_POSITIONS_MESSAGE);
  }
  return { polygons, lines };
}

export function roundPosition([lng = NaN, lat = NaN]: number[]): Position {
  return [round(lng, COMPUTED_DECIMAL_COUNT), round(lat, COMPUTED_DECIMAL_COUNT)];
}

export function isLongitudeLatitude([lng, lat]: Position): boolean {
  return Math.abs(lng) <= 180 && Math.abs(lat) <= 90;
}

function splitLine(line: Position[]): Position[][] {
  if (line.length < 2) throw new GeoJsonError("A kerb line needs at least 2 points");
  return range(0, line.length - 1, MAX_SECTION_SEGMENT_COUNT).map((startIndex) =>
    line.slice(startIndex, startIndex + MAX_SECTION_SEGMENT_COUNT + 1),
  );
}

function widenLine(coordinates: Position[], widthMetres: number): ZoneGeometry {
  const options = { units: "metres", steps: 2 } as const;
  const strip = buffer({ type: "LineString", coordinates }, widthMetres / 2, options)?.geometry;
  if (strip?.type !== "Polygon") throw new GeoJsonError("This kerb line cannot be widened");
  const rings = strip.coordinates.map((ring) => ring.map(roundPosition));
  return parseZoneGeometry({ type: "Polygon", coordinates: rings });
}

/** Converts a feature to longitude and latitude, and each of its lines to a strip around it. */
export async function buildFeatureShape(
  { polygons, lines }: FeatureParts,
  projectPosition: Projection,
  lineWidthMetres: number,
): Promise<ZoneGeometry> {
  function projectPositions(positions: FilePositions): Position[] {
    const projectedPositions = positions.map(([x, y]) => projectPosition([x, y]));
    if (projectedPositions.every(isLongitudeLatitude)) return projectedPositions;
    throw new GeoJsonError(COORDINATE_SYSTEM_MESSAGE);
  }

  const parts = polygons.map((rings) =>
    parseZoneGeometry({ type: "Polygon", coordinates: rings.map(projectPositions) }),
  );
  await forEachYielding(lines.map(projectPositions).flatMap(splitLine), (section) => {
    parts.push(widenLine(section, lineWidthMetres));
  });
  return combineGeometries(parts);
}
