import { randomUUID } from "node:crypto";

import { compact, isUndefined, omitBy } from "es-toolkit";

import { type MatchedRows, matchRows } from "./matchRows";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { forEachYielding } from "../forEachYielding";
import { findListedRecords } from "../history/importEntries";
import type {
  FileRow,
  Importer,
  ImportSource,
  KeyFunction,
  ParsedRows,
  RecordChanges,
  StoredRecord,
} from "../importers/importer";

const READ_ONLY_MESSAGE =
  "It differs from a feed's permit or an administrator's account, which imports do not change";
const OUTSIDE_IMPORT_MESSAGE =
  "It differs from a record that is not part of the import you are replacing. Edit that record, or import the file without replacing";

/** Everything that an import would do. A preview shows it, and the import saves it. */
export interface ImportPlan<Values> extends RecordChanges<Values>, ParsedRows<Values> {
  /** Records that the import lists and leaves as they are. */
  unchanged: StoredRecord<Values>[];
  /** Rows that equal a stored record or an earlier row. */
  unchangedCount: number;
  /** Those of `changed` and `unchanged` that came from a form or a feed. */
  unownedIds: Set<string>;
  /** Related current records that the import does not list. */
  otherRecords: StoredRecord<Values>[];
  /** Records that the replacement drops, but that another import keeps current. */
  sharedCount: number;
  relatedRecordIds: string[];
}

interface Planner<Values> extends MatchedRows<Values> {
  importer: Importer<Values>;
  source: ImportSource;
  plan: ImportPlan<Values>;
}

async function planMatchedRows<Values extends object>(
  db: ScopedDatabase,
  { importer, source, plan, matcher, replacedListings }: Planner<Values>,
): Promise<void> {
  const isReplacement = source.options.replacesImportId !== undefined;
  const outsideIds = matcher.matches
    .map(({ record }) => record.id)
    .filter((id) => !replacedListings.has(id));
  const outsideListings = await findListedRecords(db, source.entity, outsideIds);

  await forEachYielding(matcher.matches, ({ row, record }) => {
    const { id, values: previousValues } = record;
    const values: Values = { ...previousValues, ...omitBy(row.values, isUndefined) };
    const isEqual = importer.serializeValues(values) === importer.serializeValues(previousValues);
    const isOwned = (replacedListings.get(id) ?? outsideListings.get(id)) === "owned";
    if (!isOwned && !record.isArchived) plan.unownedIds.add(id);

    if (isEqual && !record.isArchived) {
      plan.unchanged.push(record);
      plan.unchangedCount += 1;
    } else if (record.isReadOnly) {
      plan.invalidRows.push({ ...row, errors: [{ message: READ_ONLY_MESSAGE }] });
    } else if (record.isArchived) {
      plan.restored.push({ id, values, rowIndex: row.rowIndex });
    } else if (isReplacement && !replacedListings.has(id)) {
      plan.invalidRows.push({ ...row, errors: [{ message: OUTSIDE_IMPORT_MESSAGE }] });
    } else {
      plan.changed.push({ id, values, previousValues, rowIndex: row.rowIndex });
    }
  });
}

/** The returned function finds the index of a row that shares any of the keys with a record. */
async function createRowFinder<Values>(
  rows: FileRow<Partial<Values>>[],
  keyFunctions: (KeyFunction<Values> | undefined)[],
): Promise<(values: Values) => number | undefined> {
  const listKeys = (values: Partial<Values>): string[] =>
    compact(keyFunctions.map((getKey) => getKey?.(values)));
  const rowIndexes = new Map<string, number>();
  await forEachYielding(rows, ({ rowIndex, values }) => {
    for (const key of listKeys(values)) rowIndexes.set(key, rowIndex);
  });
  return (values) =>
    listKeys(values)
      .map((key) => rowIndexes.get(key))
      .find((index) => index !== undefined);
}

async function planUnmatchedRecords<Values>(planner: Planner<Values>): Promise<void> {
  const { importer, source, plan, matcher, replacedListings, sharedListings } = planner;
  const { getIdentity, vehicleKeys } = importer;
  const isReplacement = source.options.replacesImportId !== undefined;
  const findInactiveRow = await createRowFinder<Values>(plan.inactiveRows, [
    getIdentity,
    vehicleKeys?.getContent,
  ]);
  const findInvalidRow = await createRowFinder<Values>(plan.invalidRows, [
    getIdentity,
    vehicleKeys?.getPlate,
  ]);

  await forEachYielding(matcher.unmatchedRecords, (record) => {
    const { id, values } = record;
    if (record.isArchived) return;
    const isOutsideImport = record.isReadOnly || (isReplacement && !replacedListings.has(id));
    const rowIndex = isOutsideImport ? undefined : findInactiveRow(values);

    if (rowIndex !== undefined) {
      plan.archived.push({ id, values, rowIndex, reason: "Its status in the file is not active" });
    } else if (isOutsideImport || replacedListings.get(id) !== "owned") {
      plan.otherRecords.push(record);
    } else if (findInvalidRow(values) !== undefined) {
      // A mistyped date must not end the permit that its row was meant to keep.
      plan.unchanged.push(record);
    } else if (sharedListings.has(id)) {
      plan.sharedCount += 1;
    } else {
      plan.archived.push({ id, values, reason: "No longer in the file" });
    }
  });
}

/** Compares the file's rows with the stored records, and changes nothing. */
export async function planImport<Values extends object>(
  db: ScopedDatabase,
  importer: Importer<Values>,
  source: ImportSource,
  rows: ParsedRows<Values>,
): Promise<ImportPlan<Values>> {
  const matchedRows = await matchRows(db, importer, source, rows);
  const { matches, unmatchedRows } = matchedRows.matcher;
  const plan: ImportPlan<Values> = {
    ...rows,
    invalidRows: [...rows.invalidRows],
    added: [],
    restored: [],
    changed: [],
    archived: [],
    unchanged: [],
    unchangedCount: rows.validRows.length - matches.length - unmatchedRows.length,
    unownedIds: new Set(),
    otherRecords: [],
    sharedCount: 0,
    relatedRecordIds: matchedRows.relatedRecordIds,
  };

  const planner = { ...matchedRows, importer, source, plan };
  await planMatchedRows(db, planner);
  await planUnmatchedRecords(planner);
  await forEachYielding(unmatchedRows, ({ rowIndex, values }) => {
    plan.added.push({
      id: randomUUID(),
      values: importer.addDefaults?.(values) ?? values,
      rowIndex,
    });
  });

  const archivingRowIndexes = new Set(plan.archived.map(({ rowIndex }) => rowIndex));
  plan.inactiveRows = plan.inactiveRows.filter(
    ({ rowIndex }) => !archivingRowIndexes.has(rowIndex),
  );
  plan.invalidRows.sort((first, second) => first.rowIndex - second.rowIndex);
  return plan;
}
