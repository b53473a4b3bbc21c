import type { ErrorRequestHandler, RequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";

import { HttpError, RateLimitError } from "./HttpError";

/** Express and its body parsers mark an invalid request with a 4xx `status`. */
const requestErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

const disconnectionErrorSchema = z.object({
  code: z.enum(["ERR_STREAM_PREMATURE_CLOSE", "ERR_STREAM_UNABLE_TO_PIPE"]),
});

/** Rethrows `error`, unless the client left during a streamed response. */
export function ignoreDisconnection(error: unknown): void {
  if (!disconnectionErrorSchema.safeParse(error).success) throw error;
}

/** Returns the response for an error that the request caused, or null for an unexpected error. */
export function toHttpError(error: unknown): HttpError | null {
  if (error instanceof HttpError) return error;
  const requestError = requestErrorSchema.safeParse(error).data;
  if (!requestError) return null;
  const { status, message } = requestError;
  return new HttpError(status, status === 413 ? "payload_too_large" : "invalid_request", message);
}

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new HttpError(404, "route_not_found", `No route matches ${request.method} ${request.path}`);
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const httpError = toHttpError(error);
    if (!httpError) logger.error({ err: error, method: request.method }, "Request failed");
    if (response.headersSent) {
      // Express's own handler would also print the error, with a failed query's parameters.
      response.destroy();
      return;
    }

    const { status, code, message, details } =
      httpError ??
      new HttpError(500, "internal_error", "The server could not complete the request");
    if (error instanceof RateLimitError) response.set("Retry-After", `${error.retryAfterSeconds}`);
    response.status(status).json({ error: { code, message, ...details } });
  };
}
