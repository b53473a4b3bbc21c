import { and, isNull, sql } from "drizzle-orm";
import { pick } from "es-toolkit";

import { toTimestamp } from "@shared/rules/time";
import { whitelistEntrySchema } from "@shared/schemas/authorisations";

import type { Importer, ImportSource } from "./importer";
import {
  createFilePeriodParser,
  createVehicleFormatter,
  createVehicleKeys,
  createVehicleParsers,
  findPeriodError,
  matchPlates,
  serializeVehicle,
  toAuthorisationChanges,
  type VehicleValues,
} from "./vehicleRecords";
import { listVehicleQuestions, listVehicleWarnings } from "./vehicleRemarks";
import { whitelistEntries } from "../../db/schema";
import { type NewAuthorisation, saveAuthorisations } from "../../features/authorisations/save";
import { createFieldError } from "../../http/HttpError";
import { parseRows } from "../parseRows";
import { allowEmpty, createSchemaParser } from "../values/cells";
import { isDateText } from "../values/dates";

const DATE_SAMPLE_ROW_COUNT = 100;
const DATE_SAMPLE_COLUMN_COUNT = 50;

interface ImportedEntry extends VehicleValues {
  reason: string;
}

/** An end date column with an unknown name must not exempt every vehicle indefinitely. */
function requireEndDateMapping({ table, options }: ImportSource): void {
  if (table.hasField("validTo") || options.columnMapping.validTo === null) return;
  const { columns, rows } = table.source;
  const ignoredIndexes = table.ignoredColumns
    .slice(0, DATE_SAMPLE_COLUMN_COUNT)
    .map((name) => columns.indexOf(name));
  const hasDates = rows
    .listFirstRows(DATE_SAMPLE_ROW_COUNT)
    .some(({ cells }) => ignoredIndexes.some((index) => isDateText(cells[index] ?? "")));
  if (!hasDates) return;
  throw createFieldError({
    "columnMapping.validTo":
      "The file has dates. Give the column of end dates, or null if there is none",
  });
}

/** Omits the start, which a file need not give. */
function serializeContent(entry: Partial<ImportedEntry>): string {
  return `${serializeVehicle(entry)} ${entry.reason}`;
}

function buildRow(id: string, entry: ImportedEntry): NewAuthorisation<"whitelistEntries"> {
  return { ...entry, id, coversAllZones: entry.zoneIds.length === 0 };
}

export const whitelistImporter: Importer<ImportedEntry> = {
  entity: "whitelist_entry",

  parseRows: async (source) => {
    requireEndDateMapping(source);
    const { parseStart, parseEnd } = await createFilePeriodParser(source);
    const cellParsers = {
      ...createVehicleParsers(source),
      reason: createSchemaParser(whitelistEntrySchema.shape.reason),
      validFrom: allowEmpty(parseStart, undefined),
      validTo: allowEmpty(parseEnd, null),
    };
    return parseRows<ImportedEntry>(source, cellParsers, findPeriodError);
  },

  addDefaults: (entry) => {
    const now = toTimestamp(Date.now());
    const defaultStart = entry.validTo && entry.validTo < now ? entry.validTo : now;
    return { ...entry, validFrom: entry.validFrom ?? defaultStart };
  },

  serializeValues: (entry) => `${serializeContent(entry)}\n${entry.validFrom}`,

  createFormatter: (settings) => {
    const formatVehicle = createVehicleFormatter(settings);
    return (entry) => ({ values: { ...formatVehicle(entry), reason: entry.reason } });
  },

  getIdentity: () => undefined,
  vehicleKeys: createVehicleKeys(serializeContent),

  idColumn: whitelistEntries.id,
  selectRecords: (db, condition) =>
    db.select(
      {
        id: whitelistEntries.id,
        isArchived: sql<boolean>`${whitelistEntries.archivedAt} is not null`,
        values: pick(whitelistEntries, [
          "plate",
          "region",
          "zoneIds",
          "reason",
          "validFrom",
          "validTo",
        ]),
      },
      whitelistEntries,
      condition,
    ),
  matchRelatedRecords: (rows) =>
    and(isNull(whitelistEntries.archivedAt), matchPlates(whitelistEntries, rows)),

  listQuestions: listVehicleQuestions,
  listWarnings: (db, changes, settings) =>
    listVehicleWarnings(db, whitelistEntries, changes, settings),

  saveChanges: async ({ db, principal: { userId } }, changes, importId) =>
    saveAuthorisations(db, "whitelistEntries", await toAuthorisationChanges(changes, buildRow), {
      userId,
      importId,
    }),
};
