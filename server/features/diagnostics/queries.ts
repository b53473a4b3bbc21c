import { lt } from "drizzle-orm";

import { DAY_MS, toTimestamp } from "@shared/rules/time";

import { insertOnce } from "../../db/insertOnce";
import { diagnosticReports } from "../../db/schema";
import type { NewRow, ScopedDatabase } from "../../db/ScopedDatabase";

const REPORT_RETENTION_MS = 90 * DAY_MS;

/** Stores `report`, deletes the expired ones, and returns whether this was its first write. */
export async function storeDiagnosticReport(
  db: ScopedDatabase,
  report: NewRow<typeof diagnosticReports> & { id: string },
): Promise<boolean> {
  // A report is not linked to its user, so no officer's scope includes it.
  const operatorDb = db.widenToOperator();
  const cutoff = toTimestamp(Date.now() - REPORT_RETENTION_MS);
  await operatorDb.delete(diagnosticReports, lt(diagnosticReports.receivedAt, cutoff));
  return insertOnce(operatorDb, diagnosticReports, report);
}
