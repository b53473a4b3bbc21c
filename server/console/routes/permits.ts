import { desc, eq, isNull } from "drizzle-orm";
import { difference } from "es-toolkit";

import { permitEndpoints } from "@shared/schemas/console/authorisations";

import { archiveRow, insertRow, requireCurrentRows } from "../../db/rows";
import { permits, zones } from "../../db/schema";
import { openLateAuthorisationReviews } from "../../features/cases/reviews/lateAuthorisation";
import { permitFields } from "../../features/sync/cachedLists/fields";
import { defineCollectionRoutes } from "../collection";
import { createTableReader, matchPlate, matchReferencedName, matchText } from "../tables";

export const permitRoutes = defineCollectionRoutes({
  entity: "permit",
  endpoints: permitEndpoints,
  reader: createTableReader({
    table: permits,
    fields: permitFields,
    isListed: isNull(permits.archivedAt),
    matchSearch: async (search, db) => [
      matchPlate(permits.plate, search),
      matchText(permits.type, search),
      await matchReferencedName(db, permits.zoneIds, zones, search),
    ],
    order: [desc(permits.createdAt), permits.plate],
  }),
  describeItem: (permit) => permit.plate,

  insertItem: async ({ db }, values) => {
    await requireCurrentRows(db, zones, { zoneIds: values.zoneIds });
    const id = await insertRow(db, permits, values);
    await openLateAuthorisationReviews(db, [values.plate]);
    return id;
  },

  updateItem: async ({ db }, permit, values) => {
    await requireCurrentRows(db, zones, { zoneIds: difference(values.zoneIds, permit.zoneIds) });
    await db.update(permits, values, eq(permits.id, permit.id));
    await openLateAuthorisationReviews(db, [values.plate]);
  },

  archiveItem: ({ db }, permit) => archiveRow(db, permits, permit.id),
});
