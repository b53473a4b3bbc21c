import type { RecordListName } from "@shared/schemas/sync";

import type { UserPrincipal } from "../../accounts/principals";

/**
 * The operator's users whose scope includes a change. The object form is the supervisors, the
 * officers of `zoneIds` and the users `userIds`.
 */
export type Audience = "everyone" | "supervisors" | { zoneIds?: string[]; userIds?: string[] };

/** The fields that limit a record to some officers, as in `db/accessScope.ts`. */
export interface ScopedRecord {
  id: string;
  zoneId?: string;
  zoneIds?: string[];
  coversAllZones?: boolean;
  agentId?: string;
}

export function getRecordAudience(list: RecordListName, record: ScopedRecord): Audience {
  const { id, zoneId, zoneIds, agentId } = record;
  if (list === "zones") return { zoneIds: [id] };
  if (zoneIds) return record.coversAllZones ? "everyone" : { zoneIds };
  if (zoneId) return { zoneIds: [zoneId], userIds: agentId ? [agentId] : [] };
  return agentId ? { userIds: [agentId] } : "everyone";
}

export function getUserTopic(userId: string): string {
  return `user:${userId}`;
}

function getZoneTopic(zoneId: string): string {
  return `zone:${zoneId}`;
}

/** A change reaches the users who subscribe to at least one of its topics. */
export function getAudienceTopics(operatorId: string, audience: Audience): string[] {
  if (audience === "everyone") return [`operator:${operatorId}`];
  if (audience === "supervisors") return [`supervisors:${operatorId}`];
  const { zoneIds = [], userIds = [] } = audience;
  return [`supervisors:${operatorId}`, ...zoneIds.map(getZoneTopic), ...userIds.map(getUserTopic)];
}

export function getSubscribedTopics({
  userId,
  role,
  operatorId,
  zoneIds,
}: UserPrincipal): string[] {
  const roleTopics =
    role === "supervisor" ? [`supervisors:${operatorId}`] : zoneIds.map(getZoneTopic);
  return [`operator:${operatorId}`, getUserTopic(userId), ...roleTopics];
}
