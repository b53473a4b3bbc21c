import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route's pattern instead of the URL, which can hold a plate or a ticket's id. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on("finish", () => {
      const route = request.route as { path: string } | undefined;
      logger.info({
        method: request.method,
        route: route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startMs),
      });
    });
    next();
  };
}
