import type { FeatherIconName } from "@react-native-vector-icons/feather";
import { useStore } from "zustand";

import type { Tone } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { useDebouncedValue } from "@/hooks/ui/useDebouncedValue";
import type { OutboxState } from "@/lib/outbox/outbox";
import { selectPendingItemCount } from "@/lib/outbox/pendingEntries";
import { formatCount } from "@shared/format/text";
import { SECOND_MS } from "@shared/rules/time";

import { useIsOnline } from "./useIsOnline";

/** On duty a batch is sent every 30 seconds, and one that is confirmed this soon is not shown. */
const BATCH_DISPLAY_DELAY_MS = 2 * SECOND_MS;

interface SyncSummary {
  pendingItemCount: number;
  /** `failed` means that an item is refused or unreadable, and so is not retried automatically. */
  status: "synced" | "pending" | "failed";
  title: string;
  message: string;
  icon: FeatherIconName;
  tone: Tone;
}

function selectHasFailedItems({ items, unreadableItemCount }: OutboxState): boolean {
  return unreadableItemCount > 0 || items.some((item) => item.refusalCode !== null);
}

export function useSyncSummary(): SyncSummary {
  const { outbox } = useSession();
  const batchCount = useStore(outbox, (state) => state.batches.length);
  const shownBatchCount = Math.min(
    batchCount,
    useDebouncedValue(batchCount, BATCH_DISPLAY_DELAY_MS),
  );
  const pendingItemCount = useStore(outbox, selectPendingItemCount) + shownBatchCount;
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
