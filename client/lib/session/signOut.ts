import { SECOND_MS } from "@shared/rules/time";

import type { AuthStore, SignOutOptions } from "./authStore";
import type { Session } from "./session";

const FLUSH_TIMEOUT_MS = 5 * SECOND_MS;

/** Call it once the user has confirmed. It asks nothing, so no shift ends without a sign-out. */
export async function endShiftAndSignOut(
  { outbox, printer, reportError, shift, toasts }: Session,
  auth: AuthStore,
  options?: SignOutOptions,
): Promise<void> {
  // A print is recorded when it finishes, which would be after the user's storage was erased.
  if (printer.getState().isPrinting) {
    toasts.showToast({ tone: "warning", message: "Sign out once the ticket has printed" });
    return;
  }

  await shift.endShift().catch(reportError);
  await outbox.flushWithTimeout(FLUSH_TIMEOUT_MS);
  await auth.signOut(options);
}
