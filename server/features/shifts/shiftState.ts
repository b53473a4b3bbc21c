import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

import { activityEvents } from "../../db/schema";
import { scopeTable } from "../../db/statements";

/** A later time is in the future. The margin covers the error of a phone's corrected clock. */
export const LATEST_VALID_TIME = sql`now() + interval '1 minute'`;

/** A subquery for the `type` and `at` of the last shift event of `agentId` up to the time `at`. */
export function selectLastShiftEvent(agentId: SQLWrapper, at: SQLWrapper): SQL {
  // The types are literals, because a parameter would not match activity_events_shift_index.
  return sql`(select ${activityEvents.type}, ${activityEvents.at}
    from ${scopeTable(activityEvents)}
    where ${activityEvents.agentId} = ${agentId} and ${activityEvents.at} <= ${at}
      and ${activityEvents.type} in ('shift_start', 'shift_end')
    order by ${activityEvents.at} desc, ${activityEvents.receivedAt} desc
    limit 1)`;
}
