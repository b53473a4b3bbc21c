import { and, gte, isNotNull, isNull, or, sql } from "drizzle-orm";
import { chunk, compact, memoize } from "es-toolkit";

import { formatTime } from "@shared/format/time";
import { toTimestamp } from "@shared/rules/time";
import { IMPORT_NOUNS } from "@shared/schemas/console/importFields";

import { BATCH_SIZE, type ImportSettings, type RecordChanges, type StoredRecord } from "./importer";
import { buildRemark } from "./remarks";
import { matchPlates, type VehicleTable, type VehicleValues } from "./vehicleRecords";
import { CURRENT_TIME } from "../../db/schema/columns";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { forEachYielding } from "../forEachYielding";

const MAX_PLAUSIBLE_YEARS_AHEAD = 25;

type VehiclePeriod = Pick<VehicleValues, "plate" | "validFrom" | "validTo">;

/** 2072 is more likely 2027 mistyped, whereas 2099 and 2100 are how other systems write "never". */
function findImplausibleYear({ validTo }: VehiclePeriod, currentYear: number): number | undefined {
  const year = parseInt(validTo ?? "", 10);
  const meansNever = year % 100 === 99 || year % 10 === 0;
  return year > currentYear + MAX_PLAUSIBLE_YEARS_AHEAD && !meansNever ? year : undefined;
}

export async function listVehicleQuestions({
  added,
  changed,
}: RecordChanges<VehicleValues>): Promise<string[]> {
  const now = toTimestamp(Date.now());
  const currentYear = parseInt(now, 10);
  const isFuture = (timestamp: string | null | undefined): boolean =>
    Boolean(timestamp && timestamp > now);

  return compact([
    await buildRemark(
      added.concat(changed),
      ({ values }) => {
        const year = findImplausibleYear(values, currentYear);
        return year !== undefined && `${values.plate} (${year})`;
      },
      `the end is more than ${MAX_PLAUSIBLE_YEARS_AHEAD} years away. Is the year right?`,
    ),
    await buildRemark(
      changed,
      ({ values, previousValues: { validFrom, validTo } }) =>
        isFuture(values.validFrom) &&
        !isFuture(validFrom) &&
        (!validTo || isFuture(validTo)) &&
        values.plate,
      "valid today, but the file moves the start into the future. Should they be unauthorised until then?",
    ),
  ]);
}

function endsBefore({ validTo }: VehiclePeriod, { validFrom }: VehiclePeriod): boolean {
  return Boolean(validTo && validFrom && validTo < validFrom);
}

/** The returned function tells whether a period overlaps one of `periods` with the same plate. */
async function createOverlapCheck(
  periods: VehiclePeriod[],
): Promise<(period: VehiclePeriod) => boolean> {
  const periodsByPlate = new Map<string, VehiclePeriod[]>();
  await forEachYielding(periods, (period) => {
    const platePeriods = periodsByPlate.get(period.plate);
    if (platePeriods) platePeriods.push(period);
    else periodsByPlate.set(period.plate, [period]);
  });
  return (period) =>
    periodsByPlate
      .get(period.plate)
      ?.some((other) => !endsBefore(other, period) && !endsBefore(period, other)) ?? false;
}

/** Lists the unexpired records with the plates of `rows` that a person, and not an import, archived. */
async function listArchivedPeriods(
  db: ScopedDatabase,
  table: VehicleTable,
  rows: VehiclePeriod[],
): Promise<VehiclePeriod[]> {
  const { plate, validFrom, validTo } = table;
  const isArchivedByPerson = and(
    isNotNull(table.archivedAt),
    sql`${table.source} ->> 'importId' is null`,
  );
  const isUnexpired = or(isNull(validTo), gte(validTo, CURRENT_TIME));
  const batches: VehiclePeriod[][] = [];
  for (const batch of chunk(rows, BATCH_SIZE)) {
    const condition = and(matchPlates(table, batch), isArchivedByPerson, isUnexpired);
    batches.push(await db.select({ plate, validFrom, validTo }, table, condition));
  }
  return batches.flat();
}

/** Describes the new records that may not authorise what the administrator expects. */
export async function listVehicleWarnings(
  db: ScopedDatabase,
  table: VehicleTable,
  {
    added,
    changed,
    otherRecords = [],
  }: RecordChanges<VehicleValues> & { otherRecords?: StoredRecord<VehicleValues>[] },
  { entity, operator }: ImportSettings,
): Promise<string[]> {
  const [noun] = IMPORT_NOUNS[entity];
  const now = toTimestamp(Date.now());
  const isExpired = ({ validTo }: VehiclePeriod): boolean => Boolean(validTo && validTo < now);
  const addedRows = added.map(({ values }) => values);
  const savedRows = addedRows.concat(changed.map(({ values }) => values));
  const overlapsCurrent = await createOverlapCheck(
    otherRecords.map(({ values }) => values).filter((values) => !isExpired(values)),
  );
  const overlapsArchived = await createOverlapCheck(
    await listArchivedPeriods(db, table, addedRows),
  );
  // Databases often export a date as its midnight, which as an end excludes that day.
  const isMidnight = memoize(
    (timestamp: string) => formatTime(timestamp, operator.timeZone) === "00:00",
  );

  return compact([
    await buildRemark(
      addedRows,
      (row) => overlapsCurrent(row) && row.plate,
      `you already have a different ${noun} in this period. It stays valid unless you replace its import or archive it.`,
    ),
    await buildRemark(
      addedRows,
      (row) => overlapsArchived(row) && row.plate,
      `you archived a ${noun} for this period. This file authorises the vehicle again.`,
    ),
    await buildRemark(
      savedRows,
      ({ plate, validTo }) => validTo && isMidnight(validTo) && plate,
      "the end time is 00:00, so that day is not covered. To cover it, remove the time.",
    ),
    savedRows.length > 0 &&
      savedRows.every(isExpired) &&
      `Every ${noun} that this file adds or changes has already expired.`,
  ]);
}
