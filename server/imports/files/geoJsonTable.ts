import { isUtf8 } from "node:buffer";

import { formatCount } from "@shared/format/text";
import { GeoJsonError, type GeoJsonFeature, parseFeatures } from "@shared/rules/geoJson";
import { MAX_IMPORT_ROW_COUNT } from "@shared/schemas/console/imports";

import type { SourceRow, SourceTable } from "./sourceTable";
import { createFieldError } from "../../http/HttpError";
import { forEachYielding } from "../forEachYielding";

const MAX_PROPERTY_COUNT = 200;

function readFeatures(file: Buffer): GeoJsonFeature[] {
  if (!isUtf8(file)) {
    throw createFieldError({ file: "The file is not UTF-8 text. Export it as GeoJSON in UTF-8" });
  }
  try {
    return parseFeatures(new TextDecoder().decode(file));
  } catch (error) {
    throw error instanceof GeoJsonError ? createFieldError({ file: error.message }) : error;
  }
}

function toCellText(value: unknown): string {
  return typeof value === "string" || typeof value === "number" ? String(value) : "";
}

/** Each feature becomes a row, and each property a column. */
export async function readGeoJsonTable(file: Buffer): Promise<SourceTable> {
  const features = readFeatures(file);
  if (features.length > MAX_IMPORT_ROW_COUNT) {
    throw createFieldError({
      file: `The file has more than ${formatCount(MAX_IMPORT_ROW_COUNT, "feature")}`,
    });
  }

  const propertyNames = new Set<string>();
  await forEachYielding(features, ({ properties }) => {
    for (const name of Object.keys(properties ?? {})) propertyNames.add(name);
  });
  const columns = [...propertyNames].slice(0, MAX_PROPERTY_COUNT);

  const rows: SourceRow[] = [];
  await forEachYielding(features, ({ properties, geometry }, index) => {
    const cells = columns.map((column) => toCellText(properties?.[column]));
    rows.push({ rowNumber: index + 1, cells, geometry });
  });
  return { terms: { row: "Feature", column: "property" }, columns, rows };
}
