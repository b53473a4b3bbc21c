import {
  decideReviewEndpoint,
  getReviewEndpoint,
  listReviewsEndpoint,
} from "@shared/schemas/reviews";

import { getReviewDetail, listReviews } from "./queries";
import { reviews } from "../../../db/schema";
import { defineRoute } from "../../../http/defineRoute";
import { decideCase } from "../decideCase";

export const reviewRoutes = [
  defineRoute(listReviewsEndpoint, ({ db, query }) => listReviews(db, query)),

  defineRoute(getReviewEndpoint, ({ db, params }) => getReviewDetail(db, params.id)),

  defineRoute(decideReviewEndpoint, async (context) => {
    await decideCase(context, reviews);
    return getReviewDetail(context.db, context.params.id);
  }),
];
