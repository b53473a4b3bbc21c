import type { ErrorDetails } from "@shared/schemas/errors";

/** An error that the client receives as `{ error: { code, message, ...details } }`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Omit<ErrorDetails, "code" | "message"> = {},
  ) {
    super(message);
  }
}

export class RateLimitError extends HttpError {
  constructor(
    readonly retryAfterSeconds: number,
    details?: HttpError["details"],
  ) {
    super(
      429,
      "rate_limited",
      `Too many requests; retry after ${retryAfterSeconds} seconds`,
      details,
    );
  }
}

export function createIdConflictError(id: string): HttpError {
  return new HttpError(409, "id_conflict", `id ${id} exists with a different payload`);
}

/** Creates the 400 error for `fields`, which maps each invalid field to its message. */
export function createFieldError(fields: Record<string, string>): HttpError {
  const message = Object.entries(fields)
    .map(([field, fieldMessage]) => `${field}: ${fieldMessage}`)
    .join("; ");
  return new HttpError(400, "invalid_input", message, { fields });
}
