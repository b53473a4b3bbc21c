import { selectPendingItemCount } from "@/lib/outbox/pendingEntries";
import { formatCount } from "@shared/format/text";
import { SECOND_MS } from "@shared/rules/time";

import type { AuthStore } from "./authStore";
import type { Session } from "./session";

const FLUSH_TIMEOUT_MS = 5 * SECOND_MS;

/** Flushes the outbox for at most `FLUSH_TIMEOUT_MS`, and returns how many items remain. */
async function countItemsAfterFlush({ outbox }: Session): Promise<number> {
  await outbox.flushWithTimeout(FLUSH_TIMEOUT_MS);
  return selectPendingItemCount(outbox.getState()) + outbox.getState().batches.length;
}

/** Resolves to true if nothing is unsynced, or if the user accepts losing what is. */
async function confirmLoss(session: Session, itemCount: number): Promise<boolean> {
  // After a 401 the app already shows sign-in, and the work is kept.
  if (session.signal.aborted) return false;
  if (itemCount === 0) return true;
  return session.services.dialogs.askConfirmation({
    title: `${formatCount(itemCount, "item")} not synced`,
    message:
      "Signing out deletes unsynced work from this phone for good, including any charges and photos.",
    confirmLabel: "Delete and sign out",
    cancelLabel: "Stay signed in",
    isDestructive: true,
  });
}

/** Ends the shift and signs out, unless work is unsynced and the user chooses to keep it. */
export async function endShiftAndSignOut(session: Session, auth: AuthStore): Promise<void> {
  // A print is recorded when it finishes, which would be after the user's storage was erased.
  if (session.printer.getState().isPrinting) {
    session.toasts.showToast({ tone: "warning", message: "Sign out once the ticket has printed" });
    return;
  }

  const unsyncedItemCount = await countItemsAfterFlush(session);
  if (!(await confirmLoss(session, unsyncedItemCount))) return;

  // The shift's end is a write too, and offline it is the only one that would be lost.
  await session.shift.endShift();
  const remainingItemCount = await countItemsAfterFlush(session);
  const isLossAccepted = unsyncedItemCount > 0;
  if (isLossAccepted || (await confirmLoss(session, remainingItemCount))) await auth.signOut();
}
