import type { RequestHandler } from "express";

import { SERVER_TIME_HEADER } from "@shared/schemas/health";

export const setDefaultHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader(SERVER_TIME_HEADER, Date.now());
  response.setHeader("Cache-Control", "no-store");
  next();
};
