import { eq, getTableName } from "drizzle-orm";

import { addNoteEndpoint } from "@shared/schemas/chargeNotes";
import { createPrintEndpoint } from "@shared/schemas/chargePrints";
import { recordServiceEndpoint } from "@shared/schemas/chargeService";

import { insertIfNew, insertOnce } from "../../../db/insertOnce";
import { countRows } from "../../../db/rows";
import { activityEvents, chargeNotes, chargePrints, serviceRecords } from "../../../db/schema";
import type { NewRow, ScopedDatabase } from "../../../db/ScopedDatabase";
import { defineRoute, getWriteStatus } from "../../../http/defineRoute";
import { HttpError } from "../../../http/HttpError";
import { requireZoneAccessAt } from "../../zones/assignments";
import { publishCharges } from "../publishCharges";
import { requireOwnCharge, requireUnerasedCharge } from "../queries";

/** Bounds the size of a charge in a response. */
const MAX_RECORD_COUNT = 100;

type AttachmentTable = typeof chargePrints | typeof serviceRecords | typeof chargeNotes;

/** Stores a record that belongs to a charge, with any `event`. Returns 201, or 200 for a replay. */
function insertAttachment<Table extends AttachmentTable>(
  db: ScopedDatabase,
  table: Table,
  row: NewRow<Table> & { id: string; chargeId: string },
  event?: Pick<NewRow<typeof activityEvents>, "agentId" | "type" | "at">,
): Promise<number> {
  // A replay must find the stored record after the officer has lost access to the charge.
  return db.widenToOperator().runTransaction(async (transaction) => {
    const isFirstWrite = await insertOnce(transaction, table, row);
    if (!isFirstWrite) return getWriteStatus(false);

    if (
      (await countRows(transaction, table, eq(table.chargeId, row.chargeId))) > MAX_RECORD_COUNT
    ) {
      throw new HttpError(
        409,
        "limit_reached",
        `Charge ${row.chargeId} already has ${MAX_RECORD_COUNT} ${getTableName(table)}`,
      );
    }
    if (event) await insertIfNew(transaction, activityEvents, { ...event, refId: row.id });
    await publishCharges(transaction, [row.chargeId]);
    return getWriteStatus(true);
  });
}

/** Throws unless the user issued the charge, or had its zone at the time `actedAt`. */
async function requireChargeAccessAt(
  db: ScopedDatabase,
  userId: string,
  chargeId: string,
  actedAt: string,
): Promise<void> {
  const { agentId, zoneId, issuedAt } = await requireUnerasedCharge(db.widenToOperator(), chargeId);
  if (agentId !== userId) await requireZoneAccessAt(db, { zoneId, createdAt: issuedAt }, actedAt);
}

/** The records that are added to a charge after it is issued. */
export const attachmentRoutes = [
  defineRoute(
    createPrintEndpoint,
    async ({ db, principal: { userId: agentId }, params, body, response }) => {
      await requireChargeAccessAt(db, agentId, params.id, body.printedAt);
      const print = { ...body, chargeId: params.id };
      response.status(
        await insertAttachment(
          db,
          chargePrints,
          { ...print, agentId },
          { agentId, type: "print", at: body.printedAt },
        ),
      );
      return print;
    },
  ),

  defineRoute(
    recordServiceEndpoint,
    async ({ db, principal: { userId: agentId }, params, body, response }) => {
      await requireOwnCharge(db, params.id, agentId);
      const service = { ...body, photoIds: body.photoIds ?? [] };
      response.status(
        await insertAttachment(
          db,
          serviceRecords,
          { ...service, chargeId: params.id },
          { agentId, type: "service", at: body.at },
        ),
      );
      return service;
    },
  ),

  defineRoute(
    addNoteEndpoint,
    async ({ db, principal: { userId, userName }, params, body, response }) => {
      await requireChargeAccessAt(db, userId, params.id, body.at);
      response.status(
        await insertAttachment(db, chargeNotes, { ...body, chargeId: params.id, userId }),
      );
      return { ...body, userName };
    },
  ),
];
