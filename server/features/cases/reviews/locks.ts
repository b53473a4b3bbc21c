import { compact, uniq } from "es-toolkit";

import { acquireExclusiveLock, acquireMemberLock } from "../../../db/advisoryLocks";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";

// Two concurrent transactions cannot see each other's rows, so neither would open the review that
// the pair needs. These locks last until commit, which makes the second one see the first.
//
// Take the lock before inserting a review. An insert waits for an uncommitted review of the same
// charge and reason, so inserting first can deadlock with the lock's holder.

const ALL_PLATES_LOCK_NAME = "reviews";

/** Excludes others of the same `plates`, and holders of `lockAllPlates`. */
export async function lockPlate(
  transaction: ScopedDatabase,
  ...plates: (string | undefined)[]
): Promise<void> {
  for (const plate of uniq(compact(plates)).sort()) {
    await acquireMemberLock(transaction, ALL_PLATES_LOCK_NAME, plate);
  }
}

/** For a batch of authorisations. It is one lock, because an import has more plates than lock slots. */
export function lockAllPlates(transaction: ScopedDatabase): Promise<void> {
  return acquireExclusiveLock(transaction, ALL_PLATES_LOCK_NAME);
}
