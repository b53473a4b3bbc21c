import { isUtf8 } from "node:buffer";

import { MAX_IMPORT_MEGABYTES } from "@shared/schemas/console/imports";

import { readCsvTable } from "./csvTable";
import { readGeoJsonTable } from "./geoJsonTable";
import { readKmlTable } from "./kmlTable";
import { readChunks } from "./readChunks";
import { createFileError, type SourceTable } from "./sourceTable";
import { WORKBOOK_ENTRY_NAME } from "./workbookParts";
import { readWorkbookTable } from "./workbookTable";
import { isZipFile, openZipArchive } from "./zipArchive";

/** The container of .xls files, and of .xlsx files that have a password. */
const COMPOUND_FILE_SIGNATURE = "d0cf11e0";

/** Reads CSV or .xlsx. The content decides which, since an API upload may have any name. */
export async function readSpreadsheet(
  file: Buffer,
  knownColumnNames: string[],
  sheetName?: string,
): Promise<SourceTable> {
  if (file.toString("hex", 0, 4) === COMPOUND_FILE_SIGNATURE) {
    throw createFileError(
      "This is an old .xls workbook, or it has a password. Save it as an Excel Workbook (.xlsx) without one",
    );
  }
  if (!isZipFile(file)) return readCsvTable(file, knownColumnNames);

  const archive = await openZipArchive(file);
  if (!archive.entryNames.includes(WORKBOOK_ENTRY_NAME)) {
    throw createFileError("This is not an .xlsx or CSV file. Save it as an Excel Workbook (.xlsx)");
  }
  return readWorkbookTable(archive, knownColumnNames, sheetName);
}

/** Reads GeoJSON, KML or KMZ. */
export async function readMapFile(file: Buffer): Promise<SourceTable> {
  if (isZipFile(file)) {
    const archive = await openZipArchive(file);
    const entryName = archive.entryNames.find((name) => /\.kml$/i.test(name));
    if (!entryName) {
      throw createFileError("This archive holds no KML file. Export the zones as GeoJSON or KML");
    }
    return readKmlTable(archive.readEntry(entryName, MAX_IMPORT_MEGABYTES));
  }
  if (!isUtf8(file)) {
    throw createFileError("The file is not UTF-8 text. Export it as GeoJSON or KML in UTF-8");
  }
  const isXml = file.toString("utf8", 0, 1024).trimStart().startsWith("<");
  return isXml ? readKmlTable(readChunks(file)) : readGeoJsonTable(file);
}
