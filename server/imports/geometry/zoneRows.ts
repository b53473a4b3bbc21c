import { setImmediate } from "node:timers/promises";

import { noop } from "es-toolkit";

import { formatCount } from "@shared/format/text";
import {
  combineGeometries,
  countPositions,
  GeoJsonError,
  MAX_POSITION_COUNT,
  TOO_MANY_POSITIONS_MESSAGE,
} from "@shared/rules/geoJson";
import { DEFAULT_LINE_WIDTH_METRES } from "@shared/schemas/console/imports";
import { type ZoneGeometry, zoneSchema } from "@shared/schemas/zones";

import { createFileProjection } from "./coordinateOrder";
import { buildFeatureShape, parseFeatureParts } from "./featureShapes";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { createFieldError } from "../../http/HttpError";
import { createFileError } from "../files/sourceTable";
import { forEachYielding } from "../forEachYielding";
import type { ImportSource, ParsedRows } from "../importers/importer";
import { addInvalidRow, parseRows } from "../parseRows";
import { allowEmpty, createSchemaParser } from "../values/cells";

/** More than 25 MB of outlines hold, but widening lines multiplies their points. */
const MAX_FILE_POSITION_COUNT = 1_500_000;
const PROGRESS_INTERVAL_ROW_COUNT = 200;

export interface ImportedZone {
  name: string;
  /** A `ZoneGeometry` as JSON, which takes a fifth of the memory of its arrays. */
  polygonText: string;
}

interface FeatureGroup {
  name: string;
  rowIndex: number;
  polygonTexts: string[];
  positionCount: number;
}

export function serializePolygon({ type, coordinates }: ZoneGeometry): string {
  return JSON.stringify({ type, coordinates });
}

export function deserializePolygon(polygonText: string): ZoneGeometry {
  return JSON.parse(polygonText) as ZoneGeometry;
}

/** Features that share a name, in any letter case, become one zone. */
export async function parseZoneRows(
  source: ImportSource,
  db: ScopedDatabase,
): Promise<ParsedRows<ImportedZone>> {
  const { table, options, reportProgress } = source;
  const { unnamedFeaturePrefix, lineWidthMetres = DEFAULT_LINE_WIDTH_METRES } = options;
  const projectPosition = await createFileProjection(source, db);
  const parseName = createSchemaParser(zoneSchema.shape.name);
  const { validRows: features, invalidRows } = await parseRows<{ name: string }>(
    { ...source, reportProgress: noop },
    { name: unnamedFeaturePrefix ? allowEmpty(parseName, "") : parseName },
  );

  const rows: ParsedRows<ImportedZone> = { validRows: [], inactiveRows: [], invalidRows };
  const groups = new Map<string, FeatureGroup>();
  let filePositionCount = 0;

  function addShape(name: string, rowIndex: number, shape: ZoneGeometry): void {
    const group = groups.get(name.toLowerCase()) ?? {
      name,
      rowIndex,
      polygonTexts: [],
      positionCount: 0,
    };
    const positionCount = countPositions(shape);
    groups.set(name.toLowerCase(), group);
    group.polygonTexts.push(serializePolygon(shape));
    group.positionCount += positionCount;
    filePositionCount += positionCount;
    if (group.positionCount > MAX_POSITION_COUNT) {
      throw createFieldError({ [`Zone ${name}`]: TOO_MANY_POSITIONS_MESSAGE });
    }
    if (filePositionCount > MAX_FILE_POSITION_COUNT) {
      throw createFileError(
        `The zones have more than ${formatCount(MAX_FILE_POSITION_COUNT, "point")}. Simplify them, or split the file`,
      );
    }
  }

  for (const { rowIndex, values } of features) {
    if (rowIndex % PROGRESS_INTERVAL_ROW_COUNT === 0) {
      reportProgress({
        phase: "checking",
        completedCount: rowIndex,
        totalCount: table.source.rows.length,
      });
    }
    const { rowNumber, geometryText = "null" } = table.source.rows.getRow(rowIndex);
    const name = values.name || `${unnamedFeaturePrefix} ${rowNumber}`;
    try {
      addShape(
        name,
        rowIndex,
        await buildFeatureShape(parseFeatureParts(geometryText), projectPosition, lineWidthMetres),
      );
    } catch (error) {
      if (!(error instanceof GeoJsonError)) throw error;
      addInvalidRow(source, rows, {
        rowIndex,
        values: { name },
        errors: [{ fieldName: "geometry", message: error.message }],
      });
    }
    await setImmediate();
  }

  await forEachYielding(groups.values(), ({ name, rowIndex, polygonTexts }) => {
    const polygonText = serializePolygon(combineGeometries(polygonTexts.map(deserializePolygon)));
    rows.validRows.push({ rowIndex, values: { name, polygonText } });
  });
  return rows;
}
