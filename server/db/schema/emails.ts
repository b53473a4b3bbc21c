import { index, jsonb, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { EMAIL_STATUSES } from "@shared/schemas/console/emails";

import { users } from "./accounts";
import { charges } from "./charges";
import { createOperatorForeignKey, CURRENT_TIME, isoTimestamp } from "./columns";
import { operatorRowColumns } from "./operators";
import type { Email } from "../../mail/mailer";

export const emailStatusEnum = pgEnum("email_status", EMAIL_STATUSES);

/** Queued emails and their results. Each is deleted with the user or the charge that it concerns. */
export const emails = pgTable(
  "emails",
  {
    ...operatorRowColumns,
    kind: text({ enum: ["invitation", "acknowledgement", "decision"] }).notNull(),
    userId: uuid(),
    chargeId: uuid(),
    recipient: text().notNull(),
    subject: text().notNull(),
    body: jsonb().$type<Omit<Email, "to" | "subject">>().notNull(),
    status: emailStatusEnum().notNull().default("pending"),
    lastError: text(),
    createdAt: isoTimestamp().notNull().default(CURRENT_TIME),
    sentAt: isoTimestamp(),
  },
  (table) => [
    createOperatorForeignKey(table, table.userId, users).onDelete("cascade"),
    createOperatorForeignKey(table, table.chargeId, charges).onDelete("cascade"),
    index("emails_status_index").on(
      table.operatorId,
      table.status,
      table.createdAt.desc().nullsFirst(),
    ),
    index("emails_user_index").on(table.userId),
    index("emails_charge_index").on(table.chargeId),
  ],
);
