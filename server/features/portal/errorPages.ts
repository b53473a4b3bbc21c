import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";

import { type Message, MESSAGES } from "./messages";
import { sendMessagePage } from "./sendPage";
import { RateLimitError } from "../../http/HttpError";
import { toHttpError } from "../../middleware/errorResponses";

const MESSAGES_BY_STATUS: Record<number, Message> = {
  404: MESSAGES.pageNotFound,
  429: MESSAGES.rateLimited,
  500: MESSAGES.serverError,
};

export function createErrorPageHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);

    const httpError = toHttpError(error);
    if (!httpError) logger.error({ err: error, method: request.method }, "Portal request failed");
    if (error instanceof RateLimitError) response.set("Retry-After", `${error.retryAfterSeconds}`);

    const status = httpError?.status ?? 500;
    sendMessagePage({ response }, status, MESSAGES_BY_STATUS[status] ?? MESSAGES.invalidRequest);
  };
}
