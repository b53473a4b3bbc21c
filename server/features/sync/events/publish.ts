import { sql } from "drizzle-orm";

import type { Flag } from "@shared/schemas/queue";

import { type DatabaseEvent, EVENT_CHANNEL } from "./databaseEvents";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import { defineStatement, type Placeholders } from "../../../db/statements";

const notifyStatement = defineStatement(
  "notify_events",
  ({
    payloads,
  }: Placeholders<{ payloads: string[] }>) => sql`select count(pg_notify(${EVENT_CHANNEL}, payload))
    from unnest(${payloads}::text[]) payload`,
);

/** PostgreSQL delivers `events` to every API process when the transaction commits. */
async function publishEvents(db: ScopedDatabase, events: DatabaseEvent[]): Promise<void> {
  await db.execute(notifyStatement, { payloads: events.map((event) => JSON.stringify(event)) });
}

/** Sends one notification per item: the largest item is under half of NOTIFY's 8,000 bytes. */
export function publishFlags(db: ScopedDatabase, items: Flag[]): Promise<void> {
  return publishEvents(
    db,
    items.map((item) => ({ type: "flag", item })),
  );
}

/** Closes the user's sockets. Call it after a sign-out, a deactivation, or a role or zone change. */
export function publishAccessChange(db: ScopedDatabase, userId: string): Promise<void> {
  return publishEvents(db, [{ type: "accessChange", userId }]);
}
