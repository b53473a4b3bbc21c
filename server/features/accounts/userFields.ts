import { and, eq, type GetColumnData, isNull, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import { users, zoneAssignments } from "../../db/schema";

const isCurrentAssignment = and(
  eq(zoneAssignments.userId, users.id),
  isNull(zoneAssignments.unassignedAt),
);

export const assignedZoneIds = sql<string[]>`array(
  select ${zoneAssignments.zoneId} from ${zoneAssignments} where ${isCurrentAssignment})`;

/** Selects a `User` from `users`. */
export const userFields = {
  id: users.id,
  operatorId: users.operatorId,
  name: users.name,
  email: users.email,
  role: users.role,
  officerNumber: users.officerNumber,
  zoneIds: assignedZoneIds,
  active: users.active,
  isAdministrator: users.isAdministrator,
};

/** Selects the name of the user whose id is in `userIdColumn`, or NULL for a NULL id. */
export function selectUserName<Column extends PgColumn>(
  userIdColumn: Column,
): SQL<GetColumnData<Column>> {
  return sql`(select ${users.name} from ${users} where ${eq(users.id, userIdColumn)})`;
}
