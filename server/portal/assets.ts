import path from "node:path";

import { type RequestHandler, Router, static as serveStatic } from "express";

import { HOUR_MS, SECOND_MS } from "@shared/rules/time";

import { TEMPLATES_DIRECTORY } from "../paths";

const FONT_NAMES = ["exo-2", "jetbrains-mono"];
const CACHE_CONTROL = `public, max-age=${HOUR_MS / SECOND_MS}`;

function serveDirectory(directory: string): RequestHandler {
  return serveStatic(directory, {
    setHeaders: (response) => response.setHeader("Cache-Control", CACHE_CONTROL),
  });
}

/** Serves the portal's styles, icons and fonts, so that its pages contact no other host. */
export function createAssetRouter(): Router {
  const router = Router();
  for (const fontName of FONT_NAMES) {
    const packageDirectory = path.dirname(require.resolve(`@fontsource/${fontName}/package.json`));
    router.use(`/${fontName}`, serveDirectory(packageDirectory));
  }
  router.use(serveDirectory(path.join(TEMPLATES_DIRECTORY, "portal/assets")));
  return router;
}
