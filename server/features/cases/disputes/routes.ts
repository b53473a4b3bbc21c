import {
  decideDisputeEndpoint,
  getDisputeEndpoint,
  listDisputesEndpoint,
} from "@shared/schemas/disputes";

import { getDisputeDetail, listDisputes } from "./queries";
import { disputes } from "../../../db/schema";
import { defineRoute } from "../../../http/defineRoute";
import { decideCase } from "../decideCase";

export const disputeRoutes = [
  defineRoute(listDisputesEndpoint, ({ db, query }) => listDisputes(db, query)),

  defineRoute(getDisputeEndpoint, ({ db, params }) => getDisputeDetail(db, params.id)),

  defineRoute(decideDisputeEndpoint, async (context) => {
    await decideCase(context, disputes);
    return getDisputeDetail(context.db, context.params.id);
  }),
];
