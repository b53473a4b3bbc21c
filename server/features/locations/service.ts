import { sql } from "drizzle-orm";

import type { ShiftFix } from "@shared/schemas/locations";
import type { Flag } from "@shared/schemas/queue";

import { agentLocations } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, scopeOperatorId } from "../../db/statements";
import { openFlagsJson } from "../queue/queries";
import { selectShiftAt } from "../shifts/queries";
import { getLatestValidTime, refreshShift } from "../shifts/service";

interface FixBatch {
  agentId: string;
  fixesJson: string;
  latestValidTime: string;
}

interface BatchResult {
  openFlags: Flag[];
  validCount: number;
  /** The closed shifts that received a fix after their end. */
  extendedShiftIds: string[];
}

/** One statement, because every agent on duty calls it at least twice a minute. */
const insertFixesAndSelectOpenFlags = defineStatement(
  "insert_fixes_and_select_open_flags",
  ({ agentId, fixesJson, latestValidTime }: Placeholders<FixBatch>) => sql<BatchResult>`
    with valid_fixes as (
      select fix.*, shift.id as shift_id, shift.ended_at as shift_ended_at
      from json_to_recordset(${fixesJson})
        as fix(at timestamptz, lat double precision, lng double precision,
          "accuracyM" numeric(8, 1), "shiftId" uuid)
      cross join lateral ${selectShiftAt(agentId, sql`fix.at`)} shift
      where fix.at <= ${latestValidTime} and (fix.lat, fix.lng) <> (0, 0)
        and shift.id = coalesce(fix."shiftId", shift.id)
    ), inserted_fixes as (
      insert into ${agentLocations} (operator_id, agent_id, at, lat, lng, accuracy_m)
      select ${scopeOperatorId}::uuid, ${agentId}::uuid, at, lat, lng, "accuracyM"
      from valid_fixes
      on conflict do nothing
      returning at
    )
    select ${openFlagsJson} as "openFlags", (select count(*) from valid_fixes) as "validCount", array(
      select distinct shift_id from valid_fixes join inserted_fixes using (at)
      where at > shift_ended_at
    ) as "extendedShiftIds"`,
);

/** Stores the valid and new ones of `fixes`, and returns the open flags in scope. */
export async function storeFixes(
  db: ScopedDatabase,
  agentId: string,
  fixes: ShiftFix[],
): Promise<{ queueItems: Flag[]; discardedCount: number }> {
  const [row] = await db.execute(insertFixesAndSelectOpenFlags, {
    agentId,
    fixesJson: JSON.stringify(fixes),
    latestValidTime: getLatestValidTime(),
  });
  const { openFlags = [], validCount = 0, extendedShiftIds = [] } = row ?? {};
  if (extendedShiftIds.length === 0) {
    return { queueItems: openFlags, discardedCount: fixes.length - validCount };
  }

  // A shift that ends later may accept more of the batch.
  for (const shiftId of extendedShiftIds) await refreshShift(db, agentId, shiftId);
  return storeFixes(db, agentId, fixes);
}
