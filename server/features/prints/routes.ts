import { createPrintEndpoint } from "@shared/schemas/chargePrints";

import { insertPrint } from "./queries";
import { requireRow } from "../../db/requireRow";
import { charges } from "../../db/schema";
import { defineRoute, getWriteStatus } from "../../http/defineRoute";

export const printRoutes = [
  defineRoute(createPrintEndpoint, async ({ db, principal, params, body, response }) => {
    await requireRow(db, charges, params.id);
    const print = { ...body, chargeId: params.id };
    response.status(getWriteStatus(await insertPrint(db, principal.userId, print)));
    return print;
  }),
];
