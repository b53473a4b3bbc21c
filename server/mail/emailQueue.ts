import { and, eq, getTableColumns, inArray, ne, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { z } from "zod";

import type { EmailStatus } from "@shared/schemas/console/emails";

import type { Email } from "./mailer";
import { insertRow } from "../db/rows";
import { emails } from "../db/schema";
import { CURRENT_TIME } from "../db/schema/columns";
import type { ScopedDatabase } from "../db/ScopedDatabase";
import { addJob, type Job, type JobContext } from "../jobs/job";

/** The purpose of an email, and the record that it concerns. */
type EmailTopic<Id = string> =
  { kind: "invitation"; userId: Id } | { kind: "acknowledgement" | "decision"; chargeId: Id };

/** Nodemailer's error for a permanent refusal of the address, which no retry can change. */
const recipientRefusalSchema = z.object({
  command: z.literal("RCPT TO"),
  responseCode: z.int().min(500),
});

export const isUnsentEmail = ne(emails.status, "sent");
export const hasFailedAttempt = inArray(emails.status, ["retrying", "failed"]);

function hasTopic(topic: EmailTopic<string | SQLWrapper>): SQL | undefined {
  return and(
    eq(emails.kind, topic.kind),
    "userId" in topic ? eq(emails.userId, topic.userId) : eq(emails.chargeId, topic.chargeId),
  );
}

async function sendQueuedEmail(
  { db, mailer, logger, isLastAttempt }: JobContext,
  { emailId }: { emailId: string },
): Promise<void> {
  const isThisEmail = and(eq(emails.id, emailId), isUnsentEmail);
  const [email] = await db.select(getTableColumns(emails), emails, isThisEmail);
  if (!email) return;

  try {
    await mailer.sendEmail({ ...email.body, to: email.recipient, subject: email.subject });
  } catch (error) {
    const isRefused = recipientRefusalSchema.safeParse(error).success;
    const status = isRefused || isLastAttempt ? "failed" : "retrying";
    // The error itself can name the host's mail server, which operators must not see.
    const lastError = isRefused ? "The address was refused" : "The mail server did not accept it";
    await db.update(emails, { status, lastError }, isThisEmail);
    if (status === "retrying") throw error;
    return logger.error({ err: error, emailId }, "Sending an email failed permanently");
  }
  await db.update(emails, { status: "sent", lastError: null, sentAt: CURRENT_TIME }, isThisEmail);
}

export const sendEmailJob: Job<{ emailId: string }> = {
  name: "send_email",
  runJob: sendQueuedEmail,
};

/** Sends `email` after `transaction` commits, with retries. */
export async function queueEmail(
  transaction: ScopedDatabase,
  topic: EmailTopic,
  { to, subject, ...body }: Email,
): Promise<void> {
  const emailId = await insertRow(transaction, emails, { ...topic, recipient: to, subject, body });
  await addJob(transaction, sendEmailJob, { emailId }, { key: emailId });
}

/** Call it before queueing a newer email, which a retry of an outdated one could otherwise follow. */
export async function discardUnsentEmails(
  transaction: ScopedDatabase,
  topic: EmailTopic,
): Promise<void> {
  await transaction.widenToOperator().delete(emails, and(hasTopic(topic), isUnsentEmail));
}

/** Restarts the attempts of an email. Does nothing unless the latest attempt has failed. */
export function resendEmail(db: ScopedDatabase, emailId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const isFailedEmail = and(eq(emails.id, emailId), hasFailedAttempt);
    const values = { status: "pending", lastError: null } as const;
    const { rowCount } = await transaction.update(emails, values, isFailedEmail);
    if (rowCount === 1) await addJob(transaction, sendEmailJob, { emailId }, { key: emailId });
  });
}

/** A field for the status of the latest email about `topic`, or null if there is none. */
export function selectEmailStatus(topic: EmailTopic<SQLWrapper>): SQL<EmailStatus | null> {
  return sql`(select status from ${emails} where ${hasTopic(topic)} order by created_at desc limit 1)`;
}
