import { createShiftEventEndpoint } from "@shared/schemas/shifts";

import { insertOnce } from "../../db/insertOnce";
import { activityEvents } from "../../db/schema";
import { defineRoute, getWriteStatus } from "../../http/defineRoute";

export const shiftRoutes = [
  defineRoute(createShiftEventEndpoint, async ({ db, principal, body, response }) => {
    const isFirstWrite = await insertOnce(db, activityEvents, {
      ...body,
      agentId: principal.userId,
    });
    response.status(getWriteStatus(isFirstWrite));
    return body;
  }),
];
