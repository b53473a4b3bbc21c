import { type SQL, sql } from "drizzle-orm";
import { compact, memoize } from "es-toolkit";

import { formatDateTime, formatInstant } from "@shared/format/time";
import { getDayBoundaryMs, type PeriodBoundary } from "@shared/rules/localTime";
import { foldPlate } from "@shared/rules/plate";
import { getLocalDay } from "@shared/rules/time";
import { permitSchema } from "@shared/schemas/authorisations";
import { PERIOD_ORDER_MESSAGE } from "@shared/schemas/vehicleRecordValues";

import type { Importer, ImportSettings, ImportSource, RecordChanges, RowError } from "./importer";
import type { permits, whitelistEntries } from "../../db/schema";
import { forEachYielding } from "../forEachYielding";
import type { CellParsers } from "../parseRows";
import { allowEmpty, createSchemaParser } from "../values/cells";
import { createPeriodParser, type PeriodParser } from "../values/dates";
import { detectDateOrder, listDistinctCells, refuseUtcMidnights } from "../values/notation";
import { parsePlate, parseRegion } from "../values/plates";
import { createZoneListFormatter, createZoneListParser, meansAllZones } from "../values/zoneNames";

export type VehicleTable = typeof permits | typeof whitelistEntries;

interface VehicleFields {
  plate: string;
  region: string;
  /** Empty for all zones. */
  zoneIds: string[];
}

/** The values that permits and whitelist entries share. */
export interface VehicleValues extends VehicleFields {
  validFrom?: string;
  validTo?: string | null;
}

const validateZoneIds = createSchemaParser(
  permitSchema.shape.zoneIds.min(1, "Enter at least one zone, or “All zones”"),
);

export function createVehicleParsers({
  operator,
  zones,
}: ImportSource): CellParsers<VehicleFields> {
  const parseZoneList = createZoneListParser(zones);
  return {
    plate: parsePlate,
    region: allowEmpty(parseRegion, operator.defaultRegion),
    zoneIds: (text) => (meansAllZones(text, zones) ? [] : validateZoneIds(parseZoneList(text))),
  };
}

/** Creates the parser for the file's dates, or throws 400 with a question about how to read them. */
export async function createFilePeriodParser(
  { table, options, operator }: ImportSource,
  fieldNames = ["validFrom", "validTo"],
): Promise<PeriodParser> {
  const cells = await listDistinctCells(table, fieldNames);
  const dateOrder = options.dateOrder ?? (await detectDateOrder(table, cells));
  if (!options.utcMidnight) await refuseUtcMidnights(table, cells);
  return createPeriodParser(dateOrder, operator.timeZone, options.utcMidnight);
}

export function findPeriodError({ validFrom, validTo }: VehicleValues): RowError | undefined {
  const isReversed = validFrom && validTo && validTo < validFrom;
  return isReversed ? { fieldName: "validTo", message: PERIOD_ORDER_MESSAGE } : undefined;
}

export function serializeVehicle({
  plate,
  region,
  zoneIds,
  validTo,
}: Partial<VehicleValues>): string {
  return `${plate} ${region} ${zoneIds?.toSorted().join()} ${validTo ?? null}`;
}

export function createVehicleKeys<Values extends VehicleValues>(
  getContent: (values: Partial<Values>) => string,
): Importer<Values>["vehicleKeys"] {
  return {
    getContent,
    getPlateAndPeriod: ({ plate, validTo }) => `${plate} ${validTo ?? null}`,
    getPlate: ({ plate }) => plate,
  };
}

/** The returned function omits the time when a timestamp is the `boundary` of its day. */
function createBoundaryFormatter(
  boundary: PeriodBoundary,
  timeZone: string,
): (timestamp: string) => string {
  return memoize((timestamp: string) => {
    const boundaryMs = getDayBoundaryMs(getLocalDay(timestamp, timeZone), boundary, timeZone);
    return boundaryMs === Date.parse(timestamp)
      ? formatInstant(timestamp, timeZone, "d MMM yyyy")
      : formatDateTime(timestamp, timeZone);
  });
}

export function createVehicleFormatter({
  operator,
  zones,
}: ImportSettings): (values: VehicleValues) => Record<string, string> {
  const formatZoneList = createZoneListFormatter(zones);
  const formatStart = createBoundaryFormatter("start", operator.timeZone);
  const formatEnd = createBoundaryFormatter("end", operator.timeZone);
  return ({ plate, region, zoneIds, validFrom, validTo }) => ({
    plate,
    region,
    zoneIds: formatZoneList(zoneIds) || "All zones",
    validFrom: validFrom ? formatStart(validFrom) : "Now",
    validTo: validTo ? formatEnd(validTo) : "No end date",
  });
}

/** Selects the rows of `table` that could have the plate of one of `rows`. */
export function matchPlates(table: VehicleTable, rows: { plate?: string }[]): SQL {
  const foldedPlates = compact(rows.map(({ plate }) => plate && foldPlate(plate)));
  return sql`${table.foldedPlate} = any(${sql.param(foldedPlates)})`;
}

/** Converts `changes` to the argument of `saveAuthorisations`. */
export async function toAuthorisationChanges<Values, Row extends { id: string }>(
  { added, restored, changed, archived }: RecordChanges<Values>,
  buildRow: (id: string, values: Values) => Row,
): Promise<{ created: Row[]; updated: (Row | { id: string; isArchived: boolean })[] }> {
  const created: Row[] = [];
  const updated: (Row | { id: string; isArchived: boolean })[] = [];
  await forEachYielding(added, ({ id, values }) => created.push(buildRow(id, values)));
  await forEachYielding(changed, ({ id, values }) => updated.push(buildRow(id, values)));
  for (const { id } of restored) updated.push({ id, isArchived: false });
  for (const { id } of archived) updated.push({ id, isArchived: true });
  return { created, updated };
}
