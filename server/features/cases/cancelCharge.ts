import { and, eq, ne } from "drizzle-orm";

import { formatReference } from "@shared/rules/chargeReference";
import { isActive } from "@shared/rules/chargeState";
import type { cancelChargeEndpoint, Charge } from "@shared/schemas/charges";

import { queueDecisionEmail } from "./disputes/decisionEmail";
import { lockCharge } from "./lockCharge";
import { lockPlate } from "./reviews/locks";
import { listDuplicateIds } from "./reviews/newChargeReviews";
import { requireRow } from "../../db/requireRow";
import { charges, disputes, operators, reviews } from "../../db/schema";
import { CURRENT_TIME } from "../../db/schema/columns";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import type { RouteContext } from "../../http/defineRoute";
import { createIdConflictError, HttpError } from "../../http/HttpError";
import { updateBalance } from "../charges/payments";
import { publishCharges } from "../charges/publishCharges";
import { getCharge, requireUnerasedCharge } from "../charges/queries";
import { updateObservationEnds } from "../observations/service";
import { publishListChange } from "../sync/events/publish";

interface Cancellation {
  decidedBy: string;
  note: string;
}

/** Confirms the reviews that called a charge a duplicate, once it is the only one left. */
async function closeDuplicateReviews(
  transaction: ScopedDatabase,
  cancelledCharge: Charge,
  { decidedBy }: Cancellation,
): Promise<void> {
  const { timeZone } = await requireRow(transaction, operators, cancelledCharge.operatorId);
  const [remainingId, ...otherIds] = await listDuplicateIds(transaction, cancelledCharge, timeZone);
  if (!remainingId || otherIds.length > 0) return;

  const note = `Its duplicate, ${formatReference(cancelledCharge.reference)}, was cancelled.`;
  await transaction.update(
    reviews,
    { status: "confirmed", decidedBy, note, decidedAt: CURRENT_TIME },
    and(
      eq(reviews.chargeId, remainingId),
      eq(reviews.reason, "duplicate_charge"),
      eq(reviews.status, "open"),
    ),
  );
  await publishCharges(transaction, [remainingId]);
}

/**
 * Cancels the charge `chargeId`, and closes its open cases, which have nothing left to decide. The
 * caller holds `lockPlate` and `lockCharge`.
 */
export async function cancelCharge(
  transaction: ScopedDatabase,
  chargeId: string,
  cancellation: Cancellation,
): Promise<void> {
  const { decidedBy, note } = cancellation;
  await transaction.update(
    charges,
    {
      status: "cancelled",
      isSuspended: false,
      cancelledAt: CURRENT_TIME,
      cancelledBy: decidedBy,
      cancellationNote: note,
    },
    and(eq(charges.id, chargeId), ne(charges.status, "cancelled")),
  );
  for (const table of [disputes, reviews]) {
    const isOpen = and(eq(table.chargeId, chargeId), eq(table.status, "open"));
    await transaction.update(
      table,
      { decidedBy, note, status: "cancelled", decidedAt: CURRENT_TIME },
      isOpen,
    );
  }

  const charge = await getCharge(transaction, chargeId);
  await closeDuplicateReviews(transaction, charge, cancellation);
  await updateObservationEnds(transaction, charge.plate, charge.issuedAt);
  await updateBalance(transaction, chargeId);
  await publishListChange(transaction, "cases", "supervisors");
}

/** Cancels a charge outside any case. Throws 409 if another request has cancelled it. */
export async function cancelOnRequest(
  context: RouteContext<typeof cancelChargeEndpoint>,
): Promise<void> {
  const { params, body, principal } = context;
  const { id, plate } = await requireUnerasedCharge(context.db, params.id);

  await context.db.runTransaction(async (db) => {
    await lockPlate(db, plate);
    if (isActive(await lockCharge(db, id))) {
      await db.update(charges, { cancellationId: body.id }, eq(charges.id, id));
      await cancelCharge(db, id, { decidedBy: principal.userId, note: body.note });
      return queueDecisionEmail({ ...context, db }, id);
    }

    const { cancellationId, cancellationNote } = await requireRow(db, charges, id);
    if (cancellationId !== body.id) {
      throw new HttpError(409, "charge_cancelled", `Charge ${id} is already cancelled`);
    }
    if (cancellationNote !== body.note) throw createIdConflictError(body.id);
  });
}
