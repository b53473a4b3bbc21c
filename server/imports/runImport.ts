import { createHash, randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";
import { omit, pick } from "es-toolkit";

import { formatRecordCount } from "@shared/schemas/console/importFields";
import type { ImportResult } from "@shared/schemas/console/imports";

import { readChunks } from "./files/readChunks";
import { saveImportEntries } from "./history/importEntries";
import {
  findEarlierAttempt,
  listReplaceableImports,
  requireReplaceableImport,
  type StoredImport,
} from "./history/importHistory";
import type { Importer, ImportSource, ParsedRows } from "./importers/importer";
import { createInvalidRowsError } from "./parseRows";
import { describePlan } from "./plan/describePlan";
import { type ImportPlan, planImport } from "./plan/planImport";
import { imports } from "../db/schema";
import type { NewRow, ScopedDatabase } from "../db/ScopedDatabase";
import { recordChange } from "../features/changeLog/auditLog";
import { type ConsoleContext, lockCollection, runChange } from "../features/changeLog/changes";
import type { UploadedFile } from "../http/fileUpload";
import { createFieldError, createIdConflictError } from "../http/HttpError";

const COUNT_NAMES = [
  "addedCount",
  "changedCount",
  "unchangedCount",
  "archivedCount",
  "skippedCount",
  "invalidCount",
] as const;

async function hashRequest(file: UploadedFile, { entity, options }: ImportSource): Promise<string> {
  const hash = createHash("sha256").update(JSON.stringify([entity, omit(options, ["id"])]));
  for await (const chunk of readChunks(await file.readContent())) hash.update(chunk);
  return hash.digest("base64url");
}

/** Throws 400 for an invalid row, unless the request skips those. */
export async function createPlan<Values extends object>(
  db: ScopedDatabase,
  importer: Importer<Values>,
  source: ImportSource,
  rows: ParsedRows<Values>,
): Promise<ImportPlan<Values>> {
  const { replacesImportId, skipInvalidRows } = source.options;
  if (replacesImportId) await requireReplaceableImport(db, source.entity, replacesImportId);
  const plan = await planImport(db, importer, source, rows);
  if (plan.invalidRows.length > 0 && !skipInvalidRows) {
    throw createInvalidRowsError(source.table, plan.invalidRows);
  }
  return plan;
}

export async function previewImport<Values extends object>(
  { db }: ConsoleContext,
  importer: Importer<Values>,
  source: ImportSource,
  file: UploadedFile,
): Promise<ImportResult> {
  const plan = await createPlan(db, importer, source, await importer.parseRows(source, db));
  const result = await describePlan(importer, source, plan);
  const recordWarnings = (await importer.listWarnings?.(db, plan, source)) ?? [];
  return {
    ...result,
    warnings: [...result.warnings, ...recordWarnings],
    replaceableImports: await listReplaceableImports(
      db,
      source.entity,
      plan.relatedRecordIds,
      file.name,
    ),
  };
}

/** The rows that the first response listed are not stored. */
function describeEarlierAttempt(storedImport: StoredImport): ImportResult {
  return {
    ...pick(storedImport, COUNT_NAMES),
    importId: storedImport.id,
    importedCount: storedImport.addedCount + storedImport.changedCount,
    questions: [],
    warnings: [],
    listedRows: [],
    previewRows: [],
    replaceableImports: [],
  };
}

/** Stores the import with what a later replacement or undo needs. */
async function recordImport<Values>(
  context: ConsoleContext,
  importer: Importer<Values>,
  plan: ImportPlan<Values>,
  row: Omit<NewRow<typeof imports>, "userId"> & { id: string },
): Promise<void> {
  const { db, principal } = context;
  const { rowCount } = await db
    .insert(imports, { ...row, userId: principal.userId })
    .onConflictDoNothing();
  if (rowCount === 0) throw createIdConflictError(row.id);
  if (row.replacesImportId) {
    await db.update(imports, { status: "replaced" }, eq(imports.id, row.replacesImportId));
  }
  const { changed, unchanged, archived } = plan;
  const added = plan.added.concat(plan.restored);
  await saveImportEntries(
    db,
    importer,
    row.id,
    { added, changed, unchanged, archived },
    plan.unownedIds,
  );

  const recordCount = added.length + changed.length + (row.replacesImportId ? unchanged.length : 0);
  const summary = `${formatRecordCount(row.entity, recordCount)} from ${row.fileName}`;
  await recordChange(context, { entity: importer.entity, action: "imported", summary });
}

/** Parses every row first, so that the transaction is open only while it compares and saves. */
export async function runImport<Values extends object>(
  outerContext: ConsoleContext,
  importer: Importer<Values>,
  source: ImportSource,
  file: UploadedFile,
): Promise<ImportResult> {
  const { entity, options } = source;
  const { id = randomUUID(), replacesImportId } = options;
  const rows = await importer.parseRows(source, outerContext.db);
  const payloadHash = await hashRequest(file, source);

  return runChange(outerContext, async (context) => {
    // Without the lock, two imports of one file would each find its records missing.
    await lockCollection(context.db, importer.entity);
    const earlierAttempt = await findEarlierAttempt(context.db, options, payloadHash);
    if (earlierAttempt) return describeEarlierAttempt(earlierAttempt);

    const plan = await createPlan(context.db, importer, source, rows);
    const result = await describePlan(importer, source, plan);
    if (result.questions.length > 0 && !options.acceptImplausibleValues) {
      throw createFieldError({ acceptImplausibleValues: result.questions.join("\n") });
    }
    const totalCount = result.importedCount + result.archivedCount;
    if (totalCount === 0 && !replacesImportId) return result;

    source.reportProgress({ phase: "saving", completedCount: 0, totalCount });
    const row = {
      ...pick(result, COUNT_NAMES),
      id,
      entity,
      fileName: file.name,
      payloadHash,
      replacesImportId,
    };
    await recordImport(context, importer, plan, row);
    await importer.saveChanges(context, plan, id);
    return { ...result, importId: id };
  });
}
