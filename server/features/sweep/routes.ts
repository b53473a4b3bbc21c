import { getLocalDayRange } from "@shared/rules/time";
import { createPinEndpoint, listPinsEndpoint } from "@shared/schemas/pins";

import { insertPin, listPins } from "./queries";
import { defineRoute, getWriteStatus } from "../../http/defineRoute";
import { requireWritableZone } from "../zones/assignments";

export const pinRoutes = [
  defineRoute(listPinsEndpoint, ({ db, principal, query }) =>
    listPins(db, getLocalDayRange(Date.now(), principal.timeZone), query.cursor),
  ),

  defineRoute(createPinEndpoint, async ({ db, principal, body, response }) => {
    await requireWritableZone(db, body.zoneId, body.createdAt);
    const pin = { ...body, agentId: principal.userId, agentName: principal.userName };
    response.status(getWriteStatus(await insertPin(db, pin)));
    return pin;
  }),
];
