import { z } from "zod";

import { type ZoneGeometry, zoneGeometrySchema } from "../schemas/zones";

/** Keeps one zone well below the 2 MB that Android can store in one value. */
export const MAX_POSITION_COUNT = 20_000;

export const TOO_MANY_POSITIONS_MESSAGE =
  `The shape has more than ${MAX_POSITION_COUNT.toLocaleString("en")} points. ` +
  "Simplify it, or split it into several zones";

export const COORDINATE_SYSTEM_MESSAGE =
  "The coordinates are not longitude, latitude. Export the file as WGS 84 (EPSG:4326)";

/** WGS 84, and ETRS89 and NAD83, which differ from it by less than a GPS fix does. */
export const GEOGRAPHIC_SYSTEM_NAME = /(CRS:?84|[:/](4326|4258|4269))$/i;

/** Its message is written for the person who supplied the GeoJSON. */
export class GeoJsonError extends Error {}

export const featureSchema = z.object({
  type: z.literal("Feature"),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});
type GeoJsonFeature = z.infer<typeof featureSchema>;

const documentSchema = z.object({
  type: z.enum(["FeatureCollection", "Feature", "Polygon", "MultiPolygon"]),
  crs: z.object({ properties: z.object({ name: z.string().optional() }) }).nullish(),
  features: z.array(featureSchema).optional(),
});

const uncheckedGeometrySchema = z.object({
  type: z.string(),
  coordinates: z.array(z.unknown()).default([]),
});
type UncheckedGeometry = z.infer<typeof uncheckedGeometrySchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new GeoJsonError(`This is not valid GeoJSON (${error.message})`);
  }
}

/** Reads a FeatureCollection, a Feature or a bare geometry. The geometries are not yet checked. */
export function parseFeatures(text: string): GeoJsonFeature[] {
  const json = parseJson(text);
  const document = documentSchema.safeParse(json).data;
  if (!document) {
    throw new GeoJsonError(
      "Expected a GeoJSON FeatureCollection, Feature, Polygon or MultiPolygon",
    );
  }
  if (document.features?.length === 0) throw new GeoJsonError("The GeoJSON has no features");

  const systemName = document.crs?.properties.name;
  if (systemName && !GEOGRAPHIC_SYSTEM_NAME.test(systemName)) {
    throw new GeoJsonError(COORDINATE_SYSTEM_MESSAGE);
  }
  return (
    document.features ?? [featureSchema.safeParse(json).data ?? { type: "Feature", geometry: json }]
  );
}

export function countPositions(geometry: UncheckedGeometry): number {
  return geometry.coordinates.flat(geometry.type === "Polygon" ? 1 : 2).length;
}

export function hasTooManyPositions(geometry: UncheckedGeometry): boolean {
  return countPositions(geometry) > MAX_POSITION_COUNT;
}

export function parseZoneGeometry(value: unknown): ZoneGeometry {
  const geometry = uncheckedGeometrySchema.safeParse(value).data;
  if (!geometry) throw new GeoJsonError("The feature has no shape");
  if (geometry.type !== "Polygon" && geometry.type !== "MultiPolygon") {
    throw new GeoJsonError(`A zone needs a Polygon or a MultiPolygon, not a ${geometry.type}`);
  }
  if (hasTooManyPositions(geometry)) throw new GeoJsonError(TOO_MANY_POSITIONS_MESSAGE);

  const result = zoneGeometrySchema.safeParse(geometry);
  if (result.success) return result.data;
  const isOutOfRange = result.error.issues.some(
    (issue) => "origin" in issue && issue.origin === "number",
  );
  throw new GeoJsonError(
    isOutOfRange
      ? COORDINATE_SYSTEM_MESSAGE
      : "Each outline needs at least 4 pairs of numbers, and its last pair must equal its first",
  );
}

/** Each part is an outer ring, then any holes. */
export function getPolygonParts(
  geometry: ZoneGeometry,
): Extract<ZoneGeometry, { type: "MultiPolygon" }>["coordinates"] {
  return geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates;
}

/** Collects the parts of `geometries` in one geometry, without changing any outline. */
export function combineGeometries(geometries: ZoneGeometry[]): ZoneGeometry {
  const [firstGeometry] = geometries;
  if (firstGeometry && geometries.length === 1) return firstGeometry;
  return { type: "MultiPolygon", coordinates: geometries.flatMap(getPolygonParts) };
}
