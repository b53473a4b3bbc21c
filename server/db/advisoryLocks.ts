import { type SQL, sql } from "drizzle-orm";

import type { ScopedDatabase } from "./ScopedDatabase";
import { defineStatement, type Placeholders, scopeOperatorId } from "./statements";

// A lock is identified by the operator and a name, and is held until the transaction ends.

type LockName = Placeholders<{ name: string }>;

function getLockId({ name }: LockName): SQL {
  return sql`hashtextextended(${scopeOperatorId}::text || ':' || ${name}, 0)`;
}

const sharedLockStatement = defineStatement(
  "acquire_shared_lock",
  (lockName: LockName) => sql`select pg_advisory_xact_lock_shared(${getLockId(lockName)})`,
);

const exclusiveLockStatement = defineStatement(
  "acquire_exclusive_lock",
  (lockName: LockName) => sql`select pg_advisory_xact_lock(${getLockId(lockName)})`,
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
