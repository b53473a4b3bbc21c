import { SIGN_IN_ERROR_MESSAGES } from "@shared/format/signIn";
import { formatCount } from "@shared/format/text";

import { ApiError } from "./api";

const ERROR_MESSAGES: Record<string, string> = {
  ...SIGN_IN_ERROR_MESSAGES,
  account_not_set_up:
    "This email has no administrator account. Officers and supervisors sign in on the phone app.",
  already_decided: "Someone has already decided this dispute.",
  charge_cancelled: "This charge has already been cancelled.",
  erased: "This charge has been erased, and is no longer held.",
  new_statement: "The motorist has added a statement. Read it before you decide.",
  already_resolved: "This flag has already been resolved.",
  import_not_current:
    "Someone has already replaced or undone that import. Go back and check again.",
  import_replaced: "A later import has replaced this one. Undo the later one first.",
  currency_mismatch:
    "A code from before you changed your currency cannot be restored. Add it again.",
  duplicate_value: "A current record already has that name or code. Rename or archive it first.",
  id_conflict: "Your earlier attempt was saved after all. Close this form to find it in the list.",
  last_administrator:
    "That would lock everyone out. Another administrator must sign in before you give up your access.",
  not_found: "This record is no longer available. Someone may have archived it.",
  unauthenticated: "Your session had ended, so nothing was saved. Try again.",
};

export function isUnauthenticatedError(error: unknown): boolean {
  return error instanceof ApiError && error.details.code === "unauthenticated";
}

/** Returns the server's message for each invalid field, row or cell. */
export function getFieldErrors(error: unknown): Record<string, string> {
  return error instanceof ApiError ? (error.details.fields ?? {}) : {};
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return "We couldn't reach the server. Check your connection and try again.";
  }
  const { code, fields, message } = error.details;
  if (code === "rate_limited") {
    const minuteCount = Math.ceil(error.retryAfterSeconds / 60);
    return `Too many attempts. Try again in ${formatCount(minuteCount, "minute")}.`;
  }
  return (
    ERROR_MESSAGES[code] ?? (fields ? message : "The server had a problem. Try again shortly.")
  );
}
