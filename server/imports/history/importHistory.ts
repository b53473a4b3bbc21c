import { and, eq, getTableColumns, ne, type SQL, sql } from "drizzle-orm";
import { orderBy } from "es-toolkit";

import type { ImportEntity } from "@shared/schemas/console/importFields";
import type { ImportOptions, ReplaceableImport } from "@shared/schemas/console/imports";

import { countListedRecords } from "./importEntries";
import { requireRow } from "../../db/requireRow";
import { imports } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { createFieldError, createIdConflictError, HttpError } from "../../http/HttpError";

const MAX_REPLACEABLE_IMPORT_COUNT = 50;

/** A file resembles an import when it has at least this share of the import's records. */
const MIN_SUGGESTED_SHARE = 0.5;

export type StoredImport = typeof imports.$inferSelect;

/** Lists the current imports of `entity`, and suggests the one that the file resembles, if any. */
export async function listReplaceableImports(
  db: ScopedDatabase,
  entity: ImportEntity,
  relatedRecordIds: string[],
  fileName: string,
): Promise<ReplaceableImport[]> {
  const rows = await db.select(
    {
      id: imports.id,
      fileName: imports.fileName,
      importedAt: imports.importedAt,
      recordCount: sql<number>`${imports.addedCount} + ${imports.changedCount} + ${imports.unchangedCount}`,
    },
    imports,
    and(eq(imports.entity, entity), eq(imports.status, "current")),
  );
  const sharedCounts = await countListedRecords(db, entity, relatedRecordIds);
  const candidates = rows.map((row) => {
    const sharedCount = sharedCounts.get(row.id) ?? 0;
    const isSimilar = sharedCount > 0 && sharedCount >= MIN_SUGGESTED_SHARE * row.recordCount;
    return { ...row, sharedCount, isSuggested: isSimilar || row.fileName === fileName };
  });
  return orderBy(candidates, ["isSuggested", "sharedCount", "importedAt"], ["desc"])
    .slice(0, MAX_REPLACEABLE_IMPORT_COUNT)
    .map((candidate, index) => ({
      ...candidate,
      isSuggested: candidate.isSuggested && index === 0,
    }));
}

/** Finds the import that an earlier attempt of this request made. The caller holds the lock. */
export async function findEarlierAttempt(
  db: ScopedDatabase,
  { id, replacesImportId }: ImportOptions,
  payloadHash: string,
): Promise<StoredImport | undefined> {
  const findImport = async (condition: SQL | undefined): Promise<StoredImport | undefined> =>
    (await db.select(getTableColumns(imports), imports, condition))[0];

  const sameIdImport = id && (await findImport(eq(imports.id, id)));
  if (sameIdImport) {
    if (sameIdImport.payloadHash !== payloadHash) throw createIdConflictError(id);
    return sameIdImport;
  }
  if (replacesImportId === undefined) return undefined;
  return findImport(
    and(
      eq(imports.replacesImportId, replacesImportId),
      eq(imports.payloadHash, payloadHash),
      ne(imports.status, "undone"),
    ),
  );
}

/** Throws unless `id` is a current import of `entity`. */
export async function requireReplaceableImport(
  db: ScopedDatabase,
  entity: ImportEntity,
  id: string,
): Promise<void> {
  const storedImport = await requireRow(db, imports, id);
  if (storedImport.entity !== entity) {
    throw createFieldError({
      replacesImportId: `Expected an import of ${entity}, not of ${storedImport.entity}`,
    });
  }
  if (storedImport.status !== "current") {
    throw new HttpError(
      409,
      "import_not_current",
      `Import ${id} is already ${storedImport.status}`,
    );
  }
}
