import path from "node:path";

import express, { Router } from "express";

import { rejectUnknownRoute } from "../http/errorResponses";
import { CONSOLE_BUILD_DIRECTORY } from "../paths";

/** Each asset's file name contains a hash of its content. */
const ASSET_CACHE_CONTROL = "public, max-age=31536000, immutable";

/** Serves the console's build. Every page is index.html, since the console routes in the browser. */
export function createConsoleFileRouter(): Router {
  const serveAssets = express.static(path.join(CONSOLE_BUILD_DIRECTORY, "assets"), {
    setHeaders: (response) => response.setHeader("Cache-Control", ASSET_CACHE_CONTROL),
  });

  return Router()
    .use("/assets", serveAssets)
    .use(["/api", "/assets"], rejectUnknownRoute)
    .get("/{*page}", (_request, response) => {
      response.sendFile("index.html", { root: CONSOLE_BUILD_DIRECTORY });
    });
}
