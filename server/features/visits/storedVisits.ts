import { and, desc, eq, inArray, type SQL } from "drizzle-orm";
import { chunk } from "es-toolkit";

import { listControlledIntervals } from "@shared/rules/controlledHours";
import { getDayRange } from "@shared/rules/time";

import { acquireExclusiveLock } from "../../db/advisoryLocks";
import { requireRow } from "../../db/requireRow";
import { pickColumns } from "../../db/rows";
import { operators, staleVisitDays, zones, zoneVisits } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { addJob, type Job, type ScheduledJob } from "../../jobs/job";
import { loadTimeline } from "../timeline/service";
import { listSuspensions } from "../zones/suspensions";

const MAX_SCHEDULED_DAY_COUNT = 10_000;
const DAYS_PER_JOB = 50;

interface AgentDay {
  agentId: string;
  day: string;
}

function matchAgentDay(
  table: typeof zoneVisits | typeof staleVisitDays,
  { agentId, day }: AgentDay,
): SQL | undefined {
  return and(eq(table.agentId, agentId), eq(table.day, day));
}

async function storeVisits(
  transaction: ScopedDatabase,
  agentDay: AgentDay,
  timeZone: string,
): Promise<void> {
  await acquireExclusiveLock(transaction, `visits:${agentDay.agentId}`);
  // A write that commits after this deletion leaves the day stale.
  const { rowCount } = await transaction.delete(
    staleVisitDays,
    matchAgentDay(staleVisitDays, agentDay),
  );
  if (rowCount === 0) return;

  const dayRange = getDayRange(agentDay.day, timeZone);
  const { visits } = await loadTimeline(transaction, agentDay.agentId, dayRange);
  await transaction.delete(zoneVisits, matchAgentDay(zoneVisits, agentDay));
  if (visits.length === 0) return;

  const suspensions = await listSuspensions(transaction, dayRange.start);
  const visitedZones = await transaction.select(
    pickColumns(zones, ["id", "controlledHours"]),
    zones,
    inArray(
      zones.id,
      visits.map(({ zoneId }) => zoneId),
    ),
  );
  const rows = visitedZones.flatMap((zone) =>
    visits
      .filter(({ zoneId }) => zoneId === zone.id)
      .map(({ start, end }) => {
        const bounds = { startMs: Date.parse(start), endMs: Date.parse(end) + 1 };
        const isControlled =
          listControlledIntervals({ zone, suspensions, timeZone }, bounds).length > 0;
        return { ...agentDay, zoneId: zone.id, startedAt: start, endedAt: end, isControlled };
      }),
  );
  await transaction.insert(zoneVisits, rows);
}

async function listStaleDays(
  db: ScopedDatabase,
  maxDayCount: number,
  condition?: SQL,
): Promise<AgentDay[]> {
  return db
    .select(pickColumns(staleVisitDays, ["agentId", "day"]), staleVisitDays, condition)
    .groupBy(staleVisitDays.day, staleVisitDays.agentId)
    .orderBy(desc(staleVisitDays.day))
    .limit(maxDayCount);
}

async function storeDays(db: ScopedDatabase, agentDays: AgentDay[]): Promise<void> {
  const { timeZone } = await requireRow(db, operators, db.scope.operatorId);
  for (const agentDay of agentDays) {
    await db.runTransaction((transaction) => storeVisits(transaction, agentDay, timeZone));
  }
}

/** Computes the visits of at most `maxDayCount` stale days that match `condition`, newest first. */
export async function refreshVisits(
  db: ScopedDatabase,
  maxDayCount: number,
  condition?: SQL,
): Promise<void> {
  await storeDays(
    db.widenToOperator(),
    await listStaleDays(db.widenToOperator(), maxDayCount, condition),
  );
}

/** Each job is short, and emails run before it. */
export const storeVisitsJob: Job<AgentDay[]> = {
  name: "store_visits",
  priority: 1,
  runJob: ({ db }, agentDays) => storeDays(db, agentDays),
};

export const refreshVisitsJob: ScheduledJob = {
  name: "refresh_visits",
  schedule: "*/15 * * * *",
  runJob: async ({ db }) => {
    const batches = chunk(await listStaleDays(db, MAX_SCHEDULED_DAY_COUNT), DAYS_PER_JOB);
    for (const [index, agentDays] of batches.entries()) {
      await addJob(db, storeVisitsJob, agentDays, { key: String(index) });
    }
  },
};
