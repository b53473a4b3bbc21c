import { createPrintEndpoint } from "@shared/schemas/chargePrints";

import { insertPrint } from "./queries";
import { requireRow } from "../../../db/requireRow";
import { charges } from "../../../db/schema";
import { defineRoute, getWriteStatus } from "../../../http/defineRoute";
import { requireZoneAccessAt } from "../../zones/assignments";

export const printRoutes = [
  defineRoute(createPrintEndpoint, async ({ db, principal, params, body, response }) => {
    const { agentId, zoneId, issuedAt } = await requireRow(
      db.widenToOperator(),
      charges,
      params.id,
    );
    if (agentId !== principal.userId) {
      await requireZoneAccessAt(db, { zoneId, createdAt: issuedAt }, body.printedAt);
    }
    const print = { ...body, chargeId: params.id };
    response.status(getWriteStatus(await insertPrint(db, principal.userId, print)));
    return print;
  }),
];
