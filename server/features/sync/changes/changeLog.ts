import { lt } from "drizzle-orm";

import { DAY_MS, HOUR_MS, toTimestamp } from "@shared/rules/time";

import { listChanges } from "../../../db/schema";
import type { ScheduledJob } from "../../../jobs/job";

/** The log can lack changes that an older cursor has not seen. */
export const MAX_CURSOR_AGE_MS = DAY_MS;
/** The extra hour covers a transaction that began before a cursor and committed after it. */
const LOG_RETENTION_MS = MAX_CURSOR_AGE_MS + HOUR_MS;

export const pruneChangeLogJob: ScheduledJob = {
  name: "prune_list_changes",
  schedule: "20 * * * *",
  runJob: async ({ db }) => {
    const cutoff = toTimestamp(Date.now() - LOG_RETENTION_MS);
    await db.delete(listChanges, lt(listChanges.createdAt, cutoff));
  },
};
