import type { ImportEntity } from "@shared/schemas/console/importFields";

export const GEOJSON_EXTENSIONS = ".geojson,.json";
const SPREADSHEET_FORMAT = {
  description: "an Excel or CSV file",
  extensions: ".xlsx,.xlsm,.csv,.tsv,.txt",
};

interface FileFormat {
  description: string;
  extensions: string;
  contents: string;
}

export const FILE_FORMATS: Record<ImportEntity, FileFormat> = {
  zones: {
    description: "a GeoJSON or KML file",
    extensions: `${GEOJSON_EXTENSIONS},.kml,.kmz`,
    contents:
      "Outlines or kerb lines from your GIS or Google Earth. Features that share a name become one zone.",
  },
  "violation-codes": {
    ...SPREADSHEET_FORMAT,
    contents:
      "One row for each code, with its description, its amount and any observation minutes.",
  },
  permits: {
    ...SPREADSHEET_FORMAT,
    contents:
      "One row for each permit, with its plate, zones, type, first and last day, and any permit number or status.",
  },
  whitelist: {
    ...SPREADSHEET_FORMAT,
    contents: "One row for each vehicle, with its plate, zones, reason and any last day.",
  },
  "charge-payments": {
    ...SPREADSHEET_FORMAT,
    contents:
      "One row for each payment, with the charge's reference, the amount, the date and any transaction id. A negative amount is a refund.",
  },
  staff: {
    ...SPREADSHEET_FORMAT,
    contents:
      "One row for each officer or supervisor, with their name, email, role and zones. New staff get an invitation.",
  },
};
