import { and, eq, gte, isNotNull, isNull, or, sql } from "drizzle-orm";
import { pick } from "es-toolkit";

import { getOverviewEndpoint, getReferenceDataEndpoint } from "@shared/schemas/console/overview";

import { countRows } from "../../db/rows";
import { apiKeys, emails, permits, flags, users, violationCodes, zones } from "../../db/schema";
import { canUseClient } from "../../features/accounts/principals";
import { assignedZoneIds } from "../../features/accounts/userFields";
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

export const overviewRoutes = [
  defineRoute(getOverviewEndpoint, async ({ db }) => ({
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
