import { sql } from "drizzle-orm";
import { difference, keyBy, union, uniq } from "es-toolkit";

import type { ListName, ListRecord, RecordListName } from "@shared/schemas/sync";

import { type DatabaseEvent, EVENT_CHANNEL, type RecordEvent } from "./databaseEvents";
import {
  type Audience,
  getAudienceTopics,
  getRecordAudience,
  getUserTopic,
  type ScopedRecord,
} from "./topics";
import { listChanges } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import { defineStatement, type Placeholders, scopeOperatorId } from "../../../db/statements";
import { CACHED_LISTS } from "../cachedLists/lists";

/** NOTIFY refuses a longer payload. */
const MAX_PAYLOAD_BYTES = 7999;
/** One full ingest batch. A change of more records travels as the name of its list. */
export const MAX_PUSHED_RECORD_COUNT = 1000;

interface Publication {
  list: ListName;
  topics: string[];
  payloads: string[];
  isLogged: boolean;
}

const publishStatement = defineStatement(
  "publish_events",
  ({ list, topics, payloads, isLogged }: Placeholders<Publication>) => sql`with logged_change as (
      insert into ${listChanges} (operator_id, list, topics)
      select ${scopeOperatorId}, ${list}, ${topics} where ${isLogged})
    select count(pg_notify(${EVENT_CHANNEL}, payload)) from unnest(${payloads}::text[]) payload`,
);

/**
 * PostgreSQL delivers `events` to every API process when the transaction commits. The change is also
 * logged for phones without a socket, unless the list's own rows record their last transaction.
 */
async function publishEvents(
  db: ScopedDatabase,
  { list, topics }: { list: ListName; topics: string[] },
  events: DatabaseEvent[],
): Promise<void> {
  const payloads = events.map((event) => JSON.stringify(event));
  await db.execute(publishStatement, { list, topics, payloads, isLogged: !(list in CACHED_LISTS) });
}

function fitsPayload(event: DatabaseEvent): boolean {
  return Buffer.byteLength(JSON.stringify(event)) <= MAX_PAYLOAD_BYTES;
}

function publishListName(db: ScopedDatabase, list: ListName, topics: string[]): Promise<void> {
  const event: DatabaseEvent = { type: "listChange", list, topics };
  return fitsPayload(event)
    ? publishEvents(db, event, [event])
    : publishListChange(db, list, "everyone");
}

/** Makes the phones of `audience` pull `list`. Call it in the transaction that makes the change. */
export function publishListChange(
  db: ScopedDatabase,
  list: ListName,
  audience: Audience,
): Promise<void> {
  return publishListName(db, list, getAudienceTopics(db.scope.operatorId, audience));
}

function buildRecordEvents(
  operatorId: string,
  list: RecordListName,
  items: ScopedRecord[],
  previousItems: ScopedRecord[],
): RecordEvent[] {
  const itemsById = keyBy(items, ({ id }) => id);
  const previousItemsById = keyBy(previousItems, ({ id }) => id);
  const getTopics = (item: ScopedRecord | undefined): string[] =>
    item ? getAudienceTopics(operatorId, getRecordAudience(list, item)) : [];

  return union(Object.keys(itemsById), Object.keys(previousItemsById)).map((id) => {
    const topics = getTopics(itemsById[id]);
    const formerTopics = difference(getTopics(previousItemsById[id]), topics);
    return { type: "record", list, item: { ...itemsById[id], id }, topics, formerTopics };
  });
}

/**
 * Sends `items` to the users whose scope includes them. Call it in the transaction that saves them.
 *
 * `previousItems` are the changed records as they were before. A phone deletes one that `items`
 * lacks, or that has left its user's scope.
 */
export async function publishRecords<Name extends RecordListName>(
  db: ScopedDatabase,
  list: Name,
  items: ListRecord<Name>[],
  previousItems: ScopedRecord[] = [],
): Promise<void> {
  const recordCount = Math.max(items.length, previousItems.length);
  if (recordCount === 0) return;
  if (recordCount > MAX_PUSHED_RECORD_COUNT) return publishListChange(db, list, "everyone");

  const events = buildRecordEvents(db.scope.operatorId, list, items, previousItems);
  const topics = uniq(events.flatMap((event) => [...event.topics, ...event.formerTopics]));
  return events.every(fitsPayload)
    ? publishEvents(db, { list, topics }, events)
    : publishListName(db, list, topics);
}

/** Closes the user's sockets. Call it after a sign-out, or any change to the user or their zones. */
export function publishAccessChange(db: ScopedDatabase, userId: string): Promise<void> {
  const topics = [getUserTopic(userId)];
  return publishEvents(db, { list: "user", topics }, [{ type: "accessChange", userId }]);
}
