import { and, eq, sql } from "drizzle-orm";

import { isReviewable } from "@shared/rules/chargeState";
import { toTimestamp } from "@shared/rules/time";
import type { DecisionRequest } from "@shared/schemas/decisions";

import { type DecisionEmailContext, queueDecisionEmail } from "./disputes/decisionEmail";
import { lockCharge } from "./lockCharge";
import type { CaseTable } from "./queries";
import { lockPlate } from "./reviews/locks";
import { requireRow } from "../../db/requireRow";
import { charges, disputes, reviews, users } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { createIdConflictError, HttpError } from "../../http/HttpError";
import type { UserPrincipal } from "../accounts/principals";
import { publishCases } from "../charges/publishCharges";
import { updateObservationEnds } from "../observations/service";

interface CaseDecision extends DecisionRequest {
  table: CaseTable;
  caseId: string;
  chargeId: string;
  decidedBy: string;
}

interface DecisionContext extends DecisionEmailContext {
  principal: UserPrincipal;
  params: { id: string };
  body: DecisionRequest;
}

/** Throws 409 when the decision's id is stored with another payload. */
async function isReplay(
  transaction: ScopedDatabase,
  { table, id, caseId, decision, note, decidedBy }: CaseDecision,
): Promise<boolean> {
  const isIdentical = sql<boolean>`${and(
    eq(table.id, caseId),
    eq(table.status, decision),
    eq(table.note, note),
    eq(table.decidedBy, decidedBy),
  )}`;
  const [storedDecision] = await transaction.select(
    { isIdentical },
    table,
    eq(table.decisionId, id),
  );
  if (!storedDecision) return false;
  if (storedDecision.isIdentical) return true;
  throw createIdConflictError(id);
}

async function requireOpenCase(
  transaction: ScopedDatabase,
  { table, caseId }: CaseDecision,
): Promise<void> {
  const { status, decidedBy } = await requireRow(transaction, table, caseId);
  if (status === "open") return;
  const name = decidedBy ? (await requireRow(transaction, users, decidedBy)).name : "another user";
  throw new HttpError(409, "already_decided", `Case ${caseId} was ${status} by ${name}`);
}

/** A cancellation leaves nothing to decide, so it also closes the charge's other open cases. */
async function closeCases(
  transaction: ScopedDatabase,
  { table, id, caseId, chargeId, decision, note, decidedBy }: CaseDecision,
): Promise<void> {
  const values = { note, decidedBy, decidedAt: toTimestamp(Date.now()) };
  await transaction.update(
    table,
    { ...values, status: decision, decisionId: id },
    eq(table.id, caseId),
  );
  if (decision !== "cancelled") return;

  for (const otherTable of [disputes, reviews]) {
    const isStillOpen = and(eq(otherTable.chargeId, chargeId), eq(otherTable.status, "open"));
    await transaction.update(otherTable, { ...values, status: decision }, isStillOpen);
  }
}

/** Returns the charge's new status, or null if it did not change. */
async function applyDecision(
  transaction: ScopedDatabase,
  caseDecision: CaseDecision,
): Promise<"upheld" | "cancelled" | null> {
  const { chargeId, decision } = caseDecision;
  const { plate, issuedAt } = await requireRow(transaction, charges, chargeId);
  await lockPlate(transaction, plate);
  const charge = await lockCharge(transaction, chargeId);
  if (await isReplay(transaction, caseDecision)) return null;
  await requireOpenCase(transaction, caseDecision);

  // A late authorisation that is saved during the cancellation can still open a review.
  if (!isReviewable(charge) && decision !== "cancelled") {
    throw new HttpError(
      409,
      "charge_cancelled",
      `Cancelled charge ${chargeId} cannot be ${decision}`,
    );
  }

  await closeCases(transaction, caseDecision);
  await publishCases(transaction, [chargeId]);
  if (decision === "confirmed" || decision === charge.status) return null;
  await transaction.update(charges, { status: decision }, eq(charges.id, chargeId));
  await updateObservationEnds(transaction, plate, issuedAt);
  return decision;
}

/**
 * Decides the dispute or review `params.id` of `table`. A motorist who disputed the charge is emailed
 * each change to its status, including a cancellation on review after the dispute was upheld.
 */
export async function decideCase(context: DecisionContext, table: CaseTable): Promise<void> {
  const { db, principal, params, body } = context;
  const { id: caseId, chargeId } = await requireRow(db, table, params.id);
  const caseDecision = { ...body, table, caseId, chargeId, decidedBy: principal.userId };
  await db.runTransaction(async (transaction) => {
    const newStatus = await applyDecision(transaction, caseDecision);
    if (newStatus) await queueDecisionEmail({ ...context, db: transaction }, chargeId, newStatus);
  });
}
