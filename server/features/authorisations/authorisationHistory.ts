import { and, getTableColumns, gte, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { groupBy, uniq } from "es-toolkit";

import { isAuthorised } from "@shared/rules/authorisation";
import { foldPlate } from "@shared/rules/plate";
import { toEpochMs } from "@shared/rules/time";
import type { AuthorisationRecords } from "@shared/schemas/authorisations";

import { type charges, paymentSessions, permits, whitelistEntries } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";

export type ReceivedCharge = Pick<
  typeof charges.$inferSelect,
  "plate" | "zoneId" | "issuedAt" | "receivedAt"
>;

interface AuthorisationHistory {
  /** Returns the records of `plate` that had not been archived at the time `atMs`. */
  getRecords: (plate: string, atMs: number) => AuthorisationRecords;
}

function createRowLookup<Row extends { plate: string; archivedAt: string | null }>(
  rows: Row[],
): (plate: string, atMs: number) => Row[] {
  const rowsByPlate = groupBy(rows, (row) => row.plate);
  return (plate, atMs) =>
    (rowsByPlate[plate] ?? []).filter(
      ({ archivedAt }) => archivedAt === null || Date.parse(archivedAt) > atMs,
    );
}

/** Loads the records, archived ones included, that can cover the issue or receipt of a charge. */
export async function loadAuthorisationHistory(
  db: ScopedDatabase,
  receivedCharges: ReceivedCharge[],
): Promise<AuthorisationHistory> {
  const since = receivedCharges
    .flatMap(({ issuedAt, receivedAt }) => [issuedAt, receivedAt])
    .reduce((earliest, time) => (time < earliest ? time : earliest));
  // These tables are indexed by folded plate only.
  const foldedPlates = sql.param(uniq(receivedCharges.map(({ plate }) => foldPlate(plate))));
  const hasPlate = (table: { foldedPlate: PgColumn }): SQL =>
    sql`${table.foldedPlate} = any(${foldedPlates})`;

  const permitRows = await db.select(
    getTableColumns(permits),
    permits,
    and(hasPlate(permits), gte(permits.validTo, since)),
  );
  const whitelistRows = await db.select(
    getTableColumns(whitelistEntries),
    whitelistEntries,
    hasPlate(whitelistEntries),
  );
  const paymentRows = await db.select(
    getTableColumns(paymentSessions),
    paymentSessions,
    and(hasPlate(paymentSessions), gte(paymentSessions.paidUntil, since)),
  );

  const getPermits = createRowLookup(permitRows);
  const getWhitelistEntries = createRowLookup(whitelistRows);
  const getPaymentSessions = createRowLookup(paymentRows);
  return {
    getRecords: (plate, atMs) => ({
      permits: getPermits(plate, atMs),
      whitelistEntries: getWhitelistEntries(plate, atMs),
      paymentSessions: getPaymentSessions(plate, atMs),
    }),
  };
}

/** An `issuedAt` after `receivedAt` shows that the phone's clock was ahead, so both times count. */
export function wasAuthorisedAtIssue(
  history: AuthorisationHistory,
  { plate, zoneId, issuedAt, receivedAt }: ReceivedCharge,
): boolean {
  const times = issuedAt > receivedAt ? [issuedAt, receivedAt] : [issuedAt];
  return times
    .map(toEpochMs)
    .some((atMs) => isAuthorised(history.getRecords(plate, atMs), zoneId, atMs));
}
