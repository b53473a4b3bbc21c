import { and, gte, isNull, or, sql } from "drizzle-orm";
import { chunk, compact, groupBy, memoize } from "es-toolkit";

import { formatCount } from "@shared/format/text";
import { formatTime } from "@shared/format/time";
import { IMPORT_NOUNS } from "@shared/schemas/console/importFields";

import { BATCH_SIZE, type ImportSource } from "./importer";
import { matchPlates, type VehicleTable } from "./vehicleRecords";
import { CURRENT_TIME } from "../../db/schema/columns";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { forEachYielding } from "../forEachYielding";

const MAX_NAMED_PLATE_COUNT = 5;

/** A whitelist entry has no start, and may have no end. */
interface VehiclePeriod {
  plate: string;
  validFrom?: string | null;
  validTo?: string | null;
}

function endsBefore({ validTo }: VehiclePeriod, { validFrom }: VehiclePeriod): boolean {
  return Boolean(validTo && validFrom && validTo < validFrom);
}

/** `AB12CDE, XY99ZZZ: <message>`, or undefined when there are no `plates`. */
function formatWarning(plates: Set<string>, message: string): string | undefined {
  if (plates.size === 0) return undefined;
  const namedPlates = [...plates].slice(0, MAX_NAMED_PLATE_COUNT);
  const otherCount = plates.size - namedPlates.length;
  const suffix = otherCount > 0 ? ` and ${formatCount(otherCount, "other")}` : "";
  return `${namedPlates.join(", ")}${suffix}: ${message}`;
}

/** Finds the plates of `records` whose period overlaps that of a stored, unexpired row. */
async function findOverlappingPlates(
  db: ScopedDatabase,
  table: VehicleTable,
  records: VehiclePeriod[],
): Promise<Record<"current" | "archived", Set<string>>> {
  const { plate, validTo, archivedAt } = table;
  const validFrom = "validFrom" in table ? table.validFrom : sql<null>`null`;
  const isUnexpired = or(isNull(validTo), gte(validTo, CURRENT_TIME));
  const plates = { current: new Set<string>(), archived: new Set<string>() };

  for (const batch of chunk(records, BATCH_SIZE)) {
    const condition = and(matchPlates(table, batch), isUnexpired);
    const rows = await db.select({ plate, validFrom, validTo, archivedAt }, table, condition);
    const recordsByPlate = groupBy(batch, (record) => record.plate);
    await forEachYielding(rows, (row) => {
      const hasOverlap = recordsByPlate[row.plate]?.some(
        (record) => !endsBefore(row, record) && !endsBefore(record, row),
      );
      if (hasOverlap) plates[row.archivedAt ? "archived" : "current"].add(row.plate);
    });
  }
  return plates;
}

/** Databases often export a date as its midnight, which as an end excludes that day. */
async function findPlatesEndingAtMidnight(
  records: VehiclePeriod[],
  timeZone: string,
): Promise<Set<string>> {
  const isMidnight = memoize((timestamp: string) => formatTime(timestamp, timeZone) === "00:00");
  const plates = new Set<string>();
  await forEachYielding(records, ({ plate, validTo }) => {
    if (validTo && isMidnight(validTo)) plates.add(plate);
  });
  return plates;
}

/** Describes the valid `records` that may not authorise what the administrator expects. */
export async function listVehicleWarnings(
  db: ScopedDatabase,
  table: VehicleTable,
  records: VehiclePeriod[],
  { entity, operator }: ImportSource,
): Promise<string[]> {
  const [noun] = IMPORT_NOUNS[entity];
  const overlappingPlates = await findOverlappingPlates(db, table, records);
  return compact([
    formatWarning(
      overlappingPlates.current,
      `you already have a different ${noun} in this period. It stays valid until you edit or archive it.`,
    ),
    formatWarning(
      overlappingPlates.archived,
      `you archived a ${noun} for this period. This file authorises the vehicle again.`,
    ),
    formatWarning(
      await findPlatesEndingAtMidnight(records, operator.timeZone),
      "the end time is 00:00, so that day is not covered. To cover it, remove the time.",
    ),
  ]);
}
