import { getDayRange } from "@shared/rules/time";
import { getTimelineEndpoint } from "@shared/schemas/timeline";

import { getTimeline } from "./service";
import { defineRoute } from "../../http/defineRoute";

export const timelineRoutes = [
  defineRoute(getTimelineEndpoint, ({ db, principal, params, query }) =>
    getTimeline(db, params.id, getDayRange(query.day, principal.timeZone)),
  ),
];
