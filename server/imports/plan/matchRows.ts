import { RowMatcher } from "./RowMatcher";
import { loadRecordsById, loadRelatedRecords } from "./storedRecords";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { forEachYielding } from "../forEachYielding";
import { findListedRecords, loadListedRecords, type Listings } from "../history/importEntries";
import type {
  FileRow,
  Importer,
  ImportSource,
  KeyFunction,
  ParsedRows,
  StoredRecord,
} from "../importers/importer";

export interface MatchedRows<Values> {
  matcher: RowMatcher<Values>;
  /** The records of the import that the file replaces. */
  replacedListings: Listings;
  /** Those of its unmatched records that another current import also lists. */
  sharedListings: Listings;
  /** The current records with a plate or an identity that is in the file. */
  relatedRecordIds: string[];
}

async function removeRepeatedRows<Values>(
  { serializeValues }: Importer<Values>,
  rows: FileRow<Values>[],
): Promise<FileRow<Values>[]> {
  const firstRows = new Map<string, FileRow<Values>>();
  await forEachYielding(rows, (row) => {
    const key = serializeValues(row.values);
    if (!firstRows.has(key)) firstRows.set(key, row);
  });
  return [...firstRows.values()];
}

async function matchByIdentity<Values>(
  matcher: RowMatcher<Values>,
  { getIdentity, vehicleKeys }: Importer<Values>,
): Promise<void> {
  function addIdentity(getKey: KeyFunction<Values>): KeyFunction<Values> {
    return (values) => {
      const identity = getIdentity(values);
      return identity && `${identity}\n${getKey(values)}`;
    };
  }
  const isCurrent = ({ isArchived }: StoredRecord<Values>): boolean => !isArchived;

  // Several vehicles can share a permit number, and each should keep its own record.
  for (const getKey of vehicleKeys ? [vehicleKeys.getContent, vehicleKeys.getPlate] : []) {
    await matcher.matchByKey(addIdentity(getKey), isCurrent);
  }
  await matcher.matchByKey(getIdentity, isCurrent);
  await matcher.matchByKey(getIdentity, ({ isArchived }) => isArchived);
}

/**
 * Finds the stored record that each valid row describes: by its identity, or else by equal content,
 * or else, among the records that only the replaced import lists, by its plate.
 */
export async function matchRows<Values>(
  db: ScopedDatabase,
  importer: Importer<Values>,
  { entity, options, reportProgress }: ImportSource,
  { validRows, inactiveRows }: ParsedRows<Values>,
): Promise<MatchedRows<Values>> {
  const { getIdentity, vehicleKeys } = importer;
  const { replacesImportId } = options;
  const rows = await removeRepeatedRows(importer, validRows);
  const relatedRecords = await loadRelatedRecords(
    db,
    importer,
    [...rows, ...inactiveRows],
    reportProgress,
  );
  const replacedListings = await loadListedRecords(db, replacesImportId);
  const unrelatedIds = [...replacedListings.keys()].filter((id) => !relatedRecords.has(id));
  const unrelatedRecords = await loadRecordsById(db, importer, unrelatedIds);

  const matcher = new RowMatcher(
    rows,
    new Set([
      ...relatedRecords.values(),
      ...unrelatedRecords.filter(({ isArchived }) => !isArchived),
    ]),
  );
  const hasIdentities = rows.some(({ values }) => getIdentity(values));
  const canMatchAnyRow = ({ values }: StoredRecord<Values>): boolean =>
    !hasIdentities || !getIdentity(values);
  if (hasIdentities) await matchByIdentity(matcher, importer);
  if (vehicleKeys) {
    await matcher.matchByKey(
      vehicleKeys.getContent,
      (record) => replacedListings.has(record.id) && canMatchAnyRow(record),
    );
    await matcher.matchByKey(vehicleKeys.getContent, canMatchAnyRow);
  }

  const unmatchedIds = [...matcher.unmatchedRecords]
    .map(({ id }) => id)
    .filter((id) => replacedListings.has(id));
  const sharedListings = await findListedRecords(db, entity, unmatchedIds, {
    excludedImportId: replacesImportId,
  });
  const isCorrectable = (record: StoredRecord<Values>): boolean =>
    replacedListings.get(record.id) === "owned" &&
    !sharedListings.has(record.id) &&
    canMatchAnyRow(record);
  if (vehicleKeys) {
    await matcher.matchByKey(vehicleKeys.getPlateAndPeriod, isCorrectable);
    await matcher.matchByKey(vehicleKeys.getPlate, isCorrectable);
  }
  return {
    matcher,
    replacedListings,
    sharedListings,
    relatedRecordIds: [...relatedRecords.keys()],
  };
}
