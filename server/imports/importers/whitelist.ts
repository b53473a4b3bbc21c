import { z } from "zod";

import { formatDateTime } from "@shared/format/time";
import {
  type WhitelistEntryValues,
  whitelistEntryValuesSchema,
} from "@shared/schemas/vehicleRecordValues";

import type { Importer, ImportSource } from "./importer";
import {
  addId,
  createFilePeriodParser,
  createVehicleCellSchemas,
  getVehicleFingerprint,
  matchCurrentRows,
  previewVehicle,
} from "./vehicleRecords";
import { listVehicleWarnings } from "./vehicleWarnings";
import { whitelistEntries } from "../../db/schema";
import { saveAuthorisations } from "../../features/authorisations/save";
import { whitelistEntryFields } from "../../features/sync/cachedLists/fields";
import { createFieldError } from "../../http/HttpError";
import { parseRows } from "../parseRows";
import { createCellSchema } from "../values/cellSchema";
import { isDateText } from "../values/dates";

const DATE_SAMPLE_ROW_COUNT = 100;

/** An end date column with an unknown name must not exempt every vehicle indefinitely. */
function requireEndDateMapping({ table, options }: ImportSource): void {
  if (table.hasField("validTo") || options.columnMapping.validTo === null) return;
  const sampleRows = table.rows.slice(0, DATE_SAMPLE_ROW_COUNT);
  if (table.ignoredColumns.length > 0 && sampleRows.some(({ cells }) => cells.some(isDateText))) {
    throw createFieldError({
      "columnMapping.validTo":
        "The file has dates. Give the column of end dates, or null if there is none",
    });
  }
}

export const whitelistImporter: Importer<WhitelistEntryValues> = {
  entity: "whitelist_entry",

  parseRecords: async (source) => {
    requireEndDateMapping(source);
    const { parseEnd } = await createFilePeriodParser(source, ["validTo"]);
    const cellsSchema: z.ZodType<WhitelistEntryValues> = z.object({
      ...createVehicleCellSchemas(source),
      reason: z.string(),
      validTo: createCellSchema((text: string) => (text === "" ? null : parseEnd(text))),
    });
    return parseRows(source, cellsSchema.pipe(whitelistEntryValuesSchema));
  },

  previewRecord: (entry, source) => ({
    values: {
      ...previewVehicle(entry, source),
      reason: entry.reason,
      validTo: entry.validTo
        ? formatDateTime(entry.validTo, source.operator.timeZone)
        : "No end date",
    },
  }),

  getFingerprint: (entry) => `${getVehicleFingerprint(entry)} ${entry.validTo} ${entry.reason}`,

  listStoredRecords: (db, records) =>
    db.select(whitelistEntryFields, whitelistEntries, matchCurrentRows(whitelistEntries, records)),
  listWarnings: (db, records, source) => listVehicleWarnings(db, whitelistEntries, records, source),
  finishImport: ({ db, principal: { userId } }, records) =>
    saveAuthorisations(db, "whitelistEntries", { created: records.map(addId) }, { userId }),
};
