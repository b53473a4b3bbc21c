import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

import type { ScopedDatabase } from "./ScopedDatabase";
import { defineStatement, type Placeholders, scopeOperatorId } from "./statements";

// A lock is identified by the operator and a name, and is held until the transaction ends.

function getLockId(name: SQLWrapper): SQL {
  return sql`hashtextextended(${scopeOperatorId}::text || ':' || ${name}, 0)`;
}

const memberLockStatement = defineStatement(
  "acquire_member_lock",
  ({ groupName, name }: Placeholders<{ groupName: string; name: string }>) =>
    // The subquery runs first, so the group's lock precedes the member's.
    sql`select pg_advisory_xact_lock(${getLockId(name)})
      from (select pg_advisory_xact_lock_shared(${getLockId(groupName)})) group_lock`,
);

const exclusiveLockStatement = defineStatement(
  "acquire_exclusive_lock",
  ({ name }: Placeholders<{ name: string }>) =>
    sql`select pg_advisory_xact_lock(${getLockId(name)})`,
);

/** Excludes other holders of the same member, and a holder of the exclusive lock `groupName`. */
export async function acquireMemberLock(
  transaction: ScopedDatabase,
  groupName: string,
  memberName: string,
): Promise<void> {
  await transaction.execute(memberLockStatement, { groupName, name: `${groupName}:${memberName}` });
}

export async function acquireExclusiveLock(
  transaction: ScopedDatabase,
  name: string,
): Promise<void> {
  await transaction.execute(exclusiveLockStatement, { name });
}
