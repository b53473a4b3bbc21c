import { and, between, eq } from "drizzle-orm";

import { getDayRange } from "@shared/rules/time";
import {
  getTimelineEndpoint,
  listAgentChecksEndpoint,
  MAX_LISTED_CHECK_COUNT,
} from "@shared/schemas/timeline";

import { getTimeline } from "./service";
import { requireRow } from "../../db/requireRow";
import { pickColumns } from "../../db/rows";
import { checks, users } from "../../db/schema";
import { defineRoute } from "../../http/defineRoute";

export const timelineRoutes = [
  defineRoute(getTimelineEndpoint, ({ db, principal, params, query }) =>
    getTimeline(db, params.id, getDayRange(query.day, principal.timeZone)),
  ),

  defineRoute(listAgentChecksEndpoint, async ({ db, params, query: { start, end } }) => {
    await requireRow(db, users, params.id);
    const items = await db
      .select(
        pickColumns(checks, ["id", "plate", "verdict", "at", "lat", "lng"]),
        checks,
        and(eq(checks.agentId, params.id), between(checks.at, start, end)),
      )
      .orderBy(eq(checks.verdict, "authorised"), checks.at)
      .limit(MAX_LISTED_CHECK_COUNT);
    return { items };
  }),
];
