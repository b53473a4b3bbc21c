import { useStore } from "zustand";

import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { type OutboxState, selectPendingItemCount } from "@/lib/outbox/outboxStore";
import { formatCount } from "@shared/format/text";

interface SyncSummary {
  pendingItemCount: number;
  /** False while any item is pending, refused or unreadable. */
  isSynced: boolean;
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

  if (hasFailedItems) {
    return {
      pendingItemCount,
      isSynced: false,
      title: "Sync needs attention",
      message: "Some work couldn't sync. It is still on this phone.",
      icon: "alert-triangle",
      tone: "danger",
    };
  }
  if (pendingItemCount > 0) {
    return {
      pendingItemCount,
      isSynced: false,
      title: `${formatCount(pendingItemCount, "item")} waiting to sync`,
      message: "Saved on this phone. It syncs when Kerbline is open and has signal.",
      icon: "upload-cloud",
      tone: "warning",
    };
  }
  return {
    pendingItemCount,
    isSynced: true,
    title: "Everything is synced",
    message: "Your work has reached the office.",
    icon: "upload-cloud",
    tone: "success",
  };
}
