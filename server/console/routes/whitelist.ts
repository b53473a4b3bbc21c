import { desc, eq, isNull } from "drizzle-orm";
import { difference } from "es-toolkit";

import { whitelistEndpoints } from "@shared/schemas/console/authorisations";

import { archiveRow, insertRow, requireCurrentRows } from "../../db/rows";
import { whitelistEntries, zones } from "../../db/schema";
import { openLateAuthorisationReviews } from "../../features/cases/reviews/lateAuthorisation";
import { whitelistEntryFields } from "../../features/sync/cachedLists/fields";
import { defineCollectionRoutes } from "../collection";
import { createTableReader, matchPlate, matchReferencedName, matchText } from "../tables";

export const whitelistRoutes = defineCollectionRoutes({
  entity: "whitelist_entry",
  endpoints: whitelistEndpoints,
  reader: createTableReader({
    table: whitelistEntries,
    fields: whitelistEntryFields,
    isListed: isNull(whitelistEntries.archivedAt),
    matchSearch: async (search, db) => [
      matchPlate(whitelistEntries.plate, search),
      matchText(whitelistEntries.reason, search),
      await matchReferencedName(db, whitelistEntries.zoneIds, zones, search),
    ],
    order: [desc(whitelistEntries.createdAt), whitelistEntries.plate],
  }),
  describeItem: (entry) => entry.plate,

  insertItem: async ({ db }, values) => {
    await requireCurrentRows(db, zones, { zoneIds: values.zoneIds });
    const id = await insertRow(db, whitelistEntries, values);
    await openLateAuthorisationReviews(db, [values.plate]);
    return id;
  },

  updateItem: async ({ db }, entry, values) => {
    await requireCurrentRows(db, zones, { zoneIds: difference(values.zoneIds, entry.zoneIds) });
    await db.update(whitelistEntries, values, eq(whitelistEntries.id, entry.id));
    await openLateAuthorisationReviews(db, [values.plate]);
  },

  archiveItem: ({ db }, entry) => archiveRow(db, whitelistEntries, entry.id),
});
