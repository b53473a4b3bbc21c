import {
  decideDisputeEndpoint,
  getDisputeEndpoint,
  getDisputePhotoEndpoint,
  listDisputesEndpoint,
} from "@shared/schemas/disputes";

import { getDisputeDetail, listDisputes, listStatements } from "./queries";
import { disputes } from "../../../db/schema";
import { defineRoute } from "../../../http/defineRoute";
import { sendPhoto } from "../../photos/sendPhoto";
import { decideCase } from "../decideCase";

export const disputeRoutes = [
  defineRoute(listDisputesEndpoint, ({ db, query }) => listDisputes(db, query)),

  defineRoute(getDisputeEndpoint, ({ db, params }) => getDisputeDetail(db, params.id)),

  defineRoute(
    getDisputePhotoEndpoint,
    async ({
      principal: { timeZone },
      params: { id, photoId },
      query: { variant },
      ...context
    }) => {
      const photoIds = (await listStatements(context.db, id)).flatMap(
        (statement) => statement.photoIds,
      );
      // Only the time of upload is known, and a stamp would present it as the time of capture.
      await sendPhoto(context, photoIds, {
        photoId,
        variant: variant === "stamped" ? "original" : variant,
        timeZone,
      });
    },
  ),

  defineRoute(decideDisputeEndpoint, async (context) => {
    await decideCase(context, disputes);
    return getDisputeDetail(context.db, context.params.id);
  }),
];
