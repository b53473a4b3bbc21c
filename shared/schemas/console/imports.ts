import { z } from "zod";

import { CONSOLE_API_PATH } from "./collection";
import { IMPORT_ENTITIES } from "./importFields";
import { defineEndpoint } from "../endpoint";
import { errorResponseSchema } from "../errors";
import { zoneGeometrySchema } from "../zones";

export const MAX_IMPORT_MEGABYTES = 25;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 200_000;

export const DATE_ORDERS = ["day_first", "month_first"] as const;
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
  /** A field that is omitted uses the column that its name suggests. */
  columnMapping: jsonTextSchema.pipe(columnMappingSchema).default({}),
  /** The text to use in every row for a field that has no column. */
  fixedValues: jsonTextSchema.pipe(z.record(z.string(), z.string())).default({}),
  /** Needed only when no date in the file shows the order. */
  dateOrder: z.enum(DATE_ORDERS).optional(),
  /** Needed only when no amount in the file shows the separator. */
  decimalSeparator: z.enum(DECIMAL_SEPARATORS).optional(),
  dryRun: z.stringbool().default(false),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const previewRowSchema = z.object({
  /** Each field's value as it was understood, formatted for display. */
  values: z.record(z.string(), z.string()),
  polygon: zoneGeometrySchema.optional(),
});
export type PreviewRow = z.infer<typeof previewRowSchema>;

const importResultSchema = z.object({
  /** Records that were created or changed, or in a dry run would be. */
  importedCount: z.int(),
  /** Records that were already stored, or that the file repeats. */
  unchangedCount: z.int(),
  /** Content that is valid but may be unintended. Only a dry run has warnings about records. */
  warnings: z.array(z.string()),
  previewRows: z.array(previewRowSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;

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
  body: z.object({}),
  response: fileSummarySchema,
});

export const importFileEndpoint = defineEndpoint({
  ...uploadOptions,
  path: IMPORT_PATH,
  summary: "Import a GeoJSON or CSV file in one transaction",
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
