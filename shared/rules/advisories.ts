import { maxBy, minBy } from "es-toolkit";

import { findAuthorisingRecords, getEndMs, hasRecords } from "./authorisation";
import { isCounted } from "./chargeState";
import type { UncontrolledPeriod } from "./controlledHours";
import { getLocalDay, MINUTE_MS } from "./time";
import type { AuthorisationRecords, PaymentSession } from "../schemas/authorisations";
import type { VehicleCharge, VehicleRecords } from "../schemas/vehicles";
import type { Zone } from "../schemas/zones";

const MAX_CACHE_AGE_MS = 60 * MINUTE_MS;

export type FreeParking =
  UncontrolledPeriod | { reason: "free_stay"; remainingMs: number; maxStayMs: number };

/** A reason to look again before charging. It never changes the verdict. */
export type Advisory =
  | { type: "near_match"; records: AuthorisationRecords }
  | { type: "unverified"; checkedAt: string | null }
  | { type: "grace_period"; paidUntil: string; zone: Zone }
  | { type: "duplicate_charge"; charge: VehicleCharge }
  | { type: "free_parking"; freeParking: FreeParking };

interface AdvisoryInput {
  records: VehicleRecords;
  /** When the server supplied `records`, or null if they are incomplete. */
  checkedAt: string | null;
  /** Null for a check across all of the user's zones. */
  zone: Zone | null;
  violationCodeId?: string | null;
  replacesChargeId?: string | null;
  /** Absent if the chosen code applies at all times. */
  freeParking?: FreeParking | null;
  timeZone: string;
  nowMs: number;
}

/** Whether data from the time `syncedAt` is absent or older than 60 minutes. */
function isCacheStale(syncedAt: string | null, nowMs: number): boolean {
  return syncedAt === null || nowMs - Date.parse(syncedAt) > MAX_CACHE_AGE_MS;
}

/** Of the payments in `zoneId` that have started by `nowMs`, returns the one that ends last. */
export function findLatestPayment(
  payments: PaymentSession[],
  zoneId: string,
  nowMs: number,
): PaymentSession | undefined {
  return maxBy(
    payments.filter(
      (payment) => payment.zoneId === zoneId && Date.parse(payment.startedAt) <= nowMs,
    ),
    (payment) => getEndMs(payment.paidUntil),
  );
}

/** Of the payments in `zoneId` that start after `nowMs`, returns the first. */
export function findNextPayment(
  payments: PaymentSession[],
  zoneId: string,
  nowMs: number,
): PaymentSession | undefined {
  return minBy(
    payments.filter(
      (payment) => payment.zoneId === zoneId && Date.parse(payment.startedAt) > nowMs,
    ),
    (payment) => Date.parse(payment.startedAt),
  );
}

function findNearMatch({ records: { nearMatches }, zone, nowMs }: AdvisoryInput): Advisory | null {
  const records = zone ? findAuthorisingRecords(nearMatches, zone.id, nowMs) : nearMatches;
  return hasRecords(records) ? { type: "near_match", records } : null;
}

function findUnverified({ checkedAt, nowMs }: AdvisoryInput): Advisory | null {
  return isCacheStale(checkedAt, nowMs) ? { type: "unverified", checkedAt } : null;
}

function findGracePeriod({ records, zone, nowMs }: AdvisoryInput): Advisory | null {
  const payment = zone && findLatestPayment(records.paymentSessions, zone.id, nowMs);
  if (!zone || !payment?.paidUntil) return null;
  const overstayMs = nowMs - Date.parse(payment.paidUntil);
  const isInGracePeriod = overstayMs >= 0 && overstayMs <= zone.gracePeriodMinutes * MINUTE_MS;
  return isInGracePeriod ? { type: "grace_period", paidUntil: payment.paidUntil, zone } : null;
}

function findDuplicateCharge(input: AdvisoryInput): Advisory | null {
  const { records, zone, timeZone, nowMs } = input;
  const charge = records.charges.find(
    ({ id, zoneId, violationCodeId, issuedAt, ...state }) =>
      id !== input.replacesChargeId &&
      zoneId === zone?.id &&
      violationCodeId === input.violationCodeId &&
      isCounted(state) &&
      getLocalDay(issuedAt, timeZone) === getLocalDay(nowMs, timeZone),
  );
  return charge ? { type: "duplicate_charge", charge } : null;
}

function findFreeParking({ freeParking }: AdvisoryInput): Advisory | null {
  return freeParking ? { type: "free_parking", freeParking } : null;
}

export function findAdvisories(input: AdvisoryInput): Advisory[] {
  return [
    findFreeParking(input),
    findNearMatch(input),
    findUnverified(input),
    findGracePeriod(input),
    findDuplicateCharge(input),
  ].filter((advisory) => advisory !== null);
}
