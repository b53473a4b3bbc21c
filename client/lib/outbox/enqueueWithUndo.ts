import type { Dependencies } from "@/lib/dependencies";
import type { Toast } from "@/lib/toasts/toastStore";
import { SECOND_MS } from "@shared/rules/time";

import type { OutboxWrite } from "./outboxEntity";

export const UNDO_INTERVAL_MS = 5 * SECOND_MS;

/** Stores `writes` now, offers Undo in a toast, and sends them when that offer ends. */
export async function enqueueWithUndo(
  { outbox, reportError, toasts }: Dependencies<"outbox" | "reportError" | "toasts">,
  writes: OutboxWrite[],
  { failureMessage, ...toast }: Pick<Toast, "message" | "choices"> & { failureMessage: string },
): Promise<void> {
  async function withdrawWrites(): Promise<void> {
    const results = await Promise.all(
      writes.map(({ payload }) => outbox.withdrawItem(payload.id).catch(reportError)),
    );
    if (!results.every(Boolean)) toasts.showToast({ tone: "warning", message: failureMessage });
  }

  await outbox.enqueueWrites(writes, { holdMs: UNDO_INTERVAL_MS });
  toasts.showToast({
    ...toast,
    tone: "success",
    durationMs: UNDO_INTERVAL_MS,
    action: { label: "Undo", onPress: () => void withdrawWrites() },
  });
}
