import { and, eq } from "drizzle-orm";
import { compact, uniq } from "es-toolkit";

import { formatMoney } from "@shared/format/money";
import { formatDay } from "@shared/format/time";
import { getDiscountPeriod } from "@shared/rules/balance";
import { formatReference } from "@shared/rules/chargeReference";
import { isActive } from "@shared/rules/chargeState";
import type { Operator } from "@shared/schemas/accounts";
import type { Charge } from "@shared/schemas/charges";

import { countRows } from "../../../db/rows";
import { disputes, disputeStatements, emails } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import type { Dependencies } from "../../../dependencies";
import { discardUnsentEmails, queueEmail } from "../../../mail/emailQueue";
import type { Email } from "../../../mail/mailer";
import { getCharge } from "../../charges/queries";
import { getOperator } from "../../operators/queries";

export type DecisionEmailContext = Pick<Dependencies, "config"> & {
  db: ScopedDatabase;
};

/** What the motorist reads about an upheld or a cancelled charge, in the email and on the portal. */
export function describeDecision(charge: Charge, operator: Operator): string[] {
  const { dispute, currency, refundDueMinor } = charge;
  if (!isActive(charge)) {
    return compact([
      charge.replacesChargeId
        ? "We have cancelled this corrected notice. If you also received the earlier one, check whether it is still payable."
        : "We have cancelled this charge. You have nothing to pay.",
      dispute?.status === "cancelled" && dispute.reply,
      refundDueMinor > 0 && `We owe you a refund of ${formatMoney(refundDueMinor, currency)}.`,
    ]);
  }
  return compact([
    `We have considered your dispute and the evidence. The charge stands${charge.paidAt ? "" : " and must be paid"}.`,
    dispute?.reply,
    operator.appealInstructions,
    dispute?.appealCode && `Your appeal code is ${dispute.appealCode}.`,
  ]);
}

function describeDiscount(charge: Charge, { timeZone }: Operator): string | null {
  const discount = getDiscountPeriod(charge, timeZone);
  if (charge.balanceMinor === 0 || !discount || discount.endMs <= Date.now()) return null;
  if (discount.lastDay === null) return "The discount is on hold until we decide.";
  return `You can pay the reduced amount of ${formatMoney(charge.balanceMinor, charge.currency)} until ${formatDay(discount.lastDay, "d MMMM yyyy")}.`;
}

async function buildEmail(
  { db, config }: DecisionEmailContext,
  chargeId: string,
  describeEvent: (charge: Charge, operator: Operator) => { outcome: string; paragraphs: string[] },
): Promise<Omit<Email, "to">> {
  const charge = await getCharge(db, chargeId);
  const operator = await getOperator(db, config.PUBLIC_URL);
  const { outcome, paragraphs } = describeEvent(charge, operator);
  return {
    subject: `Parking charge ${formatReference(charge.reference)}${outcome}`,
    paragraphs: compact([
      `You disputed a parking charge that ${operator.name} issued to ${charge.plate}.`,
      ...paragraphs,
      describeDiscount(charge, operator),
    ]),
    link: { label: "View the charge", url: `${operator.portalUrl}/charges/${chargeId}` },
  };
}

/** Acknowledges a dispute once to each address. Call it in the transaction that stores the statement. */
export async function queueAcknowledgement(
  context: DecisionEmailContext,
  chargeId: string,
  to: string,
): Promise<void> {
  const isAcknowledged = and(eq(emails.chargeId, chargeId), eq(emails.recipient, to));
  if ((await countRows(context.db, emails, isAcknowledged)) > 0) return;

  const email = await buildEmail(context, chargeId, () => ({
    outcome: ": we have your dispute",
    paragraphs: ["We will email you our decision."],
  }));
  await queueEmail(context.db, { kind: "acknowledgement", chargeId }, { ...email, to });
}

export async function listRecipients(db: ScopedDatabase, chargeId: string): Promise<string[]> {
  const rows = await db
    .select({ email: disputeStatements.motoristEmail }, disputes, eq(disputes.chargeId, chargeId))
    .innerJoin(disputeStatements, eq(disputeStatements.disputeId, disputes.id));
  return uniq(compact(rows.map(({ email }) => email)));
}

/**
 * Emails the decision to each address that was left with the charge's dispute. Anyone who scans the
 * ticket can leave one, so the email omits the supervisor's note.
 *
 * Call it in the transaction that saves the decision.
 */
export async function queueDecisionEmail(
  context: DecisionEmailContext,
  chargeId: string,
): Promise<void> {
  const { db } = context;
  const email = await buildEmail(context, chargeId, (charge, operator) => ({
    outcome: isActive(charge) ? ": your dispute was not accepted" : " has been cancelled",
    paragraphs: describeDecision(charge, operator),
  }));

  const topic = { kind: "decision", chargeId } as const;
  await discardUnsentEmails(db, topic);
  for (const to of await listRecipients(db, chargeId)) {
    await queueEmail(db, topic, { ...email, to });
  }
}
