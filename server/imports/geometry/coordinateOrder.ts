import { tzOffset } from "@date-fns/tz";
import { isNull, sql } from "drizzle-orm";

import { getDistanceMetres } from "@shared/rules/geometry";

import { isLongitudeLatitude, roundPosition } from "./featureShapes";
import { findProjection, type Position, type Projection } from "./projections";
import { zones } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { createFieldError } from "../../http/HttpError";
import type { ImportSource } from "../importers/importer";

const MAX_PLAUSIBLE_DISTANCE_METRES = 500_000;
const MAX_COMPARED_ZONE_COUNT = 1000;
const SAMPLE_FEATURE_COUNT = 20;

const MINUTES_PER_DEGREE_OF_LONGITUDE = 4;
/** Nearly every town is within two hours of its time zone's meridian. */
const MAX_MERIDIAN_DISTANCE_DEGREES = 30;

const FIRST_POSITION = /\[(-?[\d.e-]+),(-?[\d.e-]+)/;

function swapPosition([first, second]: Position): Position {
  return [second, first];
}

async function listZonePositions(db: ScopedDatabase): Promise<Position[]> {
  const position = sql<Position>`case ${zones.polygon} ->> 'type'
    when 'Polygon' then ${zones.polygon} #> '{coordinates,0,0}'
    else ${zones.polygon} #> '{coordinates,0,0,0}' end`;
  const rows = await db
    .select({ position }, zones, isNull(zones.archivedAt))
    .limit(MAX_COMPARED_ZONE_COUNT);
  return rows.map((row) => row.position);
}

function getNearestDistanceMetres([lng, lat]: Position, others: Position[]): number {
  return Math.min(
    ...others.map((other) => getDistanceMetres({ lat, lng }, { lng: other[0], lat: other[1] })),
  );
}

/** Compares both orders with the operator's zones or, before it has any, with its time zone. */
function seemsSwapped(position: Position, zonePositions: Position[], timeZone: string): boolean {
  const swappedPosition = swapPosition(position);
  if (!isLongitudeLatitude(swappedPosition)) return false;
  if (!isLongitudeLatitude(position)) return true;

  if (zonePositions.length > 0) {
    const distanceMetres = getNearestDistanceMetres(position, zonePositions);
    const swappedDistanceMetres = getNearestDistanceMetres(swappedPosition, zonePositions);
    return distanceMetres > MAX_PLAUSIBLE_DISTANCE_METRES && swappedDistanceMetres < distanceMetres;
  }
  const meridian = tzOffset(timeZone, new Date()) / MINUTES_PER_DEGREE_OF_LONGITUDE;
  const isNearMeridian = ([lng]: Position): boolean =>
    Math.abs(lng - meridian) <= MAX_MERIDIAN_DISTANCE_DEGREES;
  return !isNearMeridian(position) && isNearMeridian(swappedPosition);
}

/** Returns the file's conversion to longitude and latitude, or throws 400 to ask for their order. */
export async function createFileProjection(
  { table, options, operator }: ImportSource,
  db: ScopedDatabase,
): Promise<Projection> {
  const { crsName, rows } = table.source;
  const projectPosition = findProjection(crsName);
  if (projectPosition) return (position) => roundPosition(projectPosition(position));
  if (options.coordinateOrder === "latitude_first") return swapPosition;

  const sampleText = rows
    .listFirstRows(SAMPLE_FEATURE_COUNT)
    .map(({ geometryText }) => geometryText)
    .join();
  const [, first, second] = FIRST_POSITION.exec(sampleText) ?? [];
  const position: Position = [Number(first), Number(second)];
  if (
    !options.coordinateOrder &&
    seemsSwapped(position, await listZonePositions(db), operator.timeZone)
  ) {
    throw createFieldError({
      coordinateOrder: `Read as longitude then latitude, the first point (${position.join(", ")}) is far from where you operate. Which comes first in this file?`,
    });
  }
  return (filePosition) => filePosition;
}
