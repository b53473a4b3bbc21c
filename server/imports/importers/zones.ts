import { hash } from "node:crypto";

import { area } from "@turf/area";
import { bbox } from "@turf/bbox";
import { eq, inArray, sql } from "drizzle-orm";
import { chunk, compact, inRange } from "es-toolkit";

import { formatDistance } from "@shared/format/text";
import { countPositions, getPolygonParts } from "@shared/rules/geoJson";
import { getDistanceMetres } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";
import type { Zone, ZoneGeometry } from "@shared/schemas/zones";

import type { Importer } from "./importer";
import { buildRemark } from "./remarks";
import { getIds } from "../../db/rows";
import { zones } from "../../db/schema";
import { publishListChange } from "../../features/sync/events/publish";
import { archiveZones, restoreZones } from "../../features/zones/archive";
import {
  deserializePolygon,
  type ImportedZone,
  parseZoneRows,
  serializePolygon,
} from "../geometry/zoneRows";

const ZONE_BATCH_SIZE = 20;
const MAX_THUMBNAIL_POSITION_COUNT = 1000;
const MIN_RING_POSITION_COUNT = 4;

const MIN_PLAUSIBLE_SQUARE_METRES = 5;
const MAX_PLAUSIBLE_SQUARE_METRES = 2_000_000_000;
const MAX_PLAUSIBLE_MOVE_METRES = 5000;

/** Drops points of a detailed shape, which a preview draws the size of a thumbnail. */
function thinShape(polygon: ZoneGeometry): ZoneGeometry {
  const step = Math.ceil(countPositions(polygon) / MAX_THUMBNAIL_POSITION_COUNT);
  if (step === 1) return polygon;
  const coordinates = getPolygonParts(polygon).map((rings) =>
    rings.map((ring) =>
      ring.length < step * MIN_RING_POSITION_COUNT
        ? ring
        : ring.filter((_position, index) => index % step === 0 || index === ring.length - 1),
    ),
  );
  return { type: "MultiPolygon", coordinates };
}

function getCentre({ polygonText }: ImportedZone): Coordinates {
  const [west, south, east, north] = bbox(deserializePolygon(polygonText));
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

function hasPlausibleArea({ polygonText }: ImportedZone): boolean {
  return inRange(
    area(deserializePolygon(polygonText)),
    MIN_PLAUSIBLE_SQUARE_METRES,
    MAX_PLAUSIBLE_SQUARE_METRES,
  );
}

/** An existing zone of the same name takes the file's shape, and keeps its codes and staff. */
export const zoneImporter: Importer<ImportedZone> = {
  entity: "zone",
  batchSize: ZONE_BATCH_SIZE,
  parseRows: parseZoneRows,
  serializeValues: ({ name, polygonText }) => `${name} ${hash("sha1", polygonText)}`,
  createFormatter:
    () =>
    ({ name, polygonText }) => ({
      values: { name },
      polygon: thinShape(deserializePolygon(polygonText)),
    }),
  getIdentity: ({ name }) => name?.toLowerCase(),

  idColumn: zones.id,
  selectRecords: async (db, condition) => {
    const { id, name, polygon, archivedAt } = zones;
    const rows = await db
      .select({ id, name, polygon, archivedAt }, zones, condition)
      .orderBy(archivedAt);
    return rows.map((row) => ({
      id: row.id,
      isArchived: row.archivedAt !== null,
      values: { name: row.name, polygonText: serializePolygon(row.polygon) },
    }));
  },
  // An archived zone of the same name is restored, so that its permits apply again.
  matchRelatedRecords: (rows) =>
    inArray(
      sql`lower(${zones.name})`,
      rows.map(({ name }) => sql`lower(${name})`),
    ),

  listQuestions: async ({ added, restored, changed }) =>
    compact([
      await buildRemark(
        added.concat(restored, changed),
        ({ values }) => !hasPlausibleArea(values) && values.name,
        "smaller than a parking bay, or larger than a city. Is the shape right?",
      ),
      await buildRemark(
        changed,
        ({ values, previousValues }) => {
          const metres = getDistanceMetres(getCentre(previousValues), getCentre(values));
          return metres > MAX_PLAUSIBLE_MOVE_METRES && `${values.name} (${formatDistance(metres)})`;
        },
        "far from your zone of that name, which would move there. Is it the same zone?",
      ),
    ]),

  saveChanges: async (context, { added, restored, changed, archived }) => {
    const { db } = context;
    const toColumns = ({ name, polygonText }: ImportedZone): Pick<Zone, "name" | "polygon"> => ({
      name,
      polygon: deserializePolygon(polygonText),
    });
    for (const ids of chunk(getIds(archived), ZONE_BATCH_SIZE)) await archiveZones(context, ids);
    for (const { id, values } of restored.concat(changed)) {
      await db.update(zones, toColumns(values), eq(zones.id, id));
    }
    for (const ids of chunk(getIds(restored), ZONE_BATCH_SIZE)) await restoreZones(context, ids);
    for (const batch of chunk(added, ZONE_BATCH_SIZE)) {
      await db.insert(
        zones,
        batch.map(({ id, values }) => ({ id, ...toColumns(values) })),
      );
    }
    await publishListChange(db, "zones", "everyone");
  },
};
