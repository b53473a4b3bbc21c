import { type RequestHandler, Router, urlencoded } from "express";

import { createAssetRouter } from "./assets";
import { showCharge, showStampedPhoto, withCharge } from "./chargePages";
import { showDisputeConfirmation, showDisputeForm, submitDisputeForm } from "./disputePages";
import { createErrorPageHandler } from "./errorPages";
import { showLookupForm, submitLookupForm } from "./lookupPages";
import { createPageContext, type PageContext } from "./pageContext";
import { PAGE_LIMIT } from "./rateLimits";
import type { Dependencies } from "../dependencies";
import { rejectUnknownRoute } from "../http/errorResponses";

const CHARGE_ROUTE = "/:slug/charges/:chargeId";

/** A header, because photos cannot have a meta tag. */
const forbidIndexing: RequestHandler = (_request, response, next) => {
  response.setHeader("X-Robots-Tag", "noindex, nofollow");
  next();
};

/** The motorist's pages. They are public: whoever has the ticket can open its charge. */
export function createPortalRouter(dependencies: Dependencies): Router {
  function createHandler(
    handlePage: (context: PageContext) => Promise<void> | void,
  ): RequestHandler {
    return async (request, response) => {
      await dependencies.rateLimiter.countRequest(PAGE_LIMIT, String(request.ip));
      const context = await createPageContext(dependencies, request, response);
      response.locals.pageContext = context;
      await handlePage(context);
    };
  }

  const router = Router();
  router.use(forbidIndexing);
  router.use("/assets", createAssetRouter());
  router.use(urlencoded());

  router.get("/:slug", createHandler(showLookupForm));
  router.post("/:slug", createHandler(submitLookupForm));
  router.get(CHARGE_ROUTE, createHandler(withCharge(showCharge)));
  router.get(`${CHARGE_ROUTE}/photos/:photoId`, createHandler(showStampedPhoto));
  router.get(`${CHARGE_ROUTE}/dispute`, createHandler(withCharge(showDisputeForm)));
  router.post(`${CHARGE_ROUTE}/dispute`, createHandler(withCharge(submitDisputeForm)));
  router.get(`${CHARGE_ROUTE}/dispute/sent`, createHandler(withCharge(showDisputeConfirmation)));

  router.use(rejectUnknownRoute);
  router.use(createErrorPageHandler(dependencies.logger));
  return router;
}
