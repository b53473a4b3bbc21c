import { and, eq, gte, inArray, isNotNull, lt, type SQL, sql } from "drizzle-orm";

import { DAY_MS, toTimestamp } from "@shared/rules/time";

import { eraseCharges } from "./eraseCharges";
import { requireRow } from "../../db/requireRow";
import { getIds } from "../../db/rows";
import {
  agentLocations,
  charges,
  checks,
  disputes,
  operators,
  reviews,
  users,
} from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import type { ScheduledJob } from "../../jobs/job";
import type { CaseTable } from "../cases/queries";
import { isUnerasedCharge, isUnpaid } from "../charges/conditions";
import type { PhotoContext } from "../photos/service";

const BATCH_SIZE = 200;

function hasOpenCase(table: CaseTable): SQL {
  return sql`exists (select from ${table} where ${and(eq(table.chargeId, charges.id), eq(table.status, "open"))})`;
}

const isClosedCharge = sql`(${isUnpaid}) is not true and ${charges.refundDueMinor} = 0
  and not ${hasOpenCase(disputes)} and not ${hasOpenCase(reviews)}`;

function getCutoff(dayCount: number): string {
  return toTimestamp(Date.now() - dayCount * DAY_MS);
}

async function deleteOldPositions(db: ScopedDatabase, cutoff: string): Promise<void> {
  // Both tables are indexed by agent and time.
  for (const { id } of await db.select({ id: users.id }, users)) {
    await db.delete(
      agentLocations,
      and(eq(agentLocations.agentId, id), lt(agentLocations.at, cutoff)),
    );
    await db.update(
      checks,
      { lat: null, lng: null },
      and(eq(checks.agentId, id), lt(checks.at, cutoff), isNotNull(checks.lat)),
    );
  }
}

async function eraseOldCharges(context: PhotoContext, cutoff: string): Promise<void> {
  const hasNoLaterDecision = sql`not exists (select from ${disputes} where ${and(eq(disputes.chargeId, charges.id), gte(disputes.decidedAt, cutoff))})`;
  const isExpired = and(
    lt(charges.issuedAt, cutoff),
    isUnerasedCharge,
    isClosedCharge,
    hasNoLaterDecision,
  );
  const rows = await context.db.select({ id: charges.id }, charges, isExpired).limit(BATCH_SIZE);
  if (rows.length === 0) return;
  await eraseCharges(context, and(inArray(charges.id, getIds(rows)), isExpired));
  return eraseOldCharges(context, cutoff);
}

/** Applies the operator's retention periods. Without them it deletes nothing. */
export const retentionJob: ScheduledJob = {
  name: "apply_retention",
  schedule: "10 3 * * *",
  runJob: async (context) => {
    const { locationRetentionDays, chargeRetentionDays } = await requireRow(
      context.db,
      operators,
      context.db.scope.operatorId,
    );
    if (locationRetentionDays !== null) {
      await deleteOldPositions(context.db, getCutoff(locationRetentionDays));
    }
    if (chargeRetentionDays !== null) {
      await eraseOldCharges(context, getCutoff(chargeRetentionDays));
    }
  },
};
