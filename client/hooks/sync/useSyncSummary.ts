import { useStore } from "zustand";

import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { type OutboxState, selectPendingItemCount } from "@/lib/outbox/outboxStore";
import { formatCount } from "@shared/format/text";

import { useIsOnline } from "./useIsOnline";

interface SyncSummary {
  pendingItemCount: number;
  /** `failed` means that an item is refused or unreadable, and so is not retried automatically. */
  status: "synced" | "pending" | "failed";
  title: string;
  message: string;
  icon: IconName;
  tone: Tone;
}

function selectHasFailedItems({ items, unreadableItemCount }: OutboxState): boolean {
  return unreadableItemCount > 0 || items.some((item) => item.refusalCode !== null);
}

export function useSyncSummary(): SyncSummary {
  const { outbox } = useSession();
  const pendingItemCount = useStore(outbox, selectPendingItemCount);
  const hasFailedItems = useStore(outbox, selectHasFailedItems);
  const isOnline = useIsOnline();

  if (hasFailedItems) {
    return {
      pendingItemCount,
      status: "failed",
      title: "Sync needs attention",
      message: "Some work couldn't sync. It is still on this phone.",
      icon: "alert-triangle",
      tone: "danger",
    };
  }
  if (pendingItemCount > 0) {
    return {
      pendingItemCount,
      status: "pending",
      title: `${formatCount(pendingItemCount, "item")} waiting to sync`,
      message: isOnline
        ? "Saved on this phone. Keep Kerbline open to finish syncing."
        : "No signal. Your work is saved, and syncs when Kerbline is open with signal.",
      icon: "upload-cloud",
      tone: "warning",
    };
  }
  return {
    pendingItemCount,
    status: "synced",
    title: "Everything is synced",
    message: "Your work has reached the office.",
    icon: "upload-cloud",
    tone: "success",
  };
}
