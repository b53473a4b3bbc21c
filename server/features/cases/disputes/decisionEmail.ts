import { eq } from "drizzle-orm";
import { compact, uniq } from "es-toolkit";

import { formatReference } from "@shared/rules/chargeReference";

import { disputes, disputeStatements } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import type { Dependencies } from "../../../dependencies";
import { getCharge } from "../../charges/queries";
import { getOperator } from "../../operators/queries";

export type DecisionEmailContext = Pick<Dependencies, "config" | "logger" | "mailer"> & {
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
 * Call it after the decision commits. An SMTP failure is only logged, because the decision stands
 * and the portal shows it.
 */
export async function sendDecisionEmail(
  { db, config, logger, mailer }: DecisionEmailContext,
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

  const logError = (error: unknown): void =>
    logger.error({ err: error }, "Sending a dispute decision failed");

  // Concurrently, so that the response waits for one SMTP timeout at most.
  const recipients = await listRecipients(db, chargeId);
  await Promise.all(recipients.map((to) => mailer.sendEmail({ ...email, to }).catch(logError)));
}
