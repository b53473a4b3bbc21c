import { z } from "zod";

import { CONSOLE_API_PATH, defineTableEndpoint } from "./collection";
import { IMPORT_ENTITIES } from "./importFields";
import { createTextSchema, idParamsSchema, idSchema, timestampSchema } from "../common";
import { defineEndpoint } from "../endpoint";
import { errorResponseSchema } from "../errors";
import { zoneGeometrySchema } from "../zones";

export const MAX_IMPORT_MEGABYTES = 25;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 200_000;
export const MAX_LISTED_ROW_COUNT = 100;

/** A parked vehicle and the pavement beside it, with room for the error of a GPS fix. */
export const DEFAULT_LINE_WIDTH_METRES = 12;
export const LINE_WIDTH_RANGE_METRES = { min: 2, max: 100 };

export const DATE_ORDERS = ["day_first", "month_first", "year_first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
export const DECIMAL_SEPARATORS = ["point", "comma"] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** A multipart field is text, so an object is sent as JSON. */
const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue("Expected a JSON object");
    return z.NEVER;
  }
});

/** Maps a field to its column or GeoJSON property, or to null when the file does not have it. */
const columnMappingSchema = z.record(z.string(), z.string().nullable());
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

const importOptionsSchema = z.object({
  /** Becomes `importId`. Sending the same request again returns the first result. */
  id: idSchema.optional(),
  /** A workbook's sheet. By default, its first visible one. */
  sheetName: createTextSchema(100).optional(),
  /** A field that is omitted uses the column that its name suggests. */
  columnMapping: jsonTextSchema.pipe(columnMappingSchema).default({}),
  /** The text to use in every row for a field that has no column. */
  fixedValues: jsonTextSchema.pipe(z.record(z.string(), z.string())).default({}),
  /** Needed only when no date in the file shows the order. */
  dateOrder: z.enum(DATE_ORDERS).optional(),
  /** Needed only when no amount in the file shows the separator. */
  decimalSeparator: z.enum(DECIMAL_SEPARATORS).optional(),
  /** Needed only when every time in the file is midnight UTC. */
  utcMidnight: z.enum(["date", "time"]).optional(),
  /** Needed only when the shapes seem to have latitude and longitude swapped. */
  coordinateOrder: z.enum(["longitude_first", "latitude_first"]).optional(),
  /** The width of the strip that a kerb line becomes. */
  lineWidthMetres: z.coerce
    .number<string>()
    .min(LINE_WIDTH_RANGE_METRES.min)
    .max(LINE_WIDTH_RANGE_METRES.max)
    .optional(),
  /** Names each feature that has no name with this text and its position, as in `Bay 7`. */
  unnamedFeaturePrefix: createTextSchema(100).optional(),
  /** The file becomes the whole content of this import, whose other records are archived. */
  replacesImportId: idSchema.optional(),
  /** Without it, one invalid row refuses the file. */
  skipInvalidRows: z.stringbool().default(false),
  /** Without it, an import that has `questions` is refused. */
  acceptImplausibleValues: z.stringbool().default(false),
  dryRun: z.stringbool().default(false),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const previewRowSchema = z.object({
  /** Each field's value as it was understood, formatted for display. */
  values: z.record(z.string(), z.string()),
  polygon: zoneGeometrySchema.optional(),
});
export type PreviewRow = z.infer<typeof previewRowSchema>;

export const ROW_OUTCOMES = ["added", "changed", "archived", "skipped"] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];

const listedRowSchema = previewRowSchema.extend({
  outcome: z.enum(ROW_OUTCOMES),
  /** `Row 12` or `Feature 3`. A record that the file does not list has none. */
  position: z.string().optional(),
  /** The record before it was changed. */
  previous: previewRowSchema.optional(),
  /** Why it is archived or skipped. */
  reason: z.string().optional(),
});
export type ListedRow = z.infer<typeof listedRowSchema>;

const changeCountsSchema = z.object({
  addedCount: z.int(),
  changedCount: z.int(),
  archivedCount: z.int(),
  skippedCount: z.int(),
});
export type ChangeCounts = z.infer<typeof changeCountsSchema>;

const changeListSchema = changeCountsSchema.extend({
  /** The first `MAX_LISTED_ROW_COUNT` rows of each outcome. */
  listedRows: z.array(listedRowSchema),
  /** Effects that may be unintended. Only a preview has warnings about records. */
  warnings: z.array(z.string()),
});
export type ChangeList = z.infer<typeof changeListSchema>;

const importResultSchema = changeListSchema.extend({
  /** Null in a dry run, and when the file neither changes a record nor replaces an import. */
  importId: idSchema.nullable(),
  /** Records that were added or changed, or in a dry run would be. */
  importedCount: z.int(),
  /** Records that were already stored, or that the file repeats. */
  unchangedCount: z.int(),
  /** The skipped rows that have an error. The others have a status such as Void. */
  invalidCount: z.int(),
  /** Values that are valid but implausible. */
  questions: z.array(z.string()),
  previewRows: z.array(previewRowSchema),
  /** In a dry run, the imports that the file could replace, most similar first. */
  replaceableImports: z.array(
    z.object({
      id: idSchema,
      fileName: z.string().nullable(),
      importedAt: timestampSchema,
      recordCount: z.int(),
      /** Its records whose plate, number, code, name or email is also in the file. */
      sharedCount: z.int(),
      isSuggested: z.boolean(),
    }),
  ),
});
export type ImportResult = z.infer<typeof importResultSchema>;
export type ReplaceableImport = ImportResult["replaceableImports"][number];

const importProgressSchema = z.object({
  phase: z.enum(["checking", "comparing", "saving"]),
  completedCount: z.int(),
  totalCount: z.int(),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;

/** One line of `streamImportEndpoint`. The last line has the result or the error. */
export const importEventSchema = z.union([
  z.object({ progress: importProgressSchema }),
  z.object({ result: importResultSchema }),
  errorResponseSchema,
]);
export type ImportEvent = z.infer<typeof importEventSchema>;

const fileSummarySchema = z.object({
  rowCount: z.int(),
  columns: z.array(z.object({ name: z.string(), sampleValues: z.array(z.string()) })),
  columnMapping: columnMappingSchema,
  /** Empty unless the file is a workbook. */
  sheetNames: z.array(z.string()),
  /** Whether a feature is a line, to which `lineWidthMetres` applies. */
  hasLines: z.boolean(),
});
export type FileSummary = z.infer<typeof fileSummarySchema>;

const IMPORT_PATH = `${CONSOLE_API_PATH}/imports/:entity`;
const uploadOptions = {
  method: "post",
  access: "administrator",
  params: z.object({ entity: z.enum(IMPORT_ENTITIES) }),
  isMultipart: true,
} as const;

export const summariseFileEndpoint = defineEndpoint({
  ...uploadOptions,
  path: `${IMPORT_PATH}/columns`,
  summary: "List a file's columns and suggest their mapping",
  body: importOptionsSchema.pick({ sheetName: true }),
  response: fileSummarySchema,
});

export const importFileEndpoint = defineEndpoint({
  ...uploadOptions,
  path: IMPORT_PATH,
  summary: "Import a CSV, Excel, GeoJSON or KML file in one transaction",
  body: importOptionsSchema,
  response: importResultSchema,
});

export const streamImportEndpoint = defineEndpoint({
  ...uploadOptions,
  path: `${IMPORT_PATH}/stream`,
  summary: "Import a file, and report progress as one JSON object per line",
  body: importOptionsSchema,
  responseMediaType: "application/x-ndjson",
});

export const exportInvalidRowsEndpoint = defineEndpoint({
  ...uploadOptions,
  path: `${IMPORT_PATH}/invalid-rows.csv`,
  summary: "List the file's invalid rows with their errors, without importing it",
  body: importOptionsSchema,
  responseMediaType: "text/csv",
});

export const exportChangesEndpoint = defineEndpoint({
  ...uploadOptions,
  path: `${IMPORT_PATH}/changes.csv`,
  summary: "List every change that the file would make, without importing it",
  body: importOptionsSchema,
  responseMediaType: "text/csv",
});

const importSummarySchema = changeCountsSchema.extend({
  id: idSchema,
  entity: z.enum(IMPORT_ENTITIES),
  /** Version 1.0 did not record it. */
  fileName: z.string().nullable(),
  userName: z.string(),
  importedAt: timestampSchema,
  unchangedCount: z.int(),
  replacesImportId: idSchema.nullable(),
  status: z.enum(["current", "replaced", "undone"]),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const listImportsEndpoint = defineTableEndpoint("imports", importSummarySchema);

/** In the response, a restored record is `added`, and one that is left as it is, `skipped`. */
const undoOptions = {
  path: `${CONSOLE_API_PATH}/imports/:id/undo`,
  access: "administrator",
  params: idParamsSchema,
  response: changeListSchema,
} as const;

export const previewUndoEndpoint = defineEndpoint({
  ...undoOptions,
  method: "get",
  summary: "List the changes that would undo an import",
});

export const undoImportEndpoint = defineEndpoint({
  ...undoOptions,
  method: "post",
  summary: "Undo an import, except for the records that were edited since",
});
