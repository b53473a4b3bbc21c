import { sql } from "drizzle-orm";

import type { AgentLocation } from "@shared/schemas/locations";
import type { Flag } from "@shared/schemas/queue";

import { agentLocations } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, scopeOperatorId } from "../../db/statements";
import { openFlagsJson } from "../queue/queries";
import { LATEST_VALID_TIME, selectLastShiftEvent } from "../shifts/shiftState";

/** One statement, because every agent on duty calls it at least twice a minute. */
const insertFixesAndSelectOpenItems = defineStatement(
  "insert_fixes_and_select_open_items",
  ({ agentId, fixesJson }: Placeholders<{ agentId: string; fixesJson: string }>) => sql<{
    queueItems: Flag[];
  }>`with inserted_fixes as (
      insert into ${agentLocations} (operator_id, agent_id, at, lat, lng, accuracy_m)
      select ${scopeOperatorId}::uuid, ${agentId}::uuid,
        fix.at, fix.lat, fix.lng, fix."accuracyM"
      from json_to_recordset(${fixesJson})
        as fix(at timestamptz, lat double precision, lng double precision, "accuracyM" numeric(8, 1))
      join lateral ${selectLastShiftEvent(agentId, sql`fix.at`)} shift_event
        on shift_event.type = 'shift_start'
      where fix.at <= ${LATEST_VALID_TIME} and (fix.lat, fix.lng) <> (0, 0)
      on conflict do nothing
    )
    select ${openFlagsJson} as "queueItems"`,
);

/**
 * Stores `fixes`, and returns the open flags in scope. A fix that is already stored, in the
 * future, at (0, 0) or outside a shift is discarded.
 */
export async function storeFixes(
  db: ScopedDatabase,
  agentId: string,
  fixes: AgentLocation[],
): Promise<Flag[]> {
  const fixesJson = JSON.stringify(fixes);
  const [row] = await db.execute(insertFixesAndSelectOpenItems, { agentId, fixesJson });
  return row?.queueItems ?? [];
}
