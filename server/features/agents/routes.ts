import { getLocalDayRange } from "@shared/rules/time";
import {
  listAgentsEndpoint,
  listAssignableAgentsEndpoint,
  listLiveAgentsEndpoint,
} from "@shared/schemas/agents";

import { listAgents } from "./queries";
import { listLiveAgents } from "./service";
import { toSinglePage } from "../../db/pagination";
import { getIds } from "../../db/rows";
import { users } from "../../db/schema";
import { defineRoute } from "../../http/defineRoute";
import { canWorkInZone } from "../queue/claims";
import { getFlag } from "../queue/queries";

export const agentRoutes = [
  defineRoute(listAgentsEndpoint, async ({ db, principal }) =>
    toSinglePage(await listAgents(db, getLocalDayRange(Date.now(), principal.timeZone))),
  ),

  defineRoute(listLiveAgentsEndpoint, async ({ db, principal }) =>
    toSinglePage(await listLiveAgents(db, getLocalDayRange(Date.now(), principal.timeZone))),
  ),

  defineRoute(listAssignableAgentsEndpoint, async ({ db, principal, params }) => {
    const { zoneId } = await getFlag(db, params.id);
    const userIds = new Set(
      getIds(await db.select({ id: users.id }, users, canWorkInZone(zoneId))),
    );
    const agents = await listLiveAgents(db, getLocalDayRange(Date.now(), principal.timeZone));
    return toSinglePage(
      agents.filter(({ agentId, breakStartedAt }) => userIds.has(agentId) && !breakStartedAt),
    );
  }),
];
