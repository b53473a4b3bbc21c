import { groupBy } from "es-toolkit";

import type { DayRange } from "@shared/format/dayRange";
import { normaliseReference } from "@shared/rules/chargeReference";
import { buildPlatePattern } from "@shared/rules/plate";
import { getLocalDay } from "@shared/rules/time";
import { type Charge, STORED_CHARGE_STATUSES } from "@shared/schemas/charges";

export const HISTORY_STATUSES = ["queued_offline", ...STORED_CHARGE_STATUSES] as const;

export interface ChargeFilter {
  /** Part of a plate or of a reference. */
  searchText: string;
  status: (typeof HISTORY_STATUSES)[number] | null;
  dayRange: DayRange | null;
  /** Only a supervisor's History has the charges of others. */
  isOwnOnly: boolean;
}

export const EMPTY_CHARGE_FILTER: ChargeFilter = {
  searchText: "",
  status: null,
  dayRange: null,
  isOwnOnly: false,
};

export function isFilterActive({ searchText, status, dayRange }: ChargeFilter): boolean {
  return searchText.trim() !== "" || status !== null || dayRange !== null;
}

/** Applies the filters of `GET /charges` on the phone. */
export function filterCharges(
  charges: Charge[],
  { searchText, status, dayRange }: ChargeFilter,
  timeZone: string,
): Charge[] {
  const platePattern = new RegExp(buildPlatePattern(searchText));
  const referencePart = normaliseReference(searchText);

  function isInDayRange({ issuedAt }: Charge): boolean {
    if (!dayRange) return true;
    const day = getLocalDay(issuedAt, timeZone);
    return day >= dayRange.from && day <= dayRange.to;
  }

  return charges
    .filter((charge) => status === null || charge.status === status)
    .filter(({ plate, reference }) => platePattern.test(plate) || reference.includes(referencePart))
    .filter(isInDayRange);
}

type HistoryEntry = { type: "day"; day: string } | { type: "charge"; charge: Charge };

/** Puts a heading before the charges of each local day, and keeps their order. */
export function buildHistoryEntries(charges: Charge[], timeZone: string): HistoryEntry[] {
  const chargesByDay = groupBy(charges, ({ issuedAt }) => getLocalDay(issuedAt, timeZone));
  return Object.entries(chargesByDay).flatMap(([day, dayCharges]): HistoryEntry[] => [
    { type: "day", day },
    ...dayCharges.map((charge) => ({ type: "charge" as const, charge })),
  ]);
}
