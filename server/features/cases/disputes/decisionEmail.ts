import { eq } from "drizzle-orm";
import { compact, uniq } from "es-toolkit";

import { formatReference } from "@shared/rules/chargeReference";

import { disputes, disputeStatements } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import type { Dependencies } from "../../../dependencies";
import { discardUnsentEmails, queueEmail } from "../../../mail/emailQueue";
import { getCharge } from "../../charges/queries";
import { getOperator } from "../../operators/queries";

export type DecisionEmailContext = Pick<Dependencies, "config"> & {
  db: ScopedDatabase;
};

/** What the motorist reads, in the email and on the portal. */
export const DECISION_MESSAGES = {
  upheld: "We have considered your dispute and the evidence. The charge stands and must be paid.",
  cancelled: "We have cancelled this charge. You have nothing to pay.",
};

async function listRecipients(db: ScopedDatabase, chargeId: string): Promise<string[]> {
  const rows = await db
    .select({ email: disputeStatements.motoristEmail }, disputes, eq(disputes.chargeId, chargeId))
    .innerJoin(disputeStatements, eq(disputeStatements.disputeId, disputes.id));
  return uniq(compact(rows.map(({ email }) => email)));
}

/**
 * Emails `decision` to each address that was left with the charge's dispute. Anyone who scans the
 * ticket can leave one, so the email omits the supervisor's note.
 *
 * Call it in the transaction that saves the decision.
 */
export async function queueDecisionEmail(
  { db, config }: DecisionEmailContext,
  chargeId: string,
  decision: keyof typeof DECISION_MESSAGES,
): Promise<void> {
  const charge = await getCharge(db, chargeId);
  const operator = await getOperator(db, config.PUBLIC_URL);
  const reference = formatReference(charge.reference);
  const email = {
    subject: `Parking charge ${reference} has been ${decision}`,
    paragraphs: [
      `You disputed a parking charge that ${operator.name} issued to ${charge.plate}.`,
      DECISION_MESSAGES[decision],
    ],
    link: { label: "View the charge", url: `${operator.portalUrl}/charges/${chargeId}` },
  };

  const topic = { kind: "decision", chargeId } as const;
  await discardUnsentEmails(db, topic);
  for (const to of await listRecipients(db, chargeId)) {
    await queueEmail(db, topic, { ...email, to });
  }
}
