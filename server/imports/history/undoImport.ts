import { and, eq, gte } from "drizzle-orm";

import { formatRecordCount } from "@shared/schemas/console/importFields";
import type { ChangeList } from "@shared/schemas/console/imports";

import { computeChecksum, findListedRecords, loadImportEntries } from "./importEntries";
import type { StoredImport } from "./importHistory";
import { requireRow } from "../../db/requireRow";
import { auditEntries, imports } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { recordChange } from "../../features/changeLog/auditLog";
import { type ConsoleContext, lockCollection } from "../../features/changeLog/changes";
import { HttpError } from "../../http/HttpError";
import { forEachYielding } from "../forEachYielding";
import type { Importer, ImportSettings, RecordChange, RecordChanges } from "../importers/importer";
import { countChanges, listFirstRows } from "../plan/listedRows";
import { loadRecordsById, loadRelatedRecords } from "../plan/storedRecords";

interface UndoPlan<Values> extends RecordChanges<Values> {
  /** Records that the undo leaves as they are. */
  skipped: RecordChange<Values>[];
}

/** An import made by version 1.0 has no checksums, so the change log shows its edited records. */
async function listLoggedEditIds(
  db: ScopedDatabase,
  { payloadHash, importedAt }: StoredImport,
): Promise<Set<string | null>> {
  if (payloadHash !== null) return new Set();
  const isLaterEdit = and(eq(auditEntries.action, "updated"), gte(auditEntries.at, importedAt));
  const edits = await db.select({ id: auditEntries.entityId }, auditEntries, isLaterEdit);
  return new Set(edits.map(({ id }) => id));
}

/** Plans to restore each of `records`, unless someone has added it again as a new record. */
async function planRestorations<Values>(
  db: ScopedDatabase,
  importer: Importer<Values>,
  plan: UndoPlan<Values>,
  records: RecordChange<Values>[],
): Promise<void> {
  const getKey = importer.vehicleKeys ? importer.serializeValues : importer.getIdentity;
  const revertedIds = new Set([...plan.archived, ...plan.changed].map(({ id }) => id));
  const currentKeys = new Set<string | undefined>();
  await forEachYielding(await loadRelatedRecords(db, importer, records), ([id, record]) => {
    if (!record.isArchived && !revertedIds.has(id)) currentKeys.add(getKey(record.values));
  });
  await forEachYielding(records, (record) => {
    if (currentKeys.has(getKey(record.values))) {
      plan.skipped.push({ ...record, reason: "Added again since the import" });
    } else plan.restored.push(record);
  });
}

async function planUndo<Values>(
  db: ScopedDatabase,
  importer: Importer<Values>,
  storedImport: StoredImport,
): Promise<UndoPlan<Values>> {
  const { id: importId, entity, status, replacesImportId } = storedImport;
  if (status !== "current") {
    const code = status === "replaced" ? "import_replaced" : "import_not_current";
    throw new HttpError(
      409,
      code,
      `Import ${importId} is ${status}; only a current import can be undone`,
    );
  }
  const entries = await loadImportEntries(db, importId);
  const remainingListings = await findListedRecords(db, entity, [...entries.keys()], {
    excludedImportId: importId,
    includedImportId: replacesImportId,
  });
  await forEachYielding(entries, ([id, { effect, isOwned }]) => {
    if (effect === "unchanged" && (!isOwned || remainingListings.has(id))) entries.delete(id);
  });
  const loggedEditIds = await listLoggedEditIds(db, storedImport);

  const plan: UndoPlan<Values> = {
    added: [],
    restored: [],
    changed: [],
    archived: [],
    skipped: [],
  };
  const restorableRecords: RecordChange<Values>[] = [];
  await forEachYielding(await loadRecordsById(db, importer, [...entries.keys()]), (record) => {
    const { id, values } = record;
    const entry = entries.get(id);
    // Someone has already archived a record that the import listed, or restored one that it archived.
    if (!entry || record.isArchived !== (entry.effect === "archived")) return;
    const isEdited =
      entry.checksum === undefined
        ? loggedEditIds.has(id)
        : entry.checksum !== computeChecksum(importer, values);

    if (isEdited || record.isReadOnly) {
      plan.skipped.push({ id, values, reason: "Edited since the import" });
    } else if (entry.effect === "archived") {
      restorableRecords.push({ id, values });
    } else if (entry.isOwned && !remainingListings.has(id)) {
      plan.archived.push({ id, values });
    } else if (entry.effect === "changed") {
      plan.changed.push({ id, values: entry.previousValues as Values, previousValues: values });
    } else {
      plan.skipped.push({ id, values, reason: "Another import also lists it" });
    }
  });
  await planRestorations(db, importer, plan, restorableRecords);
  return plan;
}

function describeUndo<Values>(
  importer: Importer<Values>,
  settings: ImportSettings,
  plan: UndoPlan<Values>,
): Omit<ChangeList, "warnings"> {
  return {
    ...countChanges(plan),
    skippedCount: plan.skipped.length,
    listedRows: listFirstRows(plan, importer.createFormatter(settings)),
  };
}

export async function previewUndo<Values>(
  { db }: ConsoleContext,
  importer: Importer<Values>,
  settings: ImportSettings,
  importId: string,
): Promise<ChangeList> {
  const plan = await planUndo(db, importer, await requireRow(db, imports, importId));
  const archivedOnly = { added: [], restored: [], changed: [], archived: plan.archived };
  const warnings = (await importer.listWarnings?.(db, archivedOnly, settings)) ?? [];
  return { ...describeUndo(importer, settings, plan), warnings };
}

/** Runs in a transaction. A second call changes nothing, and returns the counts of the first. */
export async function undoImport<Values>(
  context: ConsoleContext,
  importer: Importer<Values>,
  settings: ImportSettings,
  importId: string,
): Promise<ChangeList> {
  const { db } = context;
  await lockCollection(db, importer.entity);
  const storedImport = await requireRow(db, imports, importId);
  const { entity, fileName, addedCount, replacesImportId } = storedImport;
  if (storedImport.undoCounts) return { ...storedImport.undoCounts, listedRows: [], warnings: [] };

  const plan = await planUndo(db, importer, storedImport);
  const { listedRows, ...undoCounts } = describeUndo(importer, settings, plan);
  await db.update(imports, { status: "undone", undoCounts }, eq(imports.id, importId));
  if (replacesImportId) {
    await db.update(imports, { status: "current" }, eq(imports.id, replacesImportId));
  }
  const summary = fileName ?? formatRecordCount(entity, addedCount);
  await recordChange(context, { entity: importer.entity, action: "import_undone", summary });
  await importer.saveChanges(context, plan, importId);
  return { ...undoCounts, listedRows, warnings: [] };
}
