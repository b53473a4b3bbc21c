import { sql } from "drizzle-orm";

import type { ScopedDatabase } from "./ScopedDatabase";
import { defineStatement } from "./statements";

// A lock is identified by the operator and a name, and is held until the transaction ends.

const lockId = sql`hashtextextended(
  ${sql.placeholder("scopeOperatorId")}::text || ':' || ${sql.placeholder("name")}, 0)`;

const sharedLockStatement = defineStatement(
  "acquire_shared_lock",
  sql`select pg_advisory_xact_lock_shared(${lockId})`,
);

const exclusiveLockStatement = defineStatement(
  "acquire_exclusive_lock",
  sql`select pg_advisory_xact_lock(${lockId})`,
);

export async function acquireSharedLock(transaction: ScopedDatabase, name: string): Promise<void> {
  await transaction.execute(sharedLockStatement, { name });
}

export async function acquireExclusiveLock(
  transaction: ScopedDatabase,
  name: string,
): Promise<void> {
  await transaction.execute(exclusiveLockStatement, { name });
}
