import { desc, isNotNull } from "drizzle-orm";
import { difference } from "es-toolkit";

import { whitelistEndpoints } from "@shared/schemas/console/authorisations";

import { createArchiveHandlers } from "./authorisationArchive";
import { requireCurrentRows } from "../../db/rows";
import { whitelistEntries, zones } from "../../db/schema";
import { saveAuthorisations } from "../../features/authorisations/save";
import { whitelistEntryFields } from "../../features/sync/cachedLists/fields";
import { defineCollectionRoutes } from "../collection";
import { createTableReader, matchPlate, matchReferencedName, matchText } from "../tables";

export const whitelistRoutes = defineCollectionRoutes({
  entity: "whitelist_entry",
  endpoints: whitelistEndpoints,
  reader: createTableReader({
    table: whitelistEntries,
    fields: whitelistEntryFields,
    isArchived: isNotNull(whitelistEntries.archivedAt),
    matchSearch: async (search, db) => [
      matchPlate(whitelistEntries.plate, search),
      matchText(whitelistEntries.reason, search),
      await matchReferencedName(db, whitelistEntries.zoneIds, zones, search),
    ],
    order: [desc(whitelistEntries.createdAt), whitelistEntries.plate],
  }),
  describeItem: (entry) => entry.plate,

  insertItem: async ({ db, principal: { userId } }, values) => {
    await requireCurrentRows(db, zones, { zoneIds: values.zoneIds ?? [] });
    await saveAuthorisations(db, "whitelistEntries", { created: [values] }, { userId });
  },

  updateItem: async ({ db, principal: { userId } }, entry, values) => {
    await requireCurrentRows(db, zones, {
      zoneIds: difference(values.zoneIds ?? [], entry.zoneIds),
    });
    const updated = [{ ...values, id: entry.id }];
    await saveAuthorisations(db, "whitelistEntries", { updated }, { userId });
  },

  ...createArchiveHandlers("whitelistEntries"),
});
