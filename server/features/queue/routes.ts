import { and, eq } from "drizzle-orm";

import { getLocalDayRange } from "@shared/rules/time";
import {
  assignFlagEndpoint,
  getFlagEndpoint,
  listFlagsEndpoint,
  resolveFlagEndpoint,
  setOutcomeReasonEndpoint,
} from "@shared/schemas/queue";

import { assignFlag } from "./claims";
import { getFlag, listOpenFlags, listResolvedFlags, updateFlags } from "./queries";
import { resolveFlag } from "./service";
import { flags } from "../../db/schema";
import { defineRoute } from "../../http/defineRoute";

export const queueRoutes = [
  defineRoute(listFlagsEndpoint, ({ db, principal: { timeZone }, query }) => {
    if (query.status === "open") return listOpenFlags(db, query.cursor);
    return listResolvedFlags(db, getLocalDayRange(Date.now(), timeZone), query.cursor);
  }),

  defineRoute(getFlagEndpoint, ({ db, params }) => getFlag(db, params.id)),

  defineRoute(assignFlagEndpoint, assignFlag),

  defineRoute(setOutcomeReasonEndpoint, async ({ db, principal, params, body }) => {
    const isOwnOutcome = and(
      eq(flags.id, params.id),
      eq(flags.resolvedBy, principal.userId),
      eq(flags.outcome, "authorised"),
    );
    await db.runTransaction((transaction) =>
      updateFlags(transaction, { outcomeReason: body.reason }, isOwnOutcome),
    );
    return getFlag(db, params.id);
  }),

  defineRoute(resolveFlagEndpoint, ({ db, principal, params, body }) =>
    resolveFlag(db, { flagId: params.id, agentId: principal.userId }, body),
  ),
];
