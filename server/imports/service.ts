import { compact, noop } from "es-toolkit";
import pLimit from "p-limit";

import { IMPORT_FIELDS, type ImportEntity } from "@shared/schemas/console/importFields";
import type {
  ChangeList,
  FileSummary,
  ImportOptions,
  ImportProgress,
  ImportResult,
} from "@shared/schemas/console/imports";

import { listColumnNames, mapColumns, suggestColumnMapping } from "./columnMapping";
import { readMapFile, readSpreadsheet } from "./files/readTable";
import { createFileError, type SourceTable } from "./files/sourceTable";
import { isZipFile, openZipArchive } from "./files/zipArchive";
import { previewUndo, undoImport } from "./history/undoImport";
import { chargePaymentImporter } from "./importers/chargePayments";
import type { Importer, ImportSettings, ImportSource } from "./importers/importer";
import { permitImporter } from "./importers/permits";
import { staffImporter } from "./importers/staff";
import { violationCodeImporter } from "./importers/violationCodes";
import { whitelistImporter } from "./importers/whitelist";
import { zoneImporter } from "./importers/zones";
import { buildChangesCsv, buildInvalidRowsCsv } from "./plan/planCsv";
import { createPlan, previewImport, runImport } from "./runImport";
import { requireRow } from "../db/requireRow";
import { imports } from "../db/schema";
import { type ConsoleContext, runChange } from "../features/changeLog/changes";
import { getOperator } from "../features/operators/queries";
import { listCurrentZoneNames } from "../features/zones/zoneNames";
import { runUploadTask, type UploadedFile } from "../http/fileUpload";
import { OperatorQueue } from "../http/OperatorQueue";

const SAMPLE_ROW_COUNT = 3;
const MAX_SMALL_TASK_BYTES = 2 * 1024 * 1024;
const MAX_SMALL_TASK_RECORD_COUNT = 20_000;

const queue = new OperatorQueue({ maxRunningCount: 1, maxWaitingCount: 5 });

/** A large task holds up to 200,000 records in memory. A small one never waits for it. */
const limitLargeTasks = pLimit(1);
const limitSmallTasks = pLimit(2);

export interface Upload {
  entity: ImportEntity;
  file: UploadedFile;
}

async function measureUnpackedBytes(file: UploadedFile): Promise<number> {
  const content = await file.readContent();
  return isZipFile(content) ? (await openZipArchive(content)).unpackedBytes : content.length;
}

/** A table of importers would lose the type of each one's values. */
function applyImporter<Result>(
  entity: ImportEntity,
  callback: <Values extends object>(importer: Importer<Values>) => Result,
): Result {
  switch (entity) {
    case "zones":
      return callback(zoneImporter);
    case "violation-codes":
      return callback(violationCodeImporter);
    case "permits":
      return callback(permitImporter);
    case "whitelist":
      return callback(whitelistImporter);
    case "charge-payments":
      return callback(chargePaymentImporter);
    case "staff":
      return callback(staffImporter);
  }
}

/** Queues `task` by the size of the file and of the earlier import that it reads. */
async function enqueueTask<Result>(
  { db }: ConsoleContext,
  { file, importId }: { file?: UploadedFile; importId?: string },
  task: () => Promise<Result>,
): Promise<Result> {
  const byteCount = file ? await runUploadTask(db, () => measureUnpackedBytes(file)) : 0;
  const row = importId === undefined ? undefined : await requireRow(db, imports, importId);
  const recordCount = row
    ? row.addedCount + row.changedCount + row.unchangedCount + row.archivedCount
    : 0;
  const isSmall = byteCount <= MAX_SMALL_TASK_BYTES && recordCount <= MAX_SMALL_TASK_RECORD_COUNT;
  const limitTasks = isSmall ? limitSmallTasks : limitLargeTasks;
  return queue.runTask(db.scope.operatorId, () => limitTasks(task));
}

