import { desc, isNotNull } from "drizzle-orm";
import { difference } from "es-toolkit";

import { getEndMs } from "@shared/rules/authorisation";
import { toTimestamp } from "@shared/rules/time";
import { paymentSessionEndpoints } from "@shared/schemas/console/authorisations";

import { createArchiveHandlers } from "./authorisationArchive";
import { requireCurrentRows } from "../../db/rows";
import { paymentSessions, zones } from "../../db/schema";
import { saveAuthorisations } from "../../features/authorisations/save";
import { paymentSessionFields } from "../../features/sync/cachedLists/fields";
import { defineCollectionRoutes } from "../collection";
import { createTableReader, matchPlate, matchReferencedName, matchText } from "../tables";

export const paymentSessionRoutes = defineCollectionRoutes({
  entity: "payment_session",
  endpoints: paymentSessionEndpoints,
  reader: createTableReader({
    table: paymentSessions,
    fields: { ...paymentSessionFields, externalId: paymentSessions.externalId },
    isArchived: isNotNull(paymentSessions.archivedAt),
    matchSearch: async (search, db) => [
      matchPlate(paymentSessions.plate, search),
      matchText(paymentSessions.externalId, search),
      await matchReferencedName(db, paymentSessions.zoneId, zones, search),
    ],
    // Last written first: this table grows without limit, and only that order has an index.
    order: [desc(paymentSessions.changeXid), desc(paymentSessions.startedAt)],
  }),
  describeItem: (payment) => payment.plate,

  insertItem: async ({ db, principal: { userId } }, values) => {
    await requireCurrentRows(db, zones, { zoneId: [values.zoneId] });
    // The default start is now, unless the payment has already ended.
    const startedAt =
      values.startedAt ?? toTimestamp(Math.min(Date.now(), getEndMs(values.paidUntil)));
    await saveAuthorisations(
      db,
      "paymentSessions",
      { created: [{ ...values, startedAt }] },
      { userId },
    );
  },

  updateItem: async ({ db, principal: { userId } }, payment, values) => {
    await requireCurrentRows(db, zones, { zoneId: difference([values.zoneId], [payment.zoneId]) });
    const updated = [{ ...values, id: payment.id }];
    await saveAuthorisations(db, "paymentSessions", { updated }, { userId });
  },

  ...createArchiveHandlers("paymentSessions"),
});
