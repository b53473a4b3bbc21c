import { z } from "zod";

import { formatDateTime } from "@shared/format/time";
import { type PermitValues, permitValuesSchema } from "@shared/schemas/vehicleRecordValues";

import type { Importer } from "./importer";
import {
  addId,
  createFilePeriodParser,
  createVehicleCellSchemas,
  getVehicleFingerprint,
  matchCurrentRows,
  previewVehicle,
} from "./vehicleRecords";
import { listVehicleWarnings } from "./vehicleWarnings";
import { permits } from "../../db/schema";
import { saveAuthorisations } from "../../features/authorisations/save";
import { permitFields } from "../../features/sync/cachedLists/fields";
import { parseRows } from "../parseRows";
import { createCellSchema } from "../values/cellSchema";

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
  finishImport: ({ db, principal: { userId } }, records) =>
    saveAuthorisations(db, "permits", { created: records.map(addId) }, { userId }),
};
