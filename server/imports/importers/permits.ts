import { and, isNull, or, sql } from "drizzle-orm";
import { compact, pick } from "es-toolkit";

import { permitSchema } from "@shared/schemas/authorisations";

import type { Importer } from "./importer";
import { buildRemark } from "./remarks";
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
import { permits } from "../../db/schema";
import { type NewAuthorisation, saveAuthorisations } from "../../features/authorisations/save";
import { parseRows } from "../parseRows";
import { allowEmpty, createSchemaParser } from "../values/cells";

/** Fewer are more likely holders who have changed their vehicle. */
const MIN_QUESTIONED_PLATE_CHANGE_COUNT = 10;

interface ImportedPermit extends VehicleValues {
  type: string;
  validFrom: string;
  validTo: string;
  permitNumber?: string | null;
}

function serializeContent(permit: Partial<ImportedPermit>): string {
  return `${serializeVehicle(permit)} ${permit.validFrom} ${permit.type}`;
}

function buildRow(id: string, permit: ImportedPermit): NewAuthorisation<"permits"> {
  const { plate, region, zoneIds, type, validFrom, validTo, permitNumber = null } = permit;
  return {
    id,
    plate,
    region,
    zoneIds,
    coversAllZones: zoneIds.length === 0,
    type,
    validFrom,
    validTo,
    number: permitNumber,
  };
}

export const permitImporter: Importer<ImportedPermit> = {
  entity: "permit",

  parseRows: async (source) => {
    const { parseStart, parseEnd } = await createFilePeriodParser(source);
    const cellParsers = {
      ...createVehicleParsers(source),
      type: createSchemaParser(permitSchema.shape.type),
      validFrom: parseStart,
      validTo: parseEnd,
      permitNumber: allowEmpty(createSchemaParser(permitSchema.shape.number), undefined),
    };
    return parseRows<ImportedPermit>(source, cellParsers, findPeriodError);
  },

  serializeValues: (permit) => `${serializeContent(permit)}\n${permit.permitNumber ?? ""}`,

  createFormatter: (settings) => {
    const formatVehicle = createVehicleFormatter(settings);
    return (permit) => ({
      values: {
        ...formatVehicle(permit),
        type: permit.type,
        permitNumber: permit.permitNumber ?? "",
      },
    });
  },

  getIdentity: ({ permitNumber }) => permitNumber ?? undefined,
  vehicleKeys: createVehicleKeys(serializeContent),

  idColumn: permits.id,
  selectRecords: (db, condition) =>
    db.select(
      {
        id: permits.id,
        isArchived: sql<boolean>`${permits.archivedAt} is not null`,
        isReadOnly: sql<boolean>`${permits.externalId} is not null`,
        values: {
          ...pick(permits, ["plate", "region", "zoneIds", "type", "validFrom", "validTo"]),
          permitNumber: permits.number,
        },
      },
      permits,
      condition,
    ),

  matchRelatedRecords: (rows) => {
    const numbers = compact(rows.map(({ permitNumber }) => permitNumber));
    const hasNumber =
      numbers.length > 0 ? sql`${permits.number} = any(${sql.param(numbers)})` : undefined;
    return and(isNull(permits.archivedAt), or(matchPlates(permits, rows), hasNumber));
  },

  listQuestions: async (changes, { table }) => {
    // Two permit schemes can both number their permits from 1.
    const plateChanges = changes.changed.filter(
      ({ values, previousValues }) => values.plate !== previousValues.plate,
    );
    const isOtherScheme =
      plateChanges.length >=
      Math.max(MIN_QUESTIONED_PLATE_CHANGE_COUNT, table.source.rows.length / 2);
    return compact([
      await buildRemark(
        isOtherScheme ? plateChanges : [],
        ({ values }) => values.permitNumber,
        "these permit numbers belong to other vehicles, which would lose their permits. Are they the same permits?",
      ),
      ...(await listVehicleQuestions(changes)),
    ]);
  },

  listWarnings: (db, changes, settings) => listVehicleWarnings(db, permits, changes, settings),

  saveChanges: async ({ db, principal: { userId } }, changes, importId) =>
    saveAuthorisations(db, "permits", await toAuthorisationChanges(changes, buildRow), {
      userId,
      importId,
    }),
};
