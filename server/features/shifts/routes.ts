import { createShiftEventEndpoint, listShiftsEndpoint } from "@shared/schemas/shifts";

import { listLatestShifts, toShift } from "./queries";
import { listRecentShifts, recordShiftEvent } from "./service";
import { toSinglePage } from "../../db/pagination";
import { defineRoute, getWriteStatus } from "../../http/defineRoute";

export const shiftRoutes = [
  defineRoute(createShiftEventEndpoint, async ({ db, principal, body, response }) => {
    response.status(getWriteStatus(await recordShiftEvent(db, principal.userId, body)));
    const [latestShift] = await listLatestShifts(db, principal.userId, 1);
    return { ...body, latestShift: latestShift ? toShift(latestShift) : null };
  }),

  defineRoute(listShiftsEndpoint, async ({ db, principal }) =>
    toSinglePage(await listRecentShifts(db, principal.userId)),
  ),
];
