import { and, getTableColumns, gte, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { groupBy } from "es-toolkit";

import { foldPlate } from "@shared/rules/plate";
import type { AuthorisationRecords } from "@shared/schemas/authorisations";

import { paymentSessions, permits, whitelistEntries } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";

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

/** Loads the records of `plates`, archived ones included, that can apply at `since` or later. */
export async function loadAuthorisationHistory(
  db: ScopedDatabase,
  plates: string[],
  since: string,
): Promise<AuthorisationHistory> {
  // These tables are indexed by folded plate only.
  const foldedPlates = sql.param(plates.map(foldPlate));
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
