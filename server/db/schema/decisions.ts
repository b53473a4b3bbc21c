import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { DISPUTE_STATUSES, REVIEW_REASONS, REVIEW_STATUSES } from "@shared/schemas/chargeReviews";

import { users } from "./accounts";
import { charges } from "./charges";
import { createOperatorForeignKey, CURRENT_TIME, isoTimestamp } from "./columns";
import { operatorRowColumns } from "./operators";

const decisionColumns = {
  decisionId: uuid(),
  decidedBy: uuid(),
  decidedAt: isoTimestamp(),
  note: text(),
};

export const reviewReasonEnum = pgEnum("review_reason", REVIEW_REASONS);
export const reviewStatusEnum = pgEnum("review_status", REVIEW_STATUSES);

export const reviews = pgTable(
  "reviews",
  {
    ...operatorRowColumns,
    ...decisionColumns,
    payloadHash: text(),
    chargeId: uuid().notNull(),
    reason: reviewReasonEnum().notNull(),
    detail: text(),
    status: reviewStatusEnum().notNull().default("open"),
    openedAt: isoTimestamp().notNull().default(CURRENT_TIME),
  },
  (table) => [
    createOperatorForeignKey(table, table.chargeId, charges),
    createOperatorForeignKey(table, table.decidedBy, users),
    index("reviews_charge_index").on(table.chargeId),
    index("reviews_status_index").on(table.operatorId, table.status, table.openedAt, table.id),
    index("reviews_decided_index").on(table.operatorId, table.decidedAt, table.id),
    unique("reviews_decision_key").on(table.operatorId, table.decisionId),
    uniqueIndex("reviews_automatic_reason_key")
      .on(table.chargeId, table.reason)
      .where(sql`${table.reason} <> 'void_request'`),
    check("reviews_decision_check", sql`(${table.status} = 'open') = (${table.decidedAt} is null)`),
  ],
);

export const disputeStatusEnum = pgEnum("dispute_status", DISPUTE_STATUSES);

export const disputes = pgTable(
  "disputes",
  {
    ...operatorRowColumns,
    ...decisionColumns,
    chargeId: uuid().notNull().unique("disputes_charge_key"),
    status: disputeStatusEnum().notNull().default("open"),
    holdsDiscount: boolean().notNull().default(false),
    reply: text(),
    appealCode: text(),
    submittedAt: isoTimestamp().notNull().default(CURRENT_TIME),
  },
  (table) => [
    unique("disputes_operator_key").on(table.id, table.operatorId),
    createOperatorForeignKey(table, table.chargeId, charges),
    createOperatorForeignKey(table, table.decidedBy, users),
    index("disputes_status_index").on(table.operatorId, table.status, table.submittedAt, table.id),
    index("disputes_decided_index").on(table.operatorId, table.decidedAt, table.id),
    unique("disputes_decision_key").on(table.operatorId, table.decisionId),
    check(
      "disputes_decision_check",
      sql`(${table.status} = 'open') = (${table.decidedAt} is null)`,
    ),
  ],
);

export const disputeStatements = pgTable(
  "dispute_statements",
  {
    ...operatorRowColumns,
    disputeId: uuid().notNull(),
    statement: text().notNull(),
    photoIds: uuid().array().notNull().default([]),
    /** Kept per statement, so that nobody who scans the ticket can replace the motorist's address. */
    motoristEmail: text(),
    submittedAt: isoTimestamp().notNull().default(CURRENT_TIME),
  },
  (table) => [
    createOperatorForeignKey(table, table.disputeId, disputes),
    index("dispute_statements_dispute_index").on(table.disputeId, table.submittedAt),
  ],
);
