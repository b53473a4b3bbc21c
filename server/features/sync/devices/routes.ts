import { toTimestamp } from "@shared/rules/time";
import { registerDeviceEndpoint } from "@shared/schemas/devices";

import { saveDevice } from "./queries";
import { defineRoute, getWriteStatus } from "../../../http/defineRoute";

export const deviceRoutes = [
  defineRoute(registerDeviceEndpoint, async ({ db, principal, body, response }) => {
    const { userId, sessionId } = principal;
    const device = { ...body, registeredAt: toTimestamp(Date.now()) };
    response.status(getWriteStatus(await saveDevice(db, { ...device, userId, sessionId })));
    return device;
  }),
];
