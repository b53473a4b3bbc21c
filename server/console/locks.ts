import type { AuditEntity } from "@shared/schemas/console/auditEntries";

import { acquireExclusiveLock } from "../db/advisoryLocks";
import type { ScopedDatabase } from "../db/ScopedDatabase";

/** Makes other transactions that lock the operator's `entity` records wait until this one ends. */
export function lockCollection(db: ScopedDatabase, entity: AuditEntity): Promise<void> {
  return acquireExclusiveLock(db, `console:${entity}`);
}
