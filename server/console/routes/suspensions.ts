import { desc, eq, lte } from "drizzle-orm";

import { suspensionEndpoints } from "@shared/schemas/console/suspensions";

import { requireCurrentRows } from "../../db/rows";
import { suspensions, zones } from "../../db/schema";
import { CURRENT_TIME } from "../../db/schema/columns";
import { publishRecords } from "../../features/sync/events/publish";
import {
  endSuspensions,
  insertSuspension,
  suspensionFields,
} from "../../features/zones/suspensions";
import { defineCollectionRoutes } from "../collection";
import { createTableReader, matchReferencedName, matchText } from "../tables";

export const consoleSuspensionRoutes = defineCollectionRoutes({
  entity: "suspension",
  endpoints: suspensionEndpoints,
  reader: createTableReader({
    table: suspensions,
    fields: suspensionFields,
    isArchived: lte(suspensions.endsAt, CURRENT_TIME),
    listedState: "any",
    matchSearch: async (search, db) => [
      matchText(suspensions.reason, search),
      await matchReferencedName(db, suspensions.zoneIds, zones, search),
    ],
    order: [desc(suspensions.endsAt)],
  }),
  describeItem: ({ reason }) => reason,

  insertItem: async ({ db }, values) => {
    await insertSuspension(db, values);
  },

  updateItem: async ({ db }, suspension, values) => {
    await requireCurrentRows(db, zones, { zoneIds: values.zoneIds });
    await db.update(suspensions, values, eq(suspensions.id, suspension.id));
    await publishRecords(db, "suspensions", [{ ...suspension, ...values }], [suspension]);
  },

  archiveItems: async ({ db }, ids) => {
    await endSuspensions(db, ids);
  },
});
