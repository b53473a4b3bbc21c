import { eq, isNull } from "drizzle-orm";

import { zoneEndpoints } from "@shared/schemas/console/zones";

import { violationCodes, zones } from "../../../db/schema";
import { zoneFields } from "../../cachedLists/fields";
import { unassignZone } from "../../users/assignments";
import { defineCollectionRoutes } from "../collection";
import { archiveRow, insertRow, requireCurrentRows } from "../rows";
import { createTableReader, matchText } from "../tables";
import { listViolationCodeIds } from "../zoneCodes";

export const zoneRoutes = defineCollectionRoutes({
  entity: "zone",
  endpoints: zoneEndpoints,
  reader: createTableReader({
    table: zones,
    fields: zoneFields,
    isListed: isNull(zones.archivedAt),
    matchSearch: (search) => [matchText(zones.name, search)],
    order: [zones.name],
  }),
  describeItem: (zone) => zone.name,

  insertItem: async ({ db }, values) => {
    const violationCodeIds = values.violationCodeIds ?? (await listViolationCodeIds(db));
    await requireCurrentRows(db, violationCodes, { violationCodeIds });
    return insertRow(db, zones, { ...values, violationCodeIds });
  },

  updateItem: async ({ db }, zone, values) => {
    await requireCurrentRows(db, violationCodes, {
      violationCodeIds: values.violationCodeIds ?? [],
    });
    await db.update(zones, values, eq(zones.id, zone.id));
  },

  archiveItem: async ({ db }, zone) => {
    await archiveRow(db, zones, zone.id);
    await unassignZone(db, zone.id);
  },
});
