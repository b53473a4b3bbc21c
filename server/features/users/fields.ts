import { and, eq, isNull, sql } from "drizzle-orm";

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
  zoneIds: assignedZoneIds,
  active: users.active,
  isAdministrator: users.isAdministrator,
};
