import { arrayContains, eq, isNotNull } from "drizzle-orm";

import { describeShape } from "@shared/format/zoneShape";
import { countZoneDependentsEndpoint, zoneEndpoints } from "@shared/schemas/console/zones";

import { zones } from "../../db/schema";
import { zoneFields } from "../../features/sync/cachedLists/fields";
import { publishListChange } from "../../features/sync/events/publish";
import { archiveZones, countZoneDependents, restoreZones } from "../../features/zones/archive";
import { requireUnusedProviderCodes } from "../../features/zones/providerCodes";
import { publishZones } from "../../features/zones/publishZones";
import { resolveCodeChoice } from "../../features/zones/zoneCodes";
import { defineRoute } from "../../http/defineRoute";
import { defineCollectionRoutes } from "../collection";
import { createTableReader, matchText } from "../tables";

const reader = createTableReader({
  table: zones,
  fields: { ...zoneFields, providerCodes: zones.providerCodes },
  isArchived: isNotNull(zones.archivedAt),
  matchSearch: (search) => [
    matchText(zones.name, search),
    arrayContains(zones.providerCodes, [search]),
  ],
  order: [zones.name],
});

const collectionRoutes = defineCollectionRoutes({
  entity: "zone",
  endpoints: zoneEndpoints,
  reader,
  describeItem: (zone) => zone.name,
  describeValues: ({ polygon }) => ({ polygon: describeShape(polygon) }),

  insertItem: async ({ db }, values) => {
    await db.insert(zones, { ...values, ...(await resolveCodeChoice(db, values)) });
    await requireUnusedProviderCodes(db, values.id, values.providerCodes);
    await publishZones(db, [values.id]);
  },

  updateItem: async ({ db }, zone, values) => {
    await requireUnusedProviderCodes(db, zone.id, values.providerCodes);
    const codeChoice = await resolveCodeChoice(db, values);
    await db.update(zones, { ...values, ...codeChoice }, eq(zones.id, zone.id));
    await publishZones(db, [zone.id]);
    // A flag has a copy of the name of its zone.
    if (values.name !== zone.name) await publishListChange(db, "flags", { zoneIds: [zone.id] });
  },

  archiveItems: archiveZones,
  restoreItems: restoreZones,
});

export const zoneRoutes = [
  ...collectionRoutes,

  defineRoute(countZoneDependentsEndpoint, ({ db, body }) => countZoneDependents(db, body.ids)),
];
