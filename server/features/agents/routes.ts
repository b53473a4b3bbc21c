import { getLocalDayRange } from "@shared/rules/time";
import { listAgentsEndpoint, listLiveAgentsEndpoint } from "@shared/schemas/agents";

import { listAgents } from "./queries";
import { listLiveAgents } from "./service";
import { toSinglePage } from "../../db/pagination";
import { defineRoute } from "../../http/defineRoute";

export const agentRoutes = [
  defineRoute(listAgentsEndpoint, async ({ db, principal }) =>
    toSinglePage(await listAgents(db, getLocalDayRange(Date.now(), principal.timeZone))),
  ),

  defineRoute(listLiveAgentsEndpoint, async ({ db, principal }) =>
    toSinglePage(await listLiveAgents(db, getLocalDayRange(Date.now(), principal.timeZone))),
  ),
];
