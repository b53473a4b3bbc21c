import { and, count, eq, gte, isNotNull, isNull, or, sql } from "drizzle-orm";
import { pick } from "es-toolkit";

import { isCounted } from "@shared/rules/chargeState";
import { addCalendarDays, getDayRange, getLocalDay } from "@shared/rules/time";
import {
  getOverviewEndpoint,
  getReferenceDataEndpoint,
  type Overview,
  OVERVIEW_DAY_COUNT,
} from "@shared/schemas/console/overview";

import { countRows } from "../../db/rows";
import {
  apiKeys,
  charges,
  disputes,
  emails,
  flags,
  permits,
  users,
  violationCodes,
  zones,
} from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { canUseClient } from "../../features/accounts/principals";
import { assignedZoneIds } from "../../features/accounts/userFields";
import { countOpenCases } from "../../features/cases/queries";
import { isUnpaid } from "../../features/charges/conditions";
import { getLocalIssueTime } from "../../features/charges/fields";
import { matchChargeState } from "../../features/charges/stateCondition";
import { defineRoute } from "../../http/defineRoute";
import { hasFailedAttempt } from "../../mail/emailQueue";

const canPatrol = and(
  canUseClient("phone"),
  or(eq(users.role, "supervisor"), sql`cardinality(${assignedZoneIds}) > 0`),
);

const zoneNameFields = {
  id: zones.id,
  name: zones.name,
  isArchived: sql<boolean>`${zones.archivedAt} is not null`,
};
const codeNameFields = pick(violationCodes, ["id", "code", "description"]);

async function listDayTotals(db: ScopedDatabase, timeZone: string): Promise<Overview["days"]> {
  const firstDay = addCalendarDays(getLocalDay(Date.now(), timeZone), 1 - OVERVIEW_DAY_COUNT);
  const day = sql<string>`${getLocalIssueTime(timeZone)}::date`.as("day");
  const fields = {
    day,
    chargeCount: count(),
    paidMinor: sql<number>`sum(${charges.paidMinor})`.mapWith(Number),
    outstandingMinor:
      sql<number>`coalesce(sum(${charges.amountMinor} - ${charges.paidMinor}) filter (where ${isUnpaid}), 0)`.mapWith(
        Number,
      ),
  };
  const isRecent = gte(charges.issuedAt, getDayRange(firstDay, timeZone).start);
  return db.select(fields, charges, and(isRecent, matchChargeState(isCounted))).groupBy(day);
}

export const overviewRoutes = [
  defineRoute(getOverviewEndpoint, async ({ db, principal }) => ({
    days: await listDayTotals(db, principal.timeZone),
    openDisputeCount: await countOpenCases(db, disputes),
    zoneCount: await countRows(db, zones, isNull(zones.archivedAt)),
    violationCodeCount: await countRows(db, violationCodes, isNull(violationCodes.archivedAt)),
    agentCount: await countRows(db, users, canPatrol),
    permitCount: await countRows(
      db,
      permits,
      and(isNull(permits.archivedAt), gte(permits.validTo, sql`now()`)),
    ),
    openFlagCount: await countRows(db, flags, eq(flags.status, "open")),
    apiKeyCount: await countRows(db, apiKeys, isNull(apiKeys.revokedAt)),
    failedEmailCount: await countRows(db, emails, hasFailedAttempt),
  })),

  defineRoute(getReferenceDataEndpoint, async ({ db }) => ({
    zones: await db.select(zoneNameFields, zones).orderBy(zones.name),
    users: await db.select({ id: users.id, name: users.name }, users).orderBy(users.name),
    violationCodes: await db
      .select(codeNameFields, violationCodes, isNull(violationCodes.archivedAt))
      .orderBy(violationCodes.code),
    archivedViolationCodes: await db.select(
      codeNameFields,
      violationCodes,
      isNotNull(violationCodes.archivedAt),
    ),
  })),
];
