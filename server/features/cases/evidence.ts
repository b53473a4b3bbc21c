import { and, eq, getTableColumns, gt, gte, isNull, like, lt, lte, ne, or } from "drizzle-orm";
import { unionBy } from "es-toolkit";

import { getPlateAffixes } from "@shared/rules/nearMatch";
import { foldPlate } from "@shared/rules/plate";
import { DAY_MS, type TimeRange, toTimestamp } from "@shared/rules/time";
import type { Charge } from "@shared/schemas/charges";
import type { CaseEvidence, ChargeSummary } from "@shared/schemas/decisions";

import { buildEvidenceRecords, type CandidateRows } from "./evidenceRecords";
import { chargeSummaryFields } from "./queries";
import { charges, paymentSessions, permits, whitelistEntries } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { getCharge } from "../charges/queries";

// How long before or after the time of issue a record is still relevant.
const PERMIT_MARGIN_MS = 30 * DAY_MS;
const PAYMENT_MARGIN_MS = DAY_MS;
const CHARGE_MARGIN_MS = DAY_MS;

function getRangeAround({ issuedAt }: Charge, marginMs: number): TimeRange {
  const issuedAtMs = Date.parse(issuedAt);
  return { start: toTimestamp(issuedAtMs - marginMs), end: toTimestamp(issuedAtMs + marginMs) };
}

async function listCandidatePayments(
  db: ScopedDatabase,
  charge: Charge,
): Promise<CandidateRows["paymentSessions"]> {
  const columns = getTableColumns(paymentSessions);
  const { start, end } = getRangeAround(charge, PAYMENT_MARGIN_MS);
  const { prefix, suffix } = getPlateAffixes(charge.plate);

  const hasFoldedPlate = and(
    eq(columns.foldedPlate, foldPlate(charge.plate)),
    gte(columns.paidUntil, start),
    lt(columns.startedAt, end),
  );
  const mayBeMistyped = and(
    eq(columns.zoneId, charge.zoneId),
    gt(columns.paidUntil, charge.issuedAt),
    lte(columns.startedAt, charge.issuedAt),
    or(like(columns.plate, `${prefix}%`), like(columns.plate, `%${suffix}`)),
  );
  return unionBy(
    await db.select(columns, paymentSessions, hasFoldedPlate),
    await db.select(columns, paymentSessions, mayBeMistyped),
    ({ id }) => id,
  );
}

/** Archived rows are included, because they may have been in force at the time of issue. */
async function loadCandidateRows(db: ScopedDatabase, charge: Charge): Promise<CandidateRows> {
  const foldedPlate = foldPlate(charge.plate);
  const { start, end } = getRangeAround(charge, PERMIT_MARGIN_MS);
  const isCandidatePermit = and(
    eq(permits.foldedPlate, foldedPlate),
    gte(permits.validTo, start),
    lt(permits.validFrom, end),
  );
  const isCandidateEntry = and(
    eq(whitelistEntries.foldedPlate, foldedPlate),
    or(isNull(whitelistEntries.validTo), gte(whitelistEntries.validTo, start)),
  );
  return {
    permits: await db.select(getTableColumns(permits), permits, isCandidatePermit),
    whitelistEntries: await db.select(
      getTableColumns(whitelistEntries),
      whitelistEntries,
      isCandidateEntry,
    ),
    paymentSessions: await listCandidatePayments(db, charge),
  };
}

function listOtherCharges(db: ScopedDatabase, charge: Charge): Promise<ChargeSummary[]> {
  const { start, end } = getRangeAround(charge, CHARGE_MARGIN_MS);
  const condition = and(
    eq(charges.plate, charge.plate),
    ne(charges.id, charge.id),
    gte(charges.issuedAt, start),
    lt(charges.issuedAt, end),
  );
  return db.select(chargeSummaryFields, charges, condition).orderBy(charges.issuedAt);
}

export async function getCaseEvidence(db: ScopedDatabase, chargeId: string): Promise<CaseEvidence> {
  const charge = await getCharge(db, chargeId);
  return {
    charge,
    records: buildEvidenceRecords(await loadCandidateRows(db, charge), charge),
    otherCharges: await listOtherCharges(db, charge),
  };
}