async function readTable(
  { entity, file }: Upload,
  { sheetName, columnMapping = {} }: Partial<ImportOptions>,
): Promise<SourceTable> {
  if (entity === "zones") return readMapFile(await file.readContent());
  const suggestedNames = IMPORT_FIELDS[entity].flatMap(listColumnNames);
  return readSpreadsheet(
    await file.readContent(),
    [...suggestedNames, ...compact(Object.values(columnMapping))],
    sheetName,
  );
}

function requireRows(entity: ImportEntity, { rows, sheetNames }: SourceTable): void {
  if (rows.length > 0) return;
  if (entity === "zones") throw createFileError("The file has no features");
  throw createFileError(
    sheetNames
      ? `The sheet has no rows below its header. The workbook has: ${sheetNames.join(", ")}`
      : "The file has no rows below its header",
  );
}

async function loadSettings(
  { db, config }: ConsoleContext,
  entity: ImportEntity,
): Promise<ImportSettings> {
  return {
    entity,
    operator: await getOperator(db, config.PUBLIC_URL),
    zones: await listCurrentZoneNames(db),
  };
}

async function readSource(
  context: ConsoleContext,
  upload: Upload,
  options: ImportOptions,
  reportProgress: (progress: ImportProgress) => void = noop,
): Promise<ImportSource> {
  const sourceTable = await readTable(upload, options);
  requireRows(upload.entity, sourceTable);
  const table = await mapColumns(sourceTable, IMPORT_FIELDS[upload.entity], options);
  return { ...(await loadSettings(context, upload.entity)), table, options, reportProgress };
}

export async function summariseFile(
  context: ConsoleContext,
  upload: Upload,
  sheetName: string | undefined,
): Promise<FileSummary> {
  const table = await enqueueTask(context, upload, () => readTable(upload, { sheetName }));
  const { columns, rows, sheetNames = [], hasLines = false } = table;
  // An empty sheet is not an error while the administrator can still choose another.
  if (sheetNames.length < 2) requireRows(upload.entity, table);

  const sampleRows = rows.listFirstRows(SAMPLE_ROW_COUNT);
  return {
    rowCount: rows.length,
    columns: columns
      .map((name, index) => ({
        name,
        sampleValues: compact(sampleRows.map(({ cells }) => cells[index])),
      }))
      .filter(({ name }) => name !== ""),
    columnMapping: suggestColumnMapping(IMPORT_FIELDS[upload.entity], table),
    sheetNames,
    hasLines,
  };
}

export function importFile(
  context: ConsoleContext,
  upload: Upload,
  options: ImportOptions,
  reportProgress?: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  const { entity, file } = upload;
  const handleSource = options.dryRun ? previewImport : runImport;
  return enqueueTask(context, { file, importId: options.replacesImportId }, async () => {
    const source = await readSource(context, upload, options, reportProgress);
    return applyImporter(entity, (importer) => handleSource(context, importer, source, file));
  });
}

/** Returns, as CSV, the file's invalid rows or every change that importing it would make. */
export function exportPlan(
  context: ConsoleContext,
  upload: Upload,
  options: ImportOptions,
  part: "invalidRows" | "changes",
): Promise<string> {
  const { db } = context;
  return enqueueTask(context, { ...upload, importId: options.replacesImportId }, async () => {
    const source = await readSource(context, upload, { ...options, skipInvalidRows: true });
    return applyImporter(upload.entity, async (importer) => {
      const plan = await createPlan(db, importer, source, await importer.parseRows(source, db));
      return part === "changes"
        ? buildChangesCsv(plan, source, importer)
        : buildInvalidRowsCsv(plan, source);
    });
  });
}

/** Undoes the import `importId`, or with `dryRun` only lists the changes that would. */
export async function revertImport(
  context: ConsoleContext,
  importId: string,
  { dryRun }: { dryRun: boolean },
): Promise<ChangeList> {
  const { entity } = await requireRow(context.db, imports, importId);
  const settings = await loadSettings(context, entity);
  return enqueueTask(context, { importId }, () =>
    applyImporter(entity, (importer) =>
      dryRun
        ? previewUndo(context, importer, settings, importId)
        : runChange(context, (changeContext) =>
            undoImport(changeContext, importer, settings, importId),
          ),
    ),
  );
}
