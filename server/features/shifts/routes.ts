import { createShiftEventEndpoint, listShiftsEndpoint } from "@shared/schemas/shifts";

import { listRecentShifts, recordShiftEvent } from "./service";
import { toSinglePage } from "../../db/pagination";
import { defineRoute, getWriteStatus } from "../../http/defineRoute";

export const shiftRoutes = [
  defineRoute(createShiftEventEndpoint, async ({ db, principal, body, response }) => {
    response.status(getWriteStatus(await recordShiftEvent(db, principal.userId, body)));
    return body;
  }),

  defineRoute(listShiftsEndpoint, async ({ db, principal }) =>
    toSinglePage(await listRecentShifts(db, principal.userId)),
  ),
];
