import { getDayRange, getLocalDay, type TimeRange } from "@shared/rules/time";
import { listAgentsEndpoint, listLiveAgentsEndpoint } from "@shared/schemas/agents";
import type { Page } from "@shared/schemas/common";
import { getTimelineEndpoint } from "@shared/schemas/timeline";

import { listAgents } from "./queries";
import { getTimeline, listLiveAgents } from "./service";
import { defineRoute } from "../../http/defineRoute";

function getTodayRange(timeZone: string): TimeRange {
  return getDayRange(getLocalDay(Date.now(), timeZone), timeZone);
}

function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, cursor: null, hasMore: false };
}

export const agentRoutes = [
  defineRoute(listAgentsEndpoint, async ({ db, principal }) =>
    toSinglePage(await listAgents(db, getTodayRange(principal.timeZone))),
  ),

  defineRoute(listLiveAgentsEndpoint, async ({ db, principal }) =>
    toSinglePage(await listLiveAgents(db, getTodayRange(principal.timeZone))),
  ),

  defineRoute(getTimelineEndpoint, ({ db, principal, params, query }) =>
    getTimeline(db, params.id, getDayRange(query.day, principal.timeZone)),
  ),
];
