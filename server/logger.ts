import { DrizzleQueryError } from "drizzle-orm";
import { type DestinationStream, type Logger, pino } from "pino";

import type { Config } from "./config";

const EMAIL_ADDRESS = /[^\s<>/@]+@[^\s<>/@]+/g;

/** An SMTP server's refusal usually quotes the recipient. */
function redactEmailAddresses(text = ""): string {
  return text.replace(EMAIL_ADDRESS, "[email]");
}

/** Omits what database errors attach: query parameters and row values are users' data. */
function serializeError(error: unknown): unknown {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, cause: serializeError(error.cause) };
  }
  // A refused connection to a host with several addresses has no message of its own.
  if (error instanceof AggregateError) return { errors: error.errors.map(serializeError) };
  if (!(error instanceof Error)) return error;
  return { message: redactEmailAddresses(error.message), stack: redactEmailAddresses(error.stack) };
}

export function createLogger(level: Config["LOG_LEVEL"], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
