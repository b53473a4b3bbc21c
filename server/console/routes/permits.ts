import { desc, isNotNull } from "drizzle-orm";
import { difference } from "es-toolkit";

import { permitEndpoints } from "@shared/schemas/console/authorisations";

import { createArchiveHandlers } from "./authorisationArchive";
import { requireCurrentRows } from "../../db/rows";
import { permits, zones } from "../../db/schema";
import { saveAuthorisations } from "../../features/authorisations/save";
import { permitFields } from "../../features/sync/cachedLists/fields";
import { defineCollectionRoutes } from "../collection";
import { createTableReader, matchPlate, matchReferencedName, matchText } from "../tables";

export const permitRoutes = defineCollectionRoutes({
  entity: "permit",
  endpoints: permitEndpoints,
  reader: createTableReader({
    table: permits,
    fields: { ...permitFields, externalId: permits.externalId },
    isArchived: isNotNull(permits.archivedAt),
    matchSearch: async (search, db) => [
      matchPlate(permits.plate, search),
      matchText(permits.type, search),
      matchText(permits.number, search),
      matchText(permits.externalId, search),
      await matchReferencedName(db, permits.zoneIds, zones, search),
    ],
    order: [desc(permits.createdAt), permits.plate],
  }),
  describeItem: (permit) => permit.plate,

  insertItem: async ({ db, principal: { userId } }, values) => {
    await requireCurrentRows(db, zones, { zoneIds: values.zoneIds ?? [] });
    await saveAuthorisations(db, "permits", { created: [values] }, { userId });
  },

  updateItem: async ({ db, principal: { userId } }, permit, values) => {
    await requireCurrentRows(db, zones, {
      zoneIds: difference(values.zoneIds ?? [], permit.zoneIds),
    });
    const updated = [{ ...values, id: permit.id }];
    await saveAuthorisations(db, "permits", { updated }, { userId });
  },

  ...createArchiveHandlers("permits"),
});
