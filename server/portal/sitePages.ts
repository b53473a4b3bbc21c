import { Router } from "express";

import { CONSOLE_PATH } from "@shared/schemas/console/collection";

import { MESSAGES } from "./messages";
import { sendMessagePage } from "./sendPage";

const CONSOLE_LINK = { label: "Operator console", path: `${CONSOLE_PATH}/` };

/** The pages for a person who opens `PUBLIC_URL` itself or mistypes a path. A program gets JSON. */
export function createSitePageRouter(): Router {
  return Router()
    .get("/", (_request, response) => {
      sendMessagePage({ response }, 200, MESSAGES.home, [CONSOLE_LINK]);
    })
    .get("/*path", (request, response, next) => {
      if (request.accepts("json", "html") !== "html") return next();
      sendMessagePage({ response }, 404, MESSAGES.pageNotFound);
    });
}
