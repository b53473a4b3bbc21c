import { and, arrayContains, eq } from "drizzle-orm";

import { isDisputable } from "@shared/rules/chargeState";
import { MAX_STATEMENT_COUNT } from "@shared/schemas/disputes";

import { listStatements } from "./queries";
import { requireRow } from "../../../db/requireRow";
import { countRows, insertRow } from "../../../db/rows";
import { charges, disputes, disputeStatements, operators } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import { updateBalance } from "../../charges/payments";
import { requireUnerasedCharge } from "../../charges/queries";
import { publishListChange } from "../../sync/events/publish";
import { lockCharge } from "../lockCharge";

interface DisputeSubmission {
  chargeId: string;
  statement: string;
  /** Where to send the acknowledgement and the decision. */
  email: string | null;
  /** Photos that are already stored for the charge. */
  photoIds?: string[];
  /** By default, now. */
  submittedAt?: string;
}

/** A repeated submission is `accepted`, and adds nothing. */
type SubmissionResult = "accepted" | "not_disputable" | "limit_reached";

/** Returns the id of the charge's dispute, after opening it if there is none. */
async function ensureDispute(
  transaction: ScopedDatabase,
  { chargeId, submittedAt }: DisputeSubmission,
): Promise<string> {
  const [dispute] = await transaction.select(
    { id: disputes.id },
    disputes,
    eq(disputes.chargeId, chargeId),
  );
  if (dispute) return dispute.id;

  const operator = await requireRow(transaction, operators, transaction.scope.operatorId);
  await transaction.update(charges, { status: "disputed" }, eq(charges.id, chargeId));
  return insertRow(transaction, disputes, {
    chargeId,
    submittedAt,
    holdsDiscount: operator.holdsDiscountInDispute,
  });
}

async function isRepeated(
  transaction: ScopedDatabase,
  disputeId: string,
  { statement, email, photoIds = [] }: DisputeSubmission,
): Promise<boolean> {
  const isIdentical = and(
    eq(disputeStatements.disputeId, disputeId),
    eq(disputeStatements.statement, statement),
    email ? eq(disputeStatements.motoristEmail, email) : undefined,
    photoIds.length > 0 ? arrayContains(disputeStatements.photoIds, photoIds) : undefined,
  );
  return (await countRows(transaction, disputeStatements, isIdentical)) > 0;
}

/** Opens the charge's dispute, or adds a statement to it. It stores nothing unless it is `accepted`. */
export function submitDispute(
  db: ScopedDatabase,
  submission: DisputeSubmission,
): Promise<SubmissionResult> {
  const { chargeId, email: motoristEmail, statement, photoIds, submittedAt } = submission;
  return db.runTransaction(async (transaction) => {
    if (!isDisputable(await lockCharge(transaction, chargeId))) return "not_disputable";

    await requireUnerasedCharge(transaction, chargeId);
    const disputeId = await ensureDispute(transaction, submission);
    if (await isRepeated(transaction, disputeId, submission)) return "accepted";
    if ((await listStatements(transaction, disputeId)).length >= MAX_STATEMENT_COUNT) {
      return "limit_reached";
    }

    await transaction.insert(disputeStatements, {
      disputeId,
      statement,
      motoristEmail,
      photoIds,
      submittedAt,
    });
    await updateBalance(transaction, chargeId);
    await publishListChange(transaction, "cases", "supervisors");
    return "accepted";
  });
}
