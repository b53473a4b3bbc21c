import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import * as schema from "./schema";

/** The rows that a request may read and change. */
export type AccessScope =
  /** A supervisor, an administrator or an API key: every row of the operator. */
  | { operatorId: string; officer: null }
  | { operatorId: string; officer: { userId: string; zoneIds: string[] } };

export type OperatorTable = PgTable & { operatorId: PgColumn };
export type ScopedTable = OperatorTable | typeof schema.operators;

/** An `AccessScope` as SQL parameters. `userId` and `zoneIds` are NULL unless it is an officer's. */
interface ScopeParameters {
  operatorId: SQLWrapper;
  userId: SQLWrapper;
  zoneIds: SQLWrapper;
}

/** Selects the rows of `table` that an officer can access. A table without a case has none. */
function getOfficerCondition(table: ScopedTable, parameters: ScopeParameters): SQL {
  const isOwn = (column: PgColumn): SQL => sql`${column} = ${parameters.userId}`;
  const isAssigned = (column: PgColumn): SQL => sql`${column} = any(${parameters.zoneIds})`;
  const coversAssigned = (row: Record<"coversAllZones" | "zoneIds", PgColumn>): SQL =>
    sql`${row.coversAllZones} or ${row.zoneIds} && ${parameters.zoneIds}`;
  const hasAccessibleCharge = (column: PgColumn): SQL =>
    sql`exists (select from ${schema.charges} where ${schema.charges.id} = ${column}
      and (${getOfficerCondition(schema.charges, parameters)}))`;

  switch (table) {
    case schema.operators:
    case schema.violationCodes:
      return sql`true`;
    case schema.users:
      return isOwn(schema.users.id);
    case schema.sessions:
      return isOwn(schema.sessions.userId);
    case schema.devices:
      return isOwn(schema.devices.userId);
    case schema.zoneAssignments:
      return isOwn(schema.zoneAssignments.userId);
    case schema.activityEvents:
      return isOwn(schema.activityEvents.agentId);
    case schema.shifts:
      return isOwn(schema.shifts.agentId);
    case schema.agentLocations:
      return isOwn(schema.agentLocations.agentId);
    case schema.zones:
      return isAssigned(schema.zones.id);
    case schema.paymentSessions:
      return isAssigned(schema.paymentSessions.zoneId);
    case schema.flags:
      return isAssigned(schema.flags.zoneId);
    case schema.zoneVisits:
      return isAssigned(schema.zoneVisits.zoneId);
    case schema.permits:
      return coversAssigned(schema.permits);
    case schema.whitelistEntries:
      return coversAssigned(schema.whitelistEntries);
    case schema.suspensions:
      return coversAssigned(schema.suspensions);
    case schema.sweepPins:
      return sql`${isOwn(schema.sweepPins.agentId)} or ${isAssigned(schema.sweepPins.zoneId)}`;
    case schema.checks:
      return sql`${isOwn(schema.checks.agentId)} or ${isAssigned(schema.checks.zoneId)}`;
    case schema.observations:
      return sql`${isOwn(schema.observations.agentId)} or ${isAssigned(schema.observations.zoneId)}`;
    case schema.charges:
      return sql`${isOwn(schema.charges.agentId)} or ${isAssigned(schema.charges.zoneId)}`;
    case schema.chargePrints:
      return hasAccessibleCharge(schema.chargePrints.chargeId);
    case schema.reviews:
      return hasAccessibleCharge(schema.reviews.chargeId);
    default:
      return sql`false`;
  }
}

/**
 * `coalesce` hides the officer's condition from the planner. A query's own conditions usually imply
 * it, and counting it twice underestimates the rows so far that a sort replaces an index scan.
 */
export function getScopeCondition(table: ScopedTable, parameters: ScopeParameters): SQL {
  const operatorColumn = "operatorId" in table ? table.operatorId : table.id;
  return sql`${operatorColumn} = ${parameters.operatorId}
    and (${parameters.userId}::uuid is null or coalesce(${getOfficerCondition(table, parameters)}, false))`;
}
