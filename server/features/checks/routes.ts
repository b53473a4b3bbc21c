import { json } from "express";

import { createChecksEndpoint, getCheckCountsEndpoint } from "@shared/schemas/checks";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";

import { listCheckCounts, storeChecks } from "./checkLog";
import { getVehicleRecords } from "./queries";
import { defineRoute } from "../../http/defineRoute";

export const checkRoutes = [
  defineRoute(getVehicleEndpoint, ({ db, params, query }) =>
    getVehicleRecords(db, params.plate, query.zoneId ?? null),
  ),

  defineRoute(
    createChecksEndpoint,
    async ({ db, principal, body }) => {
      await storeChecks(db, principal.userId, body.checks);
      return { shifts: await listCheckCounts(db, principal.userId) };
    },
    { bodyParser: json({ limit: "250kb" }), batchField: "checks" },
  ),

  defineRoute(getCheckCountsEndpoint, async ({ db, principal }) => ({
    shifts: await listCheckCounts(db, principal.userId),
  })),
];
