import { sql } from "drizzle-orm";
import { z } from "zod";

import { formatDateTime } from "@shared/format/time";
import {
  type WhitelistEntryValues,
  whitelistEntryValuesSchema,
} from "@shared/schemas/vehicleRecordValues";

import type { Importer } from "./importer";
import {
  createFilePeriodParser,
  createVehicleCellSchemas,
  getVehicleFingerprint,
  matchPlates,
  previewVehicle,
  reviewEarlierCharges,
} from "./vehicleRecords";
import { whitelistEntries } from "../../../db/schema";
import { defineStatement } from "../../../db/statements";
import { whitelistEntryFields } from "../../cachedLists/fields";
import { parseRows } from "../parseRows";
import { createCellSchema } from "../values/cellSchema";

const insertEntries = defineStatement(
  "import_whitelist_entries",
  sql`insert into ${whitelistEntries} (operator_id, plate, region, zone_ids, reason, valid_to)
    select ${sql.placeholder("scopeOperatorId")}, records.*
    from json_to_recordset(${sql.placeholder("records")}) as records
      (plate text, region text, "zoneIds" uuid[], reason text, "validTo" timestamptz)`,
);

export const whitelistImporter: Importer<WhitelistEntryValues> = {
  entity: "whitelist_entry",

  parseRecords: async (source) => {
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
    db.select(whitelistEntryFields, whitelistEntries, matchPlates(whitelistEntries, records)),
  saveBatch: (db, records) => db.execute(insertEntries, { records: JSON.stringify(records) }),
  finishImport: reviewEarlierCharges,
};
