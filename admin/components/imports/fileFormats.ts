import type { ImportEntity } from "@shared/schemas/console/importFields";

export const GEOJSON_EXTENSIONS = ".geojson,.json";
const CSV_FORMAT = { name: "CSV", extensions: ".csv,.tsv,.txt" };

interface FileFormat {
  name: string;
  extensions: string;
  contents: string;
}

export const FILE_FORMATS: Record<ImportEntity, FileFormat> = {
  zones: {
    name: "GeoJSON",
    extensions: GEOJSON_EXTENSIONS,
    contents:
      "Polygons in longitude and latitude, each with a name. Features that share a name become one zone, and a zone you already have takes the new shape.",
  },
  "violation-codes": {
    ...CSV_FORMAT,
    contents:
      "One row for each code, with its description, its amount and any observation minutes. Codes you already have are updated.",
  },
  permits: {
    ...CSV_FORMAT,
    contents:
      "One row for each permit, with its plate, zone names, type, and first and last day. Permits you already have are skipped.",
  },
  whitelist: {
    ...CSV_FORMAT,
    contents:
      "One row for each vehicle, with its plate, zone names, reason and any last day. Entries you already have are skipped.",
  },
};
