import { getLocalDayRange } from "@shared/rules/time";
import { getFlagEndpoint, listFlagsEndpoint, resolveFlagEndpoint } from "@shared/schemas/queue";

import { getFlag, listOpenFlags, listResolvedFlags } from "./queries";
import { resolveFlag } from "./service";
import { defineRoute } from "../../http/defineRoute";

export const queueRoutes = [
  defineRoute(listFlagsEndpoint, ({ db, principal: { timeZone }, query }) => {
    if (query.status === "open") return listOpenFlags(db, query.cursor);
    return listResolvedFlags(db, getLocalDayRange(Date.now(), timeZone), query.cursor);
  }),

  defineRoute(getFlagEndpoint, ({ db, params }) => getFlag(db, params.id)),

  defineRoute(resolveFlagEndpoint, ({ db, principal, params, body }) =>
    resolveFlag(db, { flagId: params.id, agentId: principal.userId }, body),
  ),
];
