import compression from "compression";
import { once } from "es-toolkit";
import express, { type Express } from "express";
import helmet from "helmet";

import { createConsoleFileRouter } from "./console/staticFiles";
import type { Dependencies } from "./dependencies";
import { createErrorHandler, rejectUnknownRoute } from "./http/errorResponses";
import { buildOpenApiDocument } from "./http/openApi";
import { createRequestLogger } from "./http/requestLogging";
import { setDefaultHeaders } from "./http/responseHeaders";
import { createPortalRouter } from "./portal/router";
import { createSitePageRouter } from "./portal/sitePages";
import { routes } from "./routes";

/** Smaller responses fit in a few packets, and compressing them costs more than it saves. */
const COMPRESSION_THRESHOLD = "4kb";

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const upgradeInsecureRequests = config.PUBLIC_URL.startsWith("https:") ? [] : null;
  const endpoints = routes.map((route) => route.endpoint);
  const getOpenApiDocument = once(() => buildOpenApiDocument(endpoints, config.PUBLIC_URL));

  const app = express();
  app.set("trust proxy", config.TRUSTED_PROXIES);
  app.disable("etag");

  app.use(createRequestLogger(logger));
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests } } }));
  app.use(setDefaultHeaders);
  app.use(compression({ threshold: COMPRESSION_THRESHOLD }));

  for (const { endpoint, createHandler } of routes) {
    app[endpoint.method](endpoint.path, createHandler(dependencies, endpoint.access));
  }
  app.get("/openapi.json", (_request, response) => response.json(getOpenApiDocument()));
  app.use("/admin", createConsoleFileRouter());
  app.use("/portal", createPortalRouter(dependencies));
  app.use(createSitePageRouter());

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
