import { sql } from "drizzle-orm";

import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement } from "../../db/statements";

// Two concurrent transactions cannot see each other's rows, so neither would open the review that
// the pair needs. These locks last until commit, which makes the second one see the first.

const lockId = sql`hashtextextended(${sql.placeholder("key")}, 0)`;

const sharedLockStatement = defineStatement(
  "acquire_shared_review_lock",
  sql`select pg_advisory_xact_lock_shared(${lockId})`,
);

const exclusiveLockStatement = defineStatement(
  "acquire_exclusive_review_lock",
  sql`select pg_advisory_xact_lock(${lockId})`,
);

function getOperatorKey(db: ScopedDatabase): string {
  return `reviews:${db.scope.operatorId}`;
}

/** For a new charge: excludes other charges of `plate`, and holders of `lockAllPlates`. */
export async function lockPlate(transaction: ScopedDatabase, plate: string): Promise<void> {
  const operatorKey = getOperatorKey(transaction);
  await transaction.execute(sharedLockStatement, { key: operatorKey });
  await transaction.execute(exclusiveLockStatement, { key: `${operatorKey}:${plate}` });
}

/** For new authorisations. It is one lock, because an import has more plates than lock slots. */
export async function lockAllPlates(transaction: ScopedDatabase): Promise<void> {
  await transaction.execute(exclusiveLockStatement, { key: getOperatorKey(transaction) });
}
