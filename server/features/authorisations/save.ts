import { sql } from "drizzle-orm";
import { chunk, isEqual, isUndefined, keyBy, omitBy, pick, sortBy } from "es-toolkit";

import type { AuthorisationList, AuthorisationRecord } from "@shared/schemas/authorisations";

import { AUTHORISATION_KINDS } from "./kinds";
import { getInsertStatement, getUpdateStatement, getValueColumns } from "./saveStatements";
import { getIds } from "../../db/rows";
import type { paymentSessions, permits, VersionSource, whitelistEntries } from "../../db/schema";
import type { NewRow, ScopedDatabase } from "../../db/ScopedDatabase";
import { openLateAuthorisationReviews } from "../cases/reviews/lateAuthorisation";
import { MAX_PUSHED_RECORD_COUNT, publishListChange, publishRecords } from "../sync/events/publish";

/** Bounds the size of one statement, and the time for which the event loop is blocked. */
const BATCH_SIZE = 5000;

export interface AuthorisationValues {
  permits: NewRow<typeof permits>;
  whitelistEntries: NewRow<typeof whitelistEntries>;
  paymentSessions: NewRow<typeof paymentSessions>;
}

/** An omitted value takes its column's default. */
export type NewAuthorisation<List extends AuthorisationList> = AuthorisationValues[List] &
  RecordKey;
/** An omitted value is kept. */
export type AuthorisationUpdate<List extends AuthorisationList> = Partial<
  AuthorisationValues[List]
> &
  RecordKey;

interface RecordKey {
  id: string;
  isArchived?: boolean;
}

interface AuthorisationChanges<List extends AuthorisationList> {
  created?: NewAuthorisation<List>[];
  /** At most one for each id. One that changes no value, or names no record, is ignored. */
  updated?: AuthorisationUpdate<List>[];
}

type StoredRecord = AuthorisationRecord & { isArchived: boolean };

async function lockRecords(
  db: ScopedDatabase,
  list: AuthorisationList,
  ids: string[],
): Promise<StoredRecord[]> {
  const { table, fields } = AUTHORISATION_KINDS[list];
  const isArchived = sql`${table.archivedAt} is not null`;
  const rows = await db
    .select({ ...fields, isArchived }, table, sql`${table.id} = any(${sql.param(ids)})`)
    .orderBy(table.id)
    .for("update");
  return rows as StoredRecord[];
}

/** Returns the records that changed, as they were before. */
async function updateRecords(
  db: ScopedDatabase,
  list: AuthorisationList,
  updates: RecordKey[],
  source: VersionSource,
): Promise<StoredRecord[]> {
  const updatesById = keyBy(updates, ({ id }) => id);
  const valueNames = ["isArchived", ...Object.keys(getValueColumns(list))];
  const changes = (await lockRecords(db, list, getIds(updates)))
    .map((before) => {
      const update: Record<string, unknown> = { ...updatesById[before.id] };
      return { before, after: { ...before, ...omitBy(pick(update, valueNames), isUndefined) } };
    })
    .filter(({ before, after }) => !isEqual(before, after));
  if (changes.length === 0) return [];

  await db.execute(getUpdateStatement(list), {
    recordsJson: JSON.stringify(changes.map(({ after }) => after)),
    sourceJson: JSON.stringify(source),
  });
  return changes.map(({ before }) => before);
}

async function publishChanges(
  db: ScopedDatabase,
  list: AuthorisationList,
  ids: string[],
  previousRecords: StoredRecord[],
): Promise<void> {
  if (ids.length > MAX_PUSHED_RECORD_COUNT) return publishListChange(db, list, "everyone");
  const records = await lockRecords(db, list, ids);
  const currentRecords = records.flatMap(({ isArchived, ...record }) => (isArchived ? [] : record));
  await publishRecords(db, list, currentRecords, previousRecords);
}

/**
 * The only writer of permits, whitelist entries and payments. It keeps the version that an update
 * replaces, publishes the change, and opens a review of each charge that a saved record covers.
 * Returns the ids in `updated` that changed. The caller validates the zone ids.
 *
 * Call it last in a transaction: the operator's new charges wait from its return until the commit.
 */
export function saveAuthorisations<List extends AuthorisationList>(
  db: ScopedDatabase,
  list: List,
  { created = [], updated = [] }: AuthorisationChanges<List>,
  source: VersionSource,
): Promise<string[]> {
  return db.runTransaction(async (transaction) => {
    for (const batch of chunk(created, BATCH_SIZE)) {
      await transaction.execute(getInsertStatement(list), {
        recordsJson: JSON.stringify(batch),
        sourceJson: JSON.stringify(source),
      });
    }

    const previousRecords: StoredRecord[] = [];
    // Locking the rows in one order prevents a deadlock between overlapping calls.
    for (const batch of chunk(sortBy(updated, ["id"]), BATCH_SIZE)) {
      previousRecords.push(...(await updateRecords(transaction, list, batch, source)));
    }

    const savedIds = getIds([...created, ...previousRecords]);
    if (savedIds.length > 0) {
      await publishChanges(transaction, list, savedIds, previousRecords);
      await openLateAuthorisationReviews(transaction, list, savedIds);
    }
    return getIds(previousRecords);
  });
}
