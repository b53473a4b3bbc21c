import { and, inArray, isNull, sql } from "drizzle-orm";
import { z } from "zod";

import {
  combineGeometries,
  hasTooManyPositions,
  parseZoneGeometry,
  TOO_MANY_POSITIONS_MESSAGE,
} from "@shared/rules/geoJson";
import { type Zone, type ZoneGeometry, zoneSchema } from "@shared/schemas/zones";

import type { Importer, ImportSource } from "./importer";
import { zones } from "../../db/schema";
import { defineStatement, type Placeholders, scopeOperatorId } from "../../db/statements";
import { createFieldError } from "../../http/HttpError";
import { forEachYielding } from "../forEachYielding";
import { parseRows } from "../parseRows";
import { createCellSchema } from "../values/cellSchema";

type ZoneShape = Pick<Zone, "name" | "polygon">;

const featureSchema = z.object({
  name: zoneSchema.shape.name,
  geometry: createCellSchema(parseZoneGeometry),
});

const upsertZones = defineStatement(
  "import_zones",
  ({
    records,
  }: Placeholders<{
    records: string;
  }>) => sql`insert into ${zones} (operator_id, name, polygon)
    select ${scopeOperatorId}, name, polygon
    from json_to_recordset(${records}) as records (name text, polygon jsonb)
    on conflict (operator_id, lower(name)) where archived_at is null
    do update set polygon = excluded.polygon`,
);

/** Features that share a name, in any letter case, become one zone. */
async function parseZones(source: ImportSource): Promise<ZoneShape[]> {
  const groups = new Map<string, { name: string; geometries: ZoneGeometry[] }>();
  await forEachYielding(await parseRows(source, featureSchema), ({ name, geometry }) => {
    const group = groups.get(name.toLowerCase()) ?? { name, geometries: [] };
    group.geometries.push(geometry);
    groups.set(name.toLowerCase(), group);
  });

  const shapes: ZoneShape[] = [];
  await forEachYielding([...groups.values()], ({ name, geometries }) => {
    const polygon = combineGeometries(geometries);
    if (hasTooManyPositions(polygon)) {
      throw createFieldError({ [`Zone ${name}`]: TOO_MANY_POSITIONS_MESSAGE });
    }
    shapes.push({ name, polygon });
  });
  return shapes;
}

/** An existing zone of the same name takes the file's shape, and keeps its codes and staff. */
export const zoneImporter: Importer<ZoneShape> = {
  entity: "zone",
  batchSize: 20,
  parseRecords: parseZones,
  previewRecord: ({ name, polygon }) => ({ values: { name }, polygon }),
  getFingerprint: ({ name, polygon }) => JSON.stringify([name.toLowerCase(), polygon.coordinates]),

  listStoredRecords: (db, records) => {
    const names = records.map(({ name }) => sql`lower(${name})`);
    const condition = and(isNull(zones.archivedAt), inArray(sql`lower(${zones.name})`, names));
    return db.select({ name: zones.name, polygon: zones.polygon }, zones, condition);
  },

  saveBatch: (db, records) =>
    db.execute(upsertZones, {
      records: JSON.stringify(records),
    }),
};
