import { and, eq, isNotNull, lte, type SQL, sql } from "drizzle-orm";

import { getClaimantId } from "@shared/rules/flagClaim";
import { toTimestamp } from "@shared/rules/time";
import type { assignFlagEndpoint, Flag } from "@shared/schemas/queue";
import type { ActivityType } from "@shared/schemas/timeline";

import { getFlag, isOpenFlag, updateFlags } from "./queries";
import { insertOnce } from "../../db/insertOnce";
import { countRows } from "../../db/rows";
import { activityEvents, flags, users } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import type { RouteContext } from "../../http/defineRoute";
import { createFieldError, HttpError } from "../../http/HttpError";
import { assignedZoneIds } from "../accounts/userFields";

const NO_CLAIM = { assignedTo: null, assignedBy: null, assignedAt: null };

/** Selects the users who can see the flags of `zoneId`. */
export function canWorkInZone(zoneId: string): SQL {
  return sql`(${users.role} = 'supervisor' or ${zoneId} = any(${assignedZoneIds}))`;
}

function getEventType(agentId: string | null, userId: string): ActivityType {
  if (agentId === null) return "release";
  return agentId === userId ? "claim" : "assign";
}

async function requireAssignableAgent(
  db: ScopedDatabase,
  agentId: string,
  zoneId: string,
): Promise<void> {
  if (db.scope.officer) {
    throw new HttpError(403, "forbidden", "An officer's agentId must be their own id");
  }
  const isAssignable = and(
    eq(users.id, agentId),
    users.active,
    isNotNull(users.role),
    canWorkInZone(zoneId),
  );
  if ((await countRows(db, users, isAssignable)) === 0) {
    throw createFieldError({ agentId: "Expected an agent of the flag's zone" });
  }
}

/**
 * Claiming a flag that a colleague holds is 409. A supervisor can assign or release any flag, and an
 * officer releases only their own. A resolved flag is returned unchanged.
 */
export async function assignFlag({
  db,
  principal: { userId },
  params,
  body,
}: RouteContext<typeof assignFlagEndpoint>): Promise<Flag> {
  const { id, agentId } = body;
  const { id: flagId, zoneId } = await getFlag(db, params.id);
  const type = getEventType(agentId, userId);
  const at = toTimestamp(Math.min(Date.now(), body.at ? Date.parse(body.at) : Infinity));
  if (agentId && type === "assign") await requireAssignableAgent(db, agentId, zoneId);

  return db.runTransaction(async (transaction) => {
    await transaction.select({ id: flags.id }, flags, eq(flags.id, flagId)).for("update");
    const flag = await getFlag(transaction, flagId);
    const event = { id, agentId: userId, type, refId: flagId, at };
    if (
      flag.status !== "open" ||
      !(await insertOnce(transaction, activityEvents, event, { ...body, flagId, userId }))
    ) {
      return flag;
    }

    const claimantId = getClaimantId(flag, Date.now()) ?? userId;
    if (claimantId !== userId && type === "claim") {
      throw new HttpError(409, "already_assigned", `Flag ${flagId} is assigned to ${claimantId}`);
    }
    const isOutdated = flag.assignedAt !== null && flag.assignedAt > at;
    if (claimantId !== userId && (db.scope.officer || isOutdated)) return flag;

    const claim = {
      assignedTo: agentId,
      assignedBy: type === "assign" ? userId : null,
      assignedAt: at,
    };
    const [changedFlag = flag] = await updateFlags(
      transaction,
      agentId ? claim : NO_CLAIM,
      eq(flags.id, flagId),
    );
    return changedFlag;
  });
}

/** Releases what the agent had claimed by the time `at`. */
export async function releaseClaims(
  transaction: ScopedDatabase,
  agentId: string,
  at: string,
): Promise<void> {
  await updateFlags(
    transaction.widenToOperator(),
    NO_CLAIM,
    and(isOpenFlag, eq(flags.assignedTo, agentId), lte(flags.assignedAt, at)),
  );
}
