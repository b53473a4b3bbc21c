import { eq, isNotNull } from "drizzle-orm";

import { formatMoney } from "@shared/format/money";
import { violationCodeEndpoints } from "@shared/schemas/console/violationCodes";

import { requireRow } from "../../db/requireRow";
import { operators, violationCodes } from "../../db/schema";
import { violationCodeFields } from "../../features/sync/cachedLists/fields";
import { publishViolationCodes } from "../../features/zones/publishZones";
import { archiveViolationCodes, restoreViolationCodes } from "../../features/zones/zoneCodes";
import { defineCollectionRoutes } from "../collection";
import { createTableReader, matchText } from "../tables";

export const violationCodeRoutes = defineCollectionRoutes({
  entity: "violation_code",
  endpoints: violationCodeEndpoints,
  reader: createTableReader({
    table: violationCodes,
    fields: violationCodeFields,
    isArchived: isNotNull(violationCodes.archivedAt),
    matchSearch: (search) => [
      matchText(violationCodes.code, search),
      matchText(violationCodes.description, search),
    ],
    order: [violationCodes.code],
  }),
  describeItem: ({ code }) => code,
  describeValues: ({ amountMinor, currency }) => ({
    amountMinor: formatMoney(amountMinor, currency),
  }),

  insertItem: async ({ db }, values) => {
    const { currency } = await requireRow(db, operators, db.scope.operatorId);
    await db.insert(violationCodes, { ...values, currency });
    await publishViolationCodes(db, [values.id]);
  },

  updateItem: async ({ db }, { id }, values) => {
    await db.update(violationCodes, values, eq(violationCodes.id, id));
    await publishViolationCodes(db, [id]);
  },

  archiveItems: ({ db }, ids) => archiveViolationCodes(db, ids),
  restoreItems: ({ db }, ids) => restoreViolationCodes(db, ids),
});
