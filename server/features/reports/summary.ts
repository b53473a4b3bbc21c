import { count, gt, sql, type SQL, sum } from "drizzle-orm";
import { groupBy, mapValues, orderBy, partition, pick, sumBy, uniqBy } from "es-toolkit";

import { isActive, isCounted } from "@shared/rules/chargeState";
import { listDays } from "@shared/rules/reportRange";
import { getDayRange } from "@shared/rules/time";
import type { ReportFilter, ReportSummary } from "@shared/schemas/reports";

import { charges, zones } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import type { UserPrincipal } from "../accounts/principals";
import { matchChargeQuery } from "../charges/conditions";
import { getLocalIssueTime } from "../charges/fields";

const GROUP_KEYS = [
  "status",
  "kind",
  "isSuspended",
  "currency",
  "violationCode",
  "violationDescription",
] as const;

interface ChargeGroup extends Pick<typeof charges.$inferSelect, (typeof GROUP_KEYS)[number]> {
  day: string;
  chargeCount: number;
  amountMinor: number;
}

/** One query, so that all totals describe the same charges. The newest day comes first. */
async function listChargeGroups(
  db: ScopedDatabase,
  condition: SQL | undefined,
  timeZone: string,
): Promise<ChargeGroup[]> {
  const groupColumns = pick(charges, GROUP_KEYS);
  const day = sql<string>`${getLocalIssueTime(timeZone)}::date`.as("day");
  const totals = { chargeCount: count(), amountMinor: sum(charges.amountMinor).mapWith(Number) };
  const groups = await db
    .select({ ...groupColumns, ...totals, day }, charges, condition)
    .groupBy(day, ...Object.values(groupColumns));
  // ORDER BY would make PostgreSQL sort every charge before grouping.
  return orderBy(groups, ["day", ...GROUP_KEYS], ["desc", "asc"]);
}

function countCharges(groups: ChargeGroup[] = []): number {
  return sumBy(groups, (group) => group.chargeCount);
}

function sumAmounts(groups: ChargeGroup[]): ReportSummary["amounts"] {
  const groupsByCurrency = groupBy(groups.filter(isCounted), (group) => group.currency);
  return Object.entries(groupsByCurrency).map(([currency, currencyGroups]) => ({
    currency,
    amountMinor: sumBy(currencyGroups, (group) => group.amountMinor),
  }));
}

function countByDay(groups: ChargeGroup[], { from, to }: ReportFilter): ReportSummary["days"] {
  const groupsByDay = groupBy(groups, (group) => group.day);
  return listDays({ from, to }).map((day) => ({
    day,
    chargeCount: countCharges(groupsByDay[day]),
  }));
}

/** A code whose description was edited appears once, with the description of its first group. */
function countByViolation(groups: ChargeGroup[]): ReportSummary["violations"] {
  const groupsByCode = groupBy(groups, (group) => group.violationCode);
  const violations = uniqBy(groups, (group) => group.violationCode).map((group) => ({
    ...pick(group, ["violationCode", "violationDescription"]),
    chargeCount: countCharges(groupsByCode[group.violationCode]),
  }));
  return orderBy(violations, ["chargeCount", "violationCode"], ["desc", "asc"]);
}

export async function getReportSummary(
  db: ScopedDatabase,
  filter: ReportFilter,
  principal: UserPrincipal,
): Promise<ReportSummary> {
  const { timeZone } = principal;
  const isArchivedSince = gt(zones.archivedAt, getDayRange(filter.from, timeZone).start);
  const [warningGroups, groups] = partition(
    await listChargeGroups(db, matchChargeQuery(filter, principal), timeZone),
    ({ kind }) => kind === "warning",
  );
  const groupsByStatus = groupBy(groups, (group) => group.status);
  return {
    warningCount: countCharges(warningGroups.filter(isActive)),
    chargeCount: countCharges(groups),
    countsByStatus: mapValues(groupsByStatus, countCharges),
    amounts: sumAmounts(groups),
    archivedZones: await db
      .select({ id: zones.id, name: zones.name }, zones, isArchivedSince)
      .orderBy(zones.name),
    days: countByDay(groups, filter),
    violations: countByViolation(groups),
  };
}
