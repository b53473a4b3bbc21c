import { useStore } from "zustand";

import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import type { OutboxState } from "@/lib/outbox/outboxStore";
import { formatCount } from "@shared/format/text";

import { usePendingItemCount } from "./useOutboxItems";

interface SyncSummary {
  pendingItemCount: number;
  title: string;
  icon: IconName;
  tone: Tone;
}

function selectNeedsAttention({ items, unreadableItemCount }: OutboxState): boolean {
  return unreadableItemCount > 0 || items.some((item) => item.refusalCode !== null);
}

export function useSyncSummary(): SyncSummary {
  const pendingItemCount = usePendingItemCount();
  const needsAttention = useStore(useSession().outbox, selectNeedsAttention);

  if (needsAttention) {
    return {
      pendingItemCount,
      title: "Sync needs attention",
      icon: "alert-triangle",
      tone: "danger",
    };
  }
  if (pendingItemCount > 0) {
    const title = `${formatCount(pendingItemCount, "item")} waiting to sync`;
    return { pendingItemCount, title, icon: "upload-cloud", tone: "warning" };
  }
  return { pendingItemCount, title: "Everything is synced", icon: "upload-cloud", tone: "success" };
}
