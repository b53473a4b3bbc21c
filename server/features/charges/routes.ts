import { createVoidRequestEndpoint } from "@shared/schemas/chargeReviews";
import {
  cancelChargeEndpoint,
  createChargeEndpoint,
  getChargeEndpoint,
  listChargesEndpoint,
  reportClockChangeEndpoint,
} from "@shared/schemas/charges";

import { getCharge, listCharges, requireOwnCharge } from "./queries";
import { createCharge } from "./service";
import { defineRoute, getWriteStatus } from "../../http/defineRoute";
import { cancelOnRequest } from "../cases/cancelCharge";
import { insertVoidRequest, openReview } from "../cases/reviews/openReview";
import { getReview } from "../cases/reviews/queries";

export const chargeRoutes = [
  defineRoute(createChargeEndpoint, async ({ db, principal, body, response }) => {
    response.status(getWriteStatus(await createCharge(db, principal.userId, body)));
    return getCharge(db, body.id);
  }),

  defineRoute(listChargesEndpoint, ({ db, principal, query }) => listCharges(db, principal, query)),

  defineRoute(getChargeEndpoint, ({ db, params }) => getCharge(db, params.id)),

  defineRoute(createVoidRequestEndpoint, async ({ db, principal, params, body, response }) => {
    await requireOwnCharge(db, params.id, principal.userId);
    response.status(getWriteStatus(await insertVoidRequest(db, params.id, body)));
    return getReview(db, body.id);
  }),

  defineRoute(cancelChargeEndpoint, async (context) => {
    await cancelOnRequest(context);
    return getCharge(context.db, context.params.id);
  }),

  defineRoute(reportClockChangeEndpoint, async ({ db, principal, params }) => {
    await requireOwnCharge(db, params.id, principal.userId);
    await openReview(db, params.id, "clock_changed");
    return getCharge(db, params.id);
  }),
];
