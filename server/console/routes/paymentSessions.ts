import { desc, eq, isNull } from "drizzle-orm";
import { difference } from "es-toolkit";

import { toTimestamp } from "@shared/rules/time";
import { paymentSessionEndpoints } from "@shared/schemas/console/authorisations";

import { archiveRow, insertRow, requireCurrentRows } from "../../db/rows";
import { paymentSessions, zones } from "../../db/schema";
import { openLateAuthorisationReviews } from "../../features/cases/reviews/lateAuthorisation";
import { paymentSessionFields } from "../../features/sync/cachedLists/fields";
import { defineCollectionRoutes } from "../collection";
import { createTableReader, matchPlate, matchReferencedName } from "../tables";

export const paymentSessionRoutes = defineCollectionRoutes({
  entity: "payment_session",
  endpoints: paymentSessionEndpoints,
  reader: createTableReader({
    table: paymentSessions,
    fields: paymentSessionFields,
    isListed: isNull(paymentSessions.archivedAt),
    matchSearch: async (search, db) => [
      matchPlate(paymentSessions.plate, search),
      await matchReferencedName(db, paymentSessions.zoneId, zones, search),
    ],
    // Last written first: this table grows without limit, and only that order has an index.
    order: [desc(paymentSessions.changeXid), desc(paymentSessions.startedAt)],
  }),
  describeItem: (payment) => payment.plate,

  insertItem: async ({ db }, values) => {
    await requireCurrentRows(db, zones, { zoneId: [values.zoneId] });
    // The default start is now, unless the payment has already ended.
    const startedAt =
      values.startedAt ?? toTimestamp(Math.min(Date.now(), Date.parse(values.paidUntil)));
    const id = await insertRow(db, paymentSessions, { ...values, startedAt });
    await openLateAuthorisationReviews(db, [values.plate]);
    return id;
  },

  updateItem: async ({ db }, payment, values) => {
    await requireCurrentRows(db, zones, { zoneId: difference([values.zoneId], [payment.zoneId]) });
    await db.update(paymentSessions, values, eq(paymentSessions.id, payment.id));
    await openLateAuthorisationReviews(db, [values.plate]);
  },

  archiveItem: ({ db }, payment) => archiveRow(db, paymentSessions, payment.id),
});
