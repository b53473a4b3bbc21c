import { getLocalDayRange } from "@shared/rules/time";
import { listAgentsEndpoint, listLiveAgentsEndpoint } from "@shared/schemas/agents";
import type { Page } from "@shared/schemas/common";

import { listAgents } from "./queries";
import { listLiveAgents } from "./service";
import { defineRoute } from "../../http/defineRoute";

function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, cursor: null, hasMore: false };
}

export const agentRoutes = [
  defineRoute(listAgentsEndpoint, async ({ db, principal }) =>
    toSinglePage(await listAgents(db, getLocalDayRange(Date.now(), principal.timeZone))),
  ),

  defineRoute(listLiveAgentsEndpoint, async ({ db, principal }) =>
    toSinglePage(await listLiveAgents(db, getLocalDayRange(Date.now(), principal.timeZone))),
  ),
];
