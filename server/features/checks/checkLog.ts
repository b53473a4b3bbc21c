import { and, desc, eq, isNotNull, lt, sql } from "drizzle-orm";
import { compact, difference, uniq } from "es-toolkit";

import { DAY_MS, toTimestamp } from "@shared/rules/time";
import {
  CHECK_PLATE_RETENTION_DAYS,
  type CheckRecord,
  type ShiftCheckCount,
} from "@shared/schemas/checks";

import { checks, flags, shifts } from "../../db/schema";
import { CURRENT_TIME } from "../../db/schema/columns";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import {
  defineStatement,
  type Placeholders,
  scopeOperatorId,
  scopeTable,
} from "../../db/statements";
import { HttpError } from "../../http/HttpError";
import type { ScheduledJob } from "../../jobs/job";
import { isOpenFlag, updateFlags } from "../queue/queries";
import { getLatestValidTime } from "../shifts/service";
import { requireWritableZone } from "../zones/assignments";

/** Enough for the shifts of one day. */
const COUNTED_SHIFT_COUNT = 5;

/** Returns the open flags of the checked vehicles. */
const insertChecks = defineStatement(
  "insert_checks",
  ({
    agentId,
    checksJson,
    latestValidTime,
  }: Placeholders<{ agentId: string; checksJson: string; latestValidTime: string }>) =>
    sql<{
      flagId: string;
      checkedAt: string;
    }>`with inserted_checks as (insert into ${checks} (id, operator_id, agent_id, zone_id, plate, verdict, source, at, lat, lng)
      select id, ${scopeOperatorId}::uuid, ${agentId}::uuid, "zoneId", plate, verdict, source,
        case when at > ${latestValidTime} then ${CURRENT_TIME} else at end, lat, lng
      from json_to_recordset(${checksJson}) as new_checks(id uuid, "zoneId" uuid, plate text,
        verdict verdict, source check_source, at timestamptz, lat float8, lng float8)
      order by id
      on conflict do nothing
      returning plate, zone_id, at)
    select ${flags.id} as "flagId", max(inserted_checks.at) as "checkedAt"
    from inserted_checks join ${scopeTable(flags)} using (plate)
    where ${isOpenFlag} and ${flags.flaggedAt} < inserted_checks.at
      and ${flags.zoneId} = coalesce(inserted_checks.zone_id, ${flags.zoneId})
    group by 1 order by 1`,
);

const selectCheckCounts = defineStatement(
  "select_shift_check_counts",
  ({ agentId }: Placeholders<{ agentId: string }>) =>
    sql<ShiftCheckCount>`select shift.id, shift.started_at as "startedAt",
        (select count(*)::int from ${scopeTable(checks)}
          where ${checks.agentId} = ${agentId} and ${checks.at} >= shift.started_at
            and ${checks.at} < shift.next_started_at) as "checkCount"
      from (
        select ${shifts.id}, ${shifts.startedAt},
          lag(${shifts.startedAt}, 1, 'infinity') over (order by ${desc(shifts.startedAt)})
            as next_started_at
        from ${scopeTable(shifts)} where ${eq(shifts.agentId, agentId)}
        order by ${desc(shifts.startedAt)} limit ${sql.raw(String(COUNTED_SHIFT_COUNT))}
      ) shift`,
);

/** Returns the reason for each of `zoneIds` in which the user can have made no check. */
async function findZoneErrors(
  db: ScopedDatabase,
  zoneIds: string[],
): Promise<Map<string, HttpError>> {
  const errorsByZoneId = new Map<string, HttpError>();
  for (const zoneId of difference(zoneIds, db.scope.officer?.zoneIds ?? [])) {
    try {
      await requireWritableZone(db, zoneId, toTimestamp(Date.now()));
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      errorsByZoneId.set(zoneId, error);
    }
  }
  return errorsByZoneId;
}

/**
 * Stores those of `records` whose id is new. One that is dated in the future gets the current time.
 * A zone that was never the user's is an error, which is thrown after the other records are stored.
 */
export async function storeChecks(
  db: ScopedDatabase,
  agentId: string,
  records: CheckRecord[],
): Promise<void> {
  const errorsByZoneId = await findZoneErrors(
    db,
    uniq(compact(records.map(({ zoneId }) => zoneId))),
  );
  const validRecords = records.filter(
    ({ zoneId }) => zoneId === null || !errorsByZoneId.has(zoneId),
  );
  const checkedFlags = await db.execute(insertChecks, {
    agentId,
    checksJson: JSON.stringify(validRecords),
    latestValidTime: getLatestValidTime(),
  });
  for (const { flagId, checkedAt } of checkedFlags) {
    await updateFlags(
      db,
      { checkedAt: sql`greatest(${flags.checkedAt}, ${checkedAt})` },
      eq(flags.id, flagId),
    );
  }

  const [error] = errorsByZoneId.values();
  if (error) throw error;
}

/** Newest shift first. A check counts towards the last shift that started before it. */
export function listCheckCounts(db: ScopedDatabase, agentId: string): Promise<ShiftCheckCount[]> {
  return db.execute(selectCheckCounts, { agentId });
}

export const removeCheckPlatesJob: ScheduledJob = {
  name: "remove_check_plates",
  schedule: "40 * * * *",
  runJob: async ({ db }) => {
    const cutoff = toTimestamp(Date.now() - CHECK_PLATE_RETENTION_DAYS * DAY_MS);
    await db.update(checks, { plate: null }, and(isNotNull(checks.plate), lt(checks.at, cutoff)));
  },
};
