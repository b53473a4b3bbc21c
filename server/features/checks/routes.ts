import { getVehicleEndpoint } from "@shared/schemas/vehicles";

import { getVehicleRecords } from "./queries";
import { defineRoute } from "../../http/defineRoute";

export const vehicleRoutes = [
  defineRoute(getVehicleEndpoint, ({ db, params, query }) =>
    getVehicleRecords(db, params.plate, query.zoneId ?? null),
  ),
];
