import { type SQL, sql } from "drizzle-orm";

import { PAYMENT_RETENTION_MS, PERMIT_RETENTION_MS } from "@shared/rules/retention";

import { paymentSessions, permits, whitelistEntries } from "../../db/schema";
import { endsAfter } from "./kinds";

function getCutoff(retentionMs: number): SQL {
  return sql.raw(`now() - interval '${retentionMs} milliseconds'`);
}

// Phones receive the records that are neither archived nor long expired.

export const isListedPermit = sql`${permits.archivedAt} is null
  and ${permits.validTo} > ${getCutoff(PERMIT_RETENTION_MS)}`;

export const isListedWhitelistEntry = sql`${whitelistEntries.archivedAt} is null
  and ${endsAfter(whitelistEntries.validTo, getCutoff(PERMIT_RETENTION_MS))}`;

export const isListedPayment = sql`${paymentSessions.archivedAt} is null
  and ${endsAfter(paymentSessions.paidUntil, getCutoff(PAYMENT_RETENTION_MS))}`;
