import { DrizzleQueryError } from "drizzle-orm";
import { type DestinationStream, type Logger, pino } from "pino";

import type { Config } from "./config";

/** Omits what database errors attach: query parameters and row values are users' data. */
function serializeError(error: unknown): unknown {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, cause: serializeError(error.cause) };
  }
  return error instanceof Error ? { message: error.message, stack: error.stack } : error;
}

export function createLogger(level: Config["LOG_LEVEL"], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
