import type { ErrorDetails } from "@shared/schemas/errors";

/** The API answered with an error response. */
export class ApiError extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly details: ErrorDetails,
  ) {
    super(`${status} ${details.code}: ${details.message}`);
    this.code = details.code;
  }
}

/** No valid answer came from the API: no connection, a timeout, or a proxy's or portal's page. */
export class NetworkError extends Error {}

/** The API answered in a format that this version of the app cannot read. */
export class UnreadableResponseError extends Error {}

const TEMPORARY_CLIENT_STATUSES = [401, 408, 429];

/** Whether the API refused the request itself, so that repeating it would fail again. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !TEMPORARY_CLIENT_STATUSES.includes(error.status)
  );
}

/** Returns the text that the user sees. `messagesByCode` words the errors that a screen expects. */
export function getErrorMessage(
  error: unknown,
  messagesByCode: Record<string, string> = {},
): string {
  if (error instanceof NetworkError) {
    return "Can't reach the server. Check your connection and try again.";
  }
  if (error instanceof UnreadableResponseError) {
    return "Update Kerbline. This version can't read what the server sent.";
  }
  const messages: Record<string, string> = {
    forbidden: "You don't have access to this.",
    charge_cancelled: "This charge has already been cancelled.",
    erased: "This charge is no longer held.",
    not_found: "This is no longer available.",
    rate_limited: "Too many attempts. Wait a while and try again.",
    ...messagesByCode,
  };
  const message = error instanceof ApiError ? messages[error.code] : undefined;
  return message ?? "Something went wrong. Please try again.";
}
