import { sql } from "drizzle-orm";
import { z } from "zod";

import { formatDateTime } from "@shared/format/time";
import { type PermitValues, permitValuesSchema } from "@shared/schemas/vehicleRecordValues";

import type { Importer } from "./importer";
import {
  createFilePeriodParser,
  createVehicleCellSchemas,
  getVehicleFingerprint,
  matchCurrentRows,
  previewVehicle,
  reviewEarlierCharges,
} from "./vehicleRecords";
import { listVehicleWarnings } from "./vehicleWarnings";
import { permits } from "../../db/schema";
import { defineStatement, type Placeholders, scopeOperatorId } from "../../db/statements";
import { permitFields } from "../../features/sync/cachedLists/fields";
import { parseRows } from "../parseRows";
import { createCellSchema } from "../values/cellSchema";

const insertPermits = defineStatement(
  "import_permits",
  ({
    records,
  }: Placeholders<{
    records: string;
  }>) => sql`insert into ${permits} (operator_id, plate, region, zone_ids, type, valid_from, valid_to)
    select ${scopeOperatorId}, records.*
    from json_to_recordset(${records}) as records (plate text, region text,
      "zoneIds" uuid[], type text, "validFrom" timestamptz, "validTo" timestamptz)`,
);

export const permitImporter: Importer<PermitValues> = {
  entity: "permit",

  parseRecords: async (source) => {
    const { parseStart, parseEnd } = await createFilePeriodParser(source, ["validFrom", "validTo"]);
    const cellsSchema: z.ZodType<PermitValues> = z.object({
      ...createVehicleCellSchemas(source),
      type: z.string(),
      validFrom: createCellSchema(parseStart),
      validTo: createCellSchema(parseEnd),
    });
    return parseRows(source, cellsSchema.pipe(permitValuesSchema));
  },

  previewRecord: (permit, source) => ({
    values: {
      ...previewVehicle(permit, source),
      type: permit.type,
      validFrom: formatDateTime(permit.validFrom, source.operator.timeZone),
      validTo: formatDateTime(permit.validTo, source.operator.timeZone),
    },
  }),

  getFingerprint: (permit) =>
    `${getVehicleFingerprint(permit)} ${permit.validFrom} ${permit.validTo} ${permit.type}`,

  listStoredRecords: (db, records) =>
    db.select(permitFields, permits, matchCurrentRows(permits, records)),
  listWarnings: (db, records, source) => listVehicleWarnings(db, permits, records, source),
  saveBatch: (db, records) => db.execute(insertPermits, { records: JSON.stringify(records) }),
  finishImport: reviewEarlierCharges,
};
