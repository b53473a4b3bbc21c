import { lt } from "drizzle-orm";
import type { Logger } from "pino";

import { DAY_MS, HOUR_MS, toTimestamp } from "@shared/rules/time";

import type { Database } from "../../../db/database";
import { listChanges } from "../../../db/schema";

/** The log can lack changes that an older cursor has not seen. */
export const MAX_CURSOR_AGE_MS = DAY_MS;
/** The extra hour covers a transaction that began before a cursor and committed after it. */
const LOG_RETENTION_MS = MAX_CURSOR_AGE_MS + HOUR_MS;
const PRUNING_INTERVAL_MS = HOUR_MS;

export async function pruneChangeLog(database: Database): Promise<void> {
  const cutoff = toTimestamp(Date.now() - LOG_RETENTION_MS);
  await database.delete(listChanges).where(lt(listChanges.createdAt, cutoff));
}

/** Returns a function that stops the pruning. */
export function startChangeLogPruning(database: Database, logger: Logger): () => void {
  const timer = setInterval(() => {
    pruneChangeLog(database).catch((error: unknown) =>
      logger.warn({ err: error }, "Pruning list_changes failed"),
    );
  }, PRUNING_INTERVAL_MS);
  return () => clearInterval(timer);
}
