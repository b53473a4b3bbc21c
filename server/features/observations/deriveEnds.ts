import { compact, sortBy } from "es-toolkit";

import { getElapsedMs } from "@shared/rules/agentRoute";
import {
  getSubjectKey,
  isEndedByCharge,
  isEndedByDeparture,
  MAX_OBSERVATION_MS,
  type ObservedCharge,
} from "@shared/rules/observation";

import type { observations } from "../../db/schema";

type ObservationRow = typeof observations.$inferSelect;

function findEarliestTime(times: (string | null)[]): string | null {
  return compact(times).sort()[0] ?? null;
}

function isActiveAt({ startedAt, closedAt }: ObservationRow, at: string): boolean {
  return getElapsedMs(startedAt, at) < MAX_OBSERVATION_MS && (closedAt === null || closedAt > at);
}

/**
 * Returns one plate's observations, oldest first, with the `endedAt` and `closedAt` that follow from
 * one another and from `plateCharges`. The order in which the records arrived does not matter.
 */
export function deriveEnds(
  rows: ObservationRow[],
  plateCharges: ObservedCharge[],
): ObservationRow[] {
  const derivedRows: ObservationRow[] = [];
  for (const row of sortBy(rows, ["startedAt", "id"])) {
    const departures = rows.filter((other) => isEndedByDeparture(row, other));
    const endedAt = findEarliestTime(departures.map((departure) => departure.endedAt));
    const issueTimes = plateCharges
      .filter((charge) => isEndedByCharge(row, charge))
      .map(({ issuedAt }) => issuedAt);
    const isDuplicate = derivedRows.some(
      (earlier) =>
        getSubjectKey(earlier) === getSubjectKey(row) && isActiveAt(earlier, row.startedAt),
    );
    const closedAt = isDuplicate ? row.startedAt : findEarliestTime([endedAt, ...issueTimes]);
    derivedRows.push({ ...row, endedAt, closedAt });
  }
  return derivedRows;
}
