import { and, desc, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { omit, pick } from "es-toolkit";

import { MAX_FRESH_FIX_AGE_MS, MAX_USABLE_ACCURACY_M } from "@shared/rules/chargePosition";
import type { ChargePhoto } from "@shared/schemas/chargePhotos";
import type { NoticeTerms } from "@shared/schemas/noticeFormat";

import { aggregateJson, buildJsonObject } from "../../db/json";
import {
  chargeNotes,
  chargePrints,
  charges,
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

/** A subquery for `value` in the latest service record of the selected charge. */
export function selectFromService<Value>(value: SQL<Value> | PgColumn): SQL<Value | null> {
  return sql`(select ${value} from ${serviceRecords} where ${eq(serviceRecords.chargeId, charges.id)}
    order by ${desc(serviceRecords.at)} limit 1)`;
}

// A correction declares photos that were uploaded for the charge that it replaces.
const isEvidencePhoto = sql`${photos.id} = any(${charges.photoIds}) and ${eq(photos.operatorId, charges.operatorId)}`;
const isServicePhoto = sql`${eq(photos.chargeId, charges.id)} and array[${photos.id}] <@ ${selectFromService(serviceRecords.photoIds)}`;
const isChargeTerms = and(
  eq(noticeTerms.operatorId, charges.operatorId),
  eq(noticeTerms.hash, charges.termsHash),
);

/** `old` or `approximate` by the limits of `describePosition`, and otherwise NULL. */
export const positionDoubt = sql`case
  when ${charges.positionAt} < coalesce(${charges.observedFrom}, ${charges.issuedAt})
    - ${sql.raw(`interval '${MAX_FRESH_FIX_AGE_MS} ms'`)} then 'old'
  when ${charges.accuracyM} > ${sql.raw(String(MAX_USABLE_ACCURACY_M))} then 'approximate' end`;

/** Selects a `Charge` from `charges`. */
export const chargeFields = {
  ...omit(getTableColumns(charges), ["payloadHash", "termsHash"]),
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
