import { and, eq, sql } from "drizzle-orm";
import { mapAsync } from "es-toolkit";

import { isActive, isReviewable } from "@shared/rules/chargeState";
import type { Charge } from "@shared/schemas/charges";
import type { DecisionRequest } from "@shared/schemas/decisions";
import type { DisputeDecision } from "@shared/schemas/disputes";

import { cancelCharge } from "./cancelCharge";
import { type DecisionEmailContext, queueDecisionEmail } from "./disputes/decisionEmail";
import { listStatements } from "./disputes/queries";
import { lockCharge } from "./lockCharge";
import type { CaseTable } from "./queries";
import { lockPlate } from "./reviews/locks";
import { requireRow } from "../../db/requireRow";
import { getIds } from "../../db/rows";
import { charges, disputes, users } from "../../db/schema";
import { CURRENT_TIME } from "../../db/schema/columns";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { createIdConflictError, HttpError } from "../../http/HttpError";
import type { UserPrincipal } from "../accounts/principals";
import { listWithCorrections } from "../charges/chargePhotos";
import { updateBalance } from "../charges/payments";
import { getCharge } from "../charges/queries";
import { publishListChange } from "../sync/events/publish";

type DecisionBody = DecisionRequest & Omit<DisputeDecision, "decision">;

interface CaseDecision extends DecisionBody {
  table: CaseTable;
  caseId: string;
  chargeId: string;
  decidedBy: string;
}

interface DecisionContext extends DecisionEmailContext {
  principal: UserPrincipal;
  params: { id: string };
  body: DecisionBody;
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

/** Stores what the motorist will read. Throws 409 if they have added a statement meanwhile. */
async function saveReply(
  transaction: ScopedDatabase,
  { caseId, reply, appealCode, lastStatementId }: CaseDecision,
): Promise<void> {
  const lastStatement = (await listStatements(transaction, caseId)).at(-1);
  if (lastStatementId && lastStatementId !== lastStatement?.id) {
    throw new HttpError(
      409,
      "new_statement",
      `Dispute ${caseId} has a statement after ${lastStatementId}`,
    );
  }
  await transaction.update(
    disputes,
    { reply: reply || null, appealCode: appealCode || null },
    eq(disputes.id, caseId),
  );
}

/** Makes a suspended charge payable again, and cancels the `corrections` that would have replaced it. */
async function rejectCorrections(
  transaction: ScopedDatabase,
  { chargeId, decidedBy, note }: CaseDecision,
  corrections: Charge[],
): Promise<void> {
  await transaction.update(charges, { isSuspended: false }, eq(charges.id, chargeId));
  for (const { id } of corrections) {
    if (isActive(await lockCharge(transaction, id))) {
      await cancelCharge(transaction, id, { decidedBy, note });
    }
  }
}

/** Returns the ids of the charges whose status changed. */
async function applyDecision(
  transaction: ScopedDatabase,
  caseDecision: CaseDecision,
): Promise<string[]> {
  const { table, id: decisionId, caseId, chargeId, decision, decidedBy, note } = caseDecision;
  const [original, ...corrections] = await mapAsync(
    await listWithCorrections(transaction, chargeId),
    (id) => getCharge(transaction, id),
    { concurrency: 1 },
  );
  await lockPlate(transaction, original?.plate, ...corrections.map(({ plate }) => plate));
  const charge = await lockCharge(transaction, chargeId);
  if (await isReplay(transaction, caseDecision)) return [];
  await requireOpenCase(transaction, caseDecision);

  // A late authorisation that is saved during the cancellation can still open a review.
  if (!isReviewable(charge) && decision !== "cancelled") {
    throw new HttpError(
      409,
      "charge_cancelled",
      `Cancelled charge ${chargeId} cannot be ${decision}`,
    );
  }

  await transaction.update(
    table,
    { status: decision, decisionId, decidedBy, note, decidedAt: CURRENT_TIME },
    eq(table.id, caseId),
  );
  if (table === disputes) await saveReply(transaction, caseDecision);
  if (decision === "cancelled") await cancelCharge(transaction, chargeId, { decidedBy, note });
  if (decision === "upheld") {
    await transaction.update(charges, { status: decision }, eq(charges.id, chargeId));
  }
  const isAboutCorrection = original?.reviews.some(
    ({ id, reason }) => id === caseId && reason === "correction",
  );
  if (decision === "confirmed" && isAboutCorrection) {
    await rejectCorrections(transaction, caseDecision, corrections);
  }

  await updateBalance(transaction, chargeId);
  await publishListChange(transaction, "cases", "supervisors");
  if (decision === "confirmed") {
    return isAboutCorrection ? getIds(corrections.filter(isActive)) : [];
  }
  return decision === charge.status ? [] : [chargeId];
}

/**
 * Decides the dispute or review `params.id` of `table`. A motorist who disputed the charge is emailed
 * each change to its status, including a cancellation on review after the dispute was upheld.
 */
export async function decideCase(context: DecisionContext, table: CaseTable): Promise<void> {
  const { db, principal, params, body } = context;
  const { id: caseId, chargeId } = await requireRow(db, table, params.id);
  if (principal.role !== "supervisor") {
    throw new HttpError(403, "forbidden", "A decision requires the supervisor role");
  }
  const caseDecision = { ...body, table, caseId, chargeId, decidedBy: principal.userId };
  await db.runTransaction(async (transaction) => {
    for (const changedId of await applyDecision(transaction, caseDecision)) {
      await queueDecisionEmail({ ...context, db: transaction }, changedId);
    }
  });
}
