import { and, asc, eq, getTableColumns, isNull, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import { omit, pick } from "es-toolkit";

import { getBalance } from "@shared/rules/balance";
import { MAX_FRESH_FIX_AGE_MS, MAX_USABLE_ACCURACY_M } from "@shared/rules/chargePosition";
import type { ChargePayment } from "@shared/schemas/chargePayments";
import type { ChargePhoto } from "@shared/schemas/chargePhotos";
import type { ChargeDispute } from "@shared/schemas/chargeReviews";
import type { Charge } from "@shared/schemas/charges";
import type { NoticeTerms } from "@shared/schemas/noticeFormat";

import { chargeTimeZone, isOverdue, isUnpaid, selectFromService } from "./conditions";
import { aggregateJson, buildJsonObject } from "../../db/json";
import {
  chargeNotes,
  chargePayments,
  chargePrints,
  charges,
  disputes,
  noticeTerms,
  photos,
  reviews,
  serviceRecords,
} from "../../db/schema";
import { selectUserName } from "../accounts/userFields";
import { reviewFields } from "../cases/reviews/fields";
import { selectCapturedPhotos } from "../photos/fields";

const photoFields = {
  ...pick(photos, ["id", "takenAt", "remoteKey", "sha256"]),
  chargeId: charges.id,
};
const printFields = pick(chargePrints, ["id", "chargeId", "printedAt"]);

const photoOrder = sql`array_position(${charges.photoIds}, ${photos.id})`;
const printOrder = sql`${chargePrints.printedAt}, ${chargePrints.id}`;
const reviewOrder = sql`${reviews.openedAt}, ${reviews.reason}`;

/** A subquery that applies `aggregate` to the rows of `table` that belong to the selected charge. */
function aggregateChargeRows<Result>(
  table: PgTable & { chargeId: PgColumn },
  aggregate: SQL<Result>,
): SQL<Result> {
  return sql<Result>`(select ${aggregate} from ${table} where ${eq(table.chargeId, charges.id)})`;
}

const noteFields = {
  ...pick(chargeNotes, ["id", "text", "at"]),
  userName: selectUserName(chargeNotes.userId),
};
const serviceFields = pick(serviceRecords, ["id", "method", "at", "photoIds"]);

const paymentFields = pick(chargePayments, ["id", "amountMinor", "paidAt"]);

export const chargeDisputeFields = {
  ...omit(getTableColumns(disputes), ["operatorId"]),
  decidedByName: selectUserName(disputes.decidedBy),
};

export function getLocalIssueTime(timeZone: string): SQL {
  return sql`(${charges.issuedAt} at time zone ${timeZone})`;
}

// A correction declares photos that were uploaded for the charge that it replaces.
const isEvidencePhoto = sql`${photos.id} = any(${charges.photoIds}) and ${eq(photos.operatorId, charges.operatorId)}`;
const isServicePhoto = sql`${eq(photos.chargeId, charges.id)} and array[${photos.id}] <@ ${selectFromService(serviceRecords.photoIds)}`;
const isChargeTerms = and(
  eq(noticeTerms.operatorId, charges.operatorId),
  eq(noticeTerms.hash, charges.termsHash),
);

/** `old` or `approximate` by the limits of `describePosition`, and otherwise NULL. */
export const positionQuality = sql`case
  when ${charges.positionAt} < coalesce(${charges.observedFrom}, ${charges.issuedAt})
    - ${sql.raw(`interval '${MAX_FRESH_FIX_AGE_MS} ms'`)} then 'old'
  when ${charges.accuracyM} > ${sql.raw(String(MAX_USABLE_ACCURACY_M))} then 'approximate' end`;

/** Selects from `charges` what `toCharge` needs. */
export const chargeFields = {
  ...omit(getTableColumns(charges), [
    "payloadHash",
    "termsHash",
    "changeXid",
    "cancellationId",
    "paidMinor",
    "overdueAt",
  ]),
  timeZone: chargeTimeZone,
  cancelledByName: selectUserName(charges.cancelledBy),
  arrears: sql<
    Charge["arrears"]
  >`case when ${isOverdue} then 'overdue' when ${isUnpaid} then 'unpaid' end`,
  dispute: aggregateChargeRows<ChargeDispute | null>(
    disputes,
    buildJsonObject(chargeDisputeFields),
  ),
  payments: sql<
    ChargePayment[]
  >`(select ${aggregateJson(paymentFields, asc(chargePayments.paidAt))} from ${chargePayments}
    where ${and(eq(chargePayments.chargeId, charges.id), isNull(chargePayments.archivedAt))})`,
  terms: sql<NoticeTerms | null>`(select ${noticeTerms.terms} from ${noticeTerms} where ${isChargeTerms})`,
  agentName: selectUserName(charges.agentId),
  printCount: aggregateChargeRows(chargePrints, sql<number>`count(*)::int`),
  prints: aggregateChargeRows(chargePrints, aggregateJson(printFields, printOrder)),
  photos: sql<
    ChargePhoto[]
  >`(select ${aggregateJson(photoFields, photoOrder)} from ${photos} where ${isEvidencePhoto})`,
  service: selectFromService(buildJsonObject(serviceFields)),
  servicePhotos: selectCapturedPhotos(isServicePhoto),
  addedNotes: aggregateChargeRows(
    chargeNotes,
    aggregateJson(noteFields, sql`${chargeNotes.at}, ${chargeNotes.id}`),
  ),
  observationPhotos: selectCapturedPhotos(eq(photos.observationId, charges.observationId)),
  reviews: aggregateChargeRows(reviews, aggregateJson(reviewFields, reviewOrder)),
};

export function toCharge({ timeZone, ...row }: SelectResultFields<typeof chargeFields>): Charge {
  return { ...row, balanceMinor: getBalance(row, timeZone, Date.now()).balanceMinor };
}
