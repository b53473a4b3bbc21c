import { randomUUID } from "node:crypto";

import { and, isNull, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import { foldPlate } from "@shared/rules/plate";

import type { ImportSource } from "./importer";
import type { permits, whitelistEntries } from "../../db/schema";
import { createCellSchema } from "../values/cellSchema";
import { createPeriodParser, DATE_ORDER_CHOICE, type PeriodParser } from "../values/dates";
import { detectNotation } from "../values/notation";
import { createZoneListParser, formatZoneList } from "../values/zoneNames";

export type VehicleTable = typeof permits | typeof whitelistEntries;

/** The fields that permits and whitelist entries share. */
interface VehicleRecord {
  plate: string;
  region: string;
  zoneIds?: string[];
}

type VehicleCellSchemas = { [Field in keyof VehicleRecord]-?: z.ZodType<VehicleRecord[Field]> };

export function createVehicleCellSchemas({ operator, zones }: ImportSource): VehicleCellSchemas {
  return {
    plate: z.string(),
    region: z.string().overwrite((text) => text.normalize("NFKC") || operator.defaultRegion),
    zoneIds: createCellSchema(createZoneListParser(zones)),
  };
}

/** Creates the parser for `dateFieldNames`, in the day and month order that the file uses. */
export async function createFilePeriodParser(
  { table, options, operator }: ImportSource,
  dateFieldNames: string[],
): Promise<PeriodParser> {
  const dateOrder =
    options.dateOrder ?? (await detectNotation(table, dateFieldNames, DATE_ORDER_CHOICE));
  return createPeriodParser(dateOrder, operator.timeZone);
}

export function previewVehicle(
  { plate, region, zoneIds = [] }: VehicleRecord,
  { zones }: ImportSource,
): Record<keyof VehicleRecord, string> {
  return { plate, region, zoneIds: formatZoneList(zones, zoneIds) };
}

export function getVehicleFingerprint({ plate, region, zoneIds = [] }: VehicleRecord): string {
  return `${plate} ${region} ${[...zoneIds].sort().join()}`;
}

/** Selects the rows of `table` that could have the plate of one of `records`. */
export function matchPlates(table: VehicleTable, records: { plate: string }[]): SQL {
  const foldedPlates = records.map(({ plate }) => foldPlate(plate));
  return sql`${table.foldedPlate} = any(${sql.param(foldedPlates)})`;
}

export function matchCurrentRows(table: VehicleTable, records: VehicleRecord[]): SQL | undefined {
  return and(isNull(table.archivedAt), matchPlates(table, records));
}

export function addId<Values>(values: Values): Values & { id: string } {
  return { ...values, id: randomUUID() };
}
