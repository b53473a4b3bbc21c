import { and, eq, lte, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { buildJsonObject } from "../../db/json";
import {
  activityEvents,
  chargePrints,
  charges,
  flags,
  reviews,
  serviceRecords,
  sweepPins,
  zones,
} from "../../db/schema";
import { isUnerasedCharge } from "../charges/conditions";
import { positionQuality } from "../charges/fields";

const pinJson = buildJsonObject({ lat: sweepPins.lat, lng: sweepPins.lng, zoneName: zones.name });

const isOpenReview = and(eq(reviews.chargeId, charges.id), eq(reviews.status, "open"));
const isIssuePosition = sql`${positionQuality} is null and ${isUnerasedCharge}`;

const chargeJson = buildJsonObject({
  chargeId: charges.id,
  lat: sql`case when ${isIssuePosition} then ${charges.lat} end`,
  lng: sql`case when ${isIssuePosition} then ${charges.lng} end`,
  kind: charges.kind,
  isSuspended: charges.isSuspended,
  replacesChargeId: charges.replacesChargeId,
  zoneName: zones.name,
  plate: charges.plate,
  violationCode: charges.violationCode,
  violationDescription: charges.violationDescription,
  amountMinor: charges.amountMinor,
  currency: charges.currency,
  status: charges.status,
  overrideReason: charges.overrideReason,
  isUnderReview: sql`exists (select from ${reviews} where ${isOpenReview})`,
});

const countedPrints = alias(chargePrints, "counted_prints");
const isSameOrEarlierPrint = and(
  eq(countedPrints.chargeId, chargePrints.chargeId),
  lte(countedPrints.printedAt, chargePrints.printedAt),
);
const printJson = buildJsonObject({
  chargeId: charges.id,
  plate: charges.plate,
  printNumber: sql`(select count(*) from ${chargePrints} ${countedPrints} where ${isSameOrEarlierPrint})`,
});

const serviceJson = buildJsonObject({
  chargeId: charges.id,
  plate: charges.plate,
  method: serviceRecords.method,
});

const flagJson = buildJsonObject({
  chargeId: flags.chargeId,
  zoneName: zones.name,
  plate: flags.plate,
  reason: flags.reason,
  flaggedAt: flags.flaggedAt,
  outcome: flags.outcome,
});

/** The fields that a `TimelineEvent` has for its type, from one primary key lookup of `refId`. */
export const eventDetails = sql`case ${activityEvents.type}
  when 'shift_end' then ${buildJsonObject({ isAutomatic: activityEvents.isAutomatic })}
  when 'pin' then (
    select ${pinJson} from ${sweepPins} join ${zones} on ${zones.id} = ${sweepPins.zoneId}
    where ${sweepPins.id} = ${activityEvents.refId})
  when 'charge' then (
    select ${chargeJson} from ${charges} join ${zones} on ${zones.id} = ${charges.zoneId}
    where ${charges.id} = ${activityEvents.refId})
  when 'print' then (
    select ${printJson} from ${chargePrints} join ${charges} on ${charges.id} = ${chargePrints.chargeId}
    where ${chargePrints.id} = ${activityEvents.refId})
  when 'service' then (
    select ${serviceJson} from ${serviceRecords} join ${charges} on ${charges.id} = ${serviceRecords.chargeId}
    where ${serviceRecords.id} = ${activityEvents.refId})
  else (
    select ${flagJson} from ${flags} join ${zones} on ${zones.id} = ${flags.zoneId}
    where ${flags.id} = ${activityEvents.refId})
  end`;
