import { sql } from "drizzle-orm";

import type { AuditEntity } from "@shared/schemas/console/auditEntries";

import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement } from "../../db/statements";

const lockStatement = defineStatement(
  "lock_console_collection",
  sql`select pg_advisory_xact_lock(hashtextextended(${sql.placeholder("lockName")}, 0))`,
);

/** Makes other transactions that lock the operator's `entity` records wait until this one ends. */
export async function lockCollection(db: ScopedDatabase, entity: AuditEntity): Promise<void> {
  await db.execute(lockStatement, { lockName: `console:${db.scope.operatorId}:${entity}` });
}
