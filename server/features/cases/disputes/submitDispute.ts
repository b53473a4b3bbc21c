import { randomUUID } from "node:crypto";

import { and, eq } from "drizzle-orm";

import { isDisputable } from "@shared/rules/chargeState";

import { charges, disputes, disputeStatements } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import { publishCases } from "../../charges/publishCharges";
import { lockCharge } from "../lockCharge";

interface DisputeSubmission {
  chargeId: string;
  statement: string;
  /** Where to send the decision. */
  email: string | null;
  /** By default, now. */
  submittedAt?: string;
}

/** Returns the id of the charge's dispute, after opening it if there is none. */
async function ensureDispute(
  transaction: ScopedDatabase,
  { chargeId, submittedAt }: DisputeSubmission,
): Promise<string> {
  const isForCharge = eq(disputes.chargeId, chargeId);
  const [dispute] = await transaction.select({ id: disputes.id }, disputes, isForCharge);
  if (dispute) return dispute.id;

  const id = randomUUID();
  await transaction.insert(disputes, { id, chargeId, submittedAt });
  await transaction.update(charges, { status: "disputed" }, eq(charges.id, chargeId));
  return id;
}

async function insertStatementOnce(
  transaction: ScopedDatabase,
  disputeId: string,
  { statement, email, submittedAt }: DisputeSubmission,
): Promise<void> {
  const isIdentical = and(
    eq(disputeStatements.disputeId, disputeId),
    eq(disputeStatements.statement, statement),
    email ? eq(disputeStatements.motoristEmail, email) : undefined,
  );
  const [identicalRow] = await transaction.select(
    { id: disputeStatements.id },
    disputeStatements,
    isIdentical,
  );
  if (identicalRow) return;

  const row = { disputeId, statement, motoristEmail: email, submittedAt };
  await transaction.insert(disputeStatements, row);
}

/**
 * Opens the charge's dispute, or adds a statement to it. A repeated submission adds nothing.
 * Returns false, and stores nothing, when the charge is not disputable.
 */
export function submitDispute(db: ScopedDatabase, submission: DisputeSubmission): Promise<boolean> {
  const { chargeId } = submission;
  return db.runTransaction(async (transaction) => {
    if (!isDisputable(await lockCharge(transaction, chargeId))) return false;

    const disputeId = await ensureDispute(transaction, submission);
    await insertStatementOnce(transaction, disputeId, submission);
    await publishCases(transaction, [chargeId]);
    return true;
  });
}
