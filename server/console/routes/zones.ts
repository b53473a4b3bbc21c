import { eq, isNull } from "drizzle-orm";

import { zoneEndpoints } from "@shared/schemas/console/zones";

import { archiveRow, insertRow, requireCurrentRows } from "../../db/rows";
import { violationCodes, zones } from "../../db/schema";
import { unassignZone } from "../../features/accounts/zoneAssignments";
import { zoneFields } from "../../features/sync/cachedLists/fields";
import { publishListChange } from "../../features/sync/events/publish";
import { publishZone } from "../../features/zones/publishZones";
import { listViolationCodeIds } from "../../features/zones/zoneCodes";
import { defineCollectionRoutes } from "../collection";
import { createTableReader, matchText } from "../tables";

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
    const id = await insertRow(db, zones, { ...values, violationCodeIds });
    await publishZone(db, id);
    return id;
  },

  updateItem: async ({ db }, zone, values) => {
    await requireCurrentRows(db, violationCodes, {
      violationCodeIds: values.violationCodeIds ?? [],
    });
    await db.update(zones, values, eq(zones.id, zone.id));
    await publishZone(db, zone.id);
    // A flag has a copy of the name of its zone.
    if (values.name !== zone.name) await publishListChange(db, "flags", { zoneIds: [zone.id] });
  },

  archiveItem: async ({ db }, zone) => {
    await archiveRow(db, zones, zone.id);
    await publishZone(db, zone.id);
    await unassignZone(db, zone.id);
  },
});
