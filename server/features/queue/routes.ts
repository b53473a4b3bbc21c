import { getLocalDayRange } from "@shared/rules/time";
import {
  getQueueItemEndpoint,
  listQueueItemsEndpoint,
  resolveQueueItemEndpoint,
} from "@shared/schemas/queue";

import { getQueueItem, listOpenItems, listResolvedItems } from "./queries";
import { resolveQueueItem } from "./service";
import { defineRoute } from "../../http/defineRoute";

export const queueRoutes = [
  defineRoute(listQueueItemsEndpoint, ({ db, principal: { timeZone }, query }) => {
    if (query.status === "open") return listOpenItems(db, query.cursor);
    return listResolvedItems(db, getLocalDayRange(Date.now(), timeZone), query.cursor);
  }),

  defineRoute(getQueueItemEndpoint, ({ db, params }) => getQueueItem(db, params.id)),

  defineRoute(resolveQueueItemEndpoint, ({ db, principal, params, body }) =>
    resolveQueueItem(db, { queueItemId: params.id, agentId: principal.userId }, body),
  ),
];
