import { compact } from "es-toolkit";
import type { ErrorRequestHandler, Request } from "express";
import type { Logger } from "pino";

import { type Message, MESSAGES } from "./messages";
import type { PageContext } from "./pageContext";
import { type Link, sendMessagePage } from "./sendPage";
import { getPortalPath } from "../features/operators/portalPaths";
import { toHttpError } from "../http/errorResponses";
import { RateLimitError } from "../http/HttpError";

const MESSAGES_BY_STATUS: Record<number, Message> = {
  404: MESSAGES.pageNotFound,
  429: MESSAGES.rateLimited,
  500: MESSAGES.serverError,
};

function listLinks(request: Request, status: number, context: PageContext | undefined): Link[] {
  const canRetry = request.method === "GET" && (status === 429 || status === 500);
  return compact([
    canRetry && { label: "Try again", path: request.baseUrl + request.path },
    context && { label: "Find your charge", path: getPortalPath(context.slug) },
  ]);
}

export function createErrorPageHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);

    const httpError = toHttpError(error);
    if (!httpError) logger.error({ err: error, method: request.method }, "Portal request failed");
    if (error instanceof RateLimitError) response.set("Retry-After", `${error.retryAfterSeconds}`);

    const status = httpError?.status ?? 500;
    const message = MESSAGES_BY_STATUS[status] ?? MESSAGES.invalidRequest;
    // The router stores the context once it has found the operator.
    const context = response.locals.pageContext as PageContext | undefined;
    sendMessagePage(context ?? { response }, status, message, listLinks(request, status, context));
  };
}
