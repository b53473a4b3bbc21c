import { and, count, eq, gte, isNotNull, isNull, lt, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { groupBy, pick } from "es-toolkit";

import { getTotalMs } from "@shared/rules/agentRoute";
import { isActive, isCounted } from "@shared/rules/chargeState";
import { getReportPeriod } from "@shared/rules/reportRange";
import { type TimeRange, toTimestamp } from "@shared/rules/time";
import type { TeamMember } from "@shared/schemas/patrolReports";
import type { ReportFilter } from "@shared/schemas/reports";

import { pickColumns } from "../../db/rows";
import { charges, checks, flags, users, zoneVisits } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { matchChargeState } from "../charges/stateCondition";
import { closeTimedOutShifts, listShiftsInRange } from "../shifts/service";
import { getDutyPeriods, getWorkPeriods } from "../timeline/dutyPeriods";
import { matchVisits, refreshReportedVisits } from "../visits/coverage";

interface TeamQuery extends ReportFilter {
  period: TimeRange;
}

type Totals = Partial<Omit<TeamMember, "id" | "name">> & { id: string | null };

const NO_TOTALS = {
  onDutyMs: 0,
  checkCount: 0,
  resolutionCount: 0,
  medianResponseMs: null,
  chargeCount: 0,
  cancelledCount: 0,
};

function matchRecords(
  { period, agentId, zoneId }: TeamQuery,
  columns: Record<"at" | "agentId" | "zoneId", PgColumn>,
): SQL | undefined {
  return and(
    gte(columns.at, period.start),
    lt(columns.at, period.end),
    agentId ? eq(columns.agentId, agentId) : undefined,
    zoneId ? eq(columns.zoneId, zoneId) : undefined,
  );
}

function toMilliseconds(interval: SQL): SQL<number> {
  return sql`round(extract(epoch from ${interval}) * 1000)`.mapWith(Number);
}

async function listDutyTotals(db: ScopedDatabase, query: TeamQuery): Promise<Totals[]> {
  if (query.zoneId) {
    await refreshReportedVisits(db, query);
    const onDutyMs = toMilliseconds(sql`sum(${zoneVisits.endedAt} - ${zoneVisits.startedAt})`);
    return db
      .select({ id: zoneVisits.agentId, onDutyMs }, zoneVisits, matchVisits(query))
      .groupBy(zoneVisits.agentId);
  }

  await closeTimedOutShifts(db);
  const shiftsByAgentId = groupBy(
    await listShiftsInRange(db, query.agentId, query.period),
    ({ agentId }) => agentId,
  );
  return Object.entries(shiftsByAgentId).map(([id, shifts]) => ({
    id,
    onDutyMs: getTotalMs(
      getWorkPeriods(getDutyPeriods(shifts, query.period, toTimestamp(Date.now()))),
    ),
  }));
}

async function listCheckTotals(db: ScopedDatabase, query: TeamQuery): Promise<Totals[]> {
  // Checks are indexed by agent and time, so each agent's are counted separately.
  const checkCount =
    sql`${db.select({ checkCount: count() }, checks, and(eq(checks.agentId, users.id), matchRecords(query, checks)))}`.mapWith(
      Number,
    );
  const totals = await db.select({ id: users.id, checkCount }, users);
  return totals.filter((row) => row.checkCount > 0);
}

async function listFlagTotals(db: ScopedDatabase, query: TeamQuery): Promise<Totals[]> {
  const medianResponseMs = toMilliseconds(
    sql`percentile_cont(0.5) within group (order by greatest(${flags.resolvedAt} - ${flags.flaggedAt}, '0'))`,
  );
  const condition = and(
    isNotNull(flags.resolutionId),
    matchRecords(query, { at: flags.resolvedAt, agentId: flags.resolvedBy, zoneId: flags.zoneId }),
  );
  return db
    .select({ id: flags.resolvedBy, resolutionCount: count(), medianResponseMs }, flags, condition)
    .groupBy(flags.resolvedBy);
}

async function listChargeTotals(db: ScopedDatabase, query: TeamQuery): Promise<Totals[]> {
  const countMatches = (condition: SQL | undefined): SQL<number> =>
    sql`count(*) filter (where ${condition})`.mapWith(Number);
  const isCancelled = and(
    matchChargeState((charge) => charge.kind === "charge" && !isActive(charge)),
    isNull(charges.replacedByChargeId),
  );
  const fields = {
    id: charges.agentId,
    chargeCount: countMatches(matchChargeState(isCounted)),
    cancelledCount: countMatches(isCancelled),
  };
  return db
    .select(
      fields,
      charges,
      matchRecords(query, { ...pick(charges, ["agentId", "zoneId"]), at: charges.issuedAt }),
    )
    .groupBy(charges.agentId);
}

/** It is ordered by name, because a ranking by tickets would act as a quota. */
export async function getTeamReport(
  db: ScopedDatabase,
  filter: ReportFilter,
  timeZone: string,
): Promise<TeamMember[]> {
  const query = { ...filter, period: getReportPeriod(filter, timeZone) };
  const totalsById = new Map<string | null, Totals>();
  for (const listTotals of [listDutyTotals, listCheckTotals, listFlagTotals, listChargeTotals]) {
    for (const totals of await listTotals(db, query)) {
      totalsById.set(totals.id, { ...totalsById.get(totals.id), ...totals });
    }
  }

  const members = await db
    .select(pickColumns(users, ["id", "name"]), users)
    .orderBy(users.name, users.id);
  return members
    .filter(({ id }) => totalsById.has(id))
    .map((member) => ({ ...NO_TOTALS, ...totalsById.get(member.id), ...member }));
}
