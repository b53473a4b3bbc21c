import { eq, isNull } from "drizzle-orm";

import { violationCodeEndpoints } from "@shared/schemas/console/violationCodes";

import { requireRow } from "../../db/requireRow";
import { archiveRow, insertRow } from "../../db/rows";
import { operators, violationCodes } from "../../db/schema";
import { violationCodeFields } from "../../features/sync/cachedLists/fields";
import { publishViolationCode } from "../../features/zones/publishZones";
import { removeCodeFromZones } from "../../features/zones/zoneCodes";
import { defineCollectionRoutes } from "../collection";
import { createTableReader, matchText } from "../tables";

export const violationCodeRoutes = defineCollectionRoutes({
  entity: "violation_code",
  endpoints: violationCodeEndpoints,
  reader: createTableReader({
    table: violationCodes,
    fields: violationCodeFields,
    isListed: isNull(violationCodes.archivedAt),
    matchSearch: (search) => [
      matchText(violationCodes.code, search),
      matchText(violationCodes.description, search),
    ],
    order: [violationCodes.code],
  }),
  describeItem: ({ code }) => code,

  insertItem: async ({ db }, values) => {
    const { currency } = await requireRow(db, operators, db.scope.operatorId);
    const id = await insertRow(db, violationCodes, { ...values, currency });
    await publishViolationCode(db, id);
    return id;
  },

  updateItem: async ({ db }, { id }, values) => {
    await db.update(violationCodes, values, eq(violationCodes.id, id));
    await publishViolationCode(db, id);
  },

  archiveItem: async ({ db }, { id }) => {
    await archiveRow(db, violationCodes, id);
    await publishViolationCode(db, id);
    await removeCodeFromZones(db, id);
  },
});
