import { arrayContains, eq, isNull } from "drizzle-orm";

import { zoneEndpoints } from "@shared/schemas/console/zones";

import { archiveRow, insertRow } from "../../db/rows";
import { zones } from "../../db/schema";
import { unassignZone } from "../../features/accounts/zoneAssignments";
import { zoneFields } from "../../features/sync/cachedLists/fields";
import { publishListChange } from "../../features/sync/events/publish";
import { requireUnusedProviderCodes } from "../../features/zones/providerCodes";
import { publishZone } from "../../features/zones/publishZones";
import { resolveCodeChoice } from "../../features/zones/zoneCodes";
import { defineCollectionRoutes } from "../collection";
import { createTableReader, matchText } from "../tables";

export const zoneRoutes = defineCollectionRoutes({
  entity: "zone",
  endpoints: zoneEndpoints,
  reader: createTableReader({
    table: zones,
    fields: { ...zoneFields, providerCodes: zones.providerCodes },
    isListed: isNull(zones.archivedAt),
    matchSearch: (search) => [
      matchText(zones.name, search),
      arrayContains(zones.providerCodes, [search]),
    ],
    order: [zones.name],
  }),
  describeItem: (zone) => zone.name,

  insertItem: async ({ db }, values) => {
    const id = await insertRow(db, zones, { ...values, ...(await resolveCodeChoice(db, values)) });
    await requireUnusedProviderCodes(db, id, values.providerCodes);
    await publishZone(db, id);
    return id;
  },

  updateItem: async ({ db }, zone, values) => {
    await requireUnusedProviderCodes(db, zone.id, values.providerCodes);
    const codeChoice = await resolveCodeChoice(db, values);
    await db.update(zones, { ...values, ...codeChoice }, eq(zones.id, zone.id));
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
