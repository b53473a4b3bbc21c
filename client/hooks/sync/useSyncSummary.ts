import type { FeatherIconName } from "@react-native-vector-icons/feather";
import { capitalize, compact } from "es-toolkit";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Tone } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { useDebouncedValue } from "@/hooks/ui/useDebouncedValue";
import { UnreadableResponseError } from "@/lib/api/errors";
import type { OutboxState } from "@/lib/outbox/outbox";
import { selectPendingItemCount } from "@/lib/outbox/pendingEntries";
import { formatCount, formatList } from "@shared/format/text";
import { SECOND_MS } from "@shared/rules/time";

import { useIsOnline } from "./useIsOnline";

/** On duty a batch is sent every 30 seconds, and one that is confirmed this soon is not shown. */
const BATCH_DISPLAY_DELAY_MS = 2 * SECOND_MS;

interface SyncSummary {
  /** Excludes the batches, so that a charge adds exactly 1 whatever was logged on the way to it. */
  pendingItemCount: number;
  /** `failed` needs the user's attention, and Home shows it as a banner. */
  status: "synced" | "pending" | "failed";
  title: string;
  message: string;
  icon: FeatherIconName;
  tone: Tone;
}

type SyncDescription = Omit<SyncSummary, "pendingItemCount">;

const UPDATE_REQUIRED: SyncDescription = {
  status: "failed",
  title: "Update Kerbline",
  message: "This version can't read the latest records. Your work is safe on this phone.",
  icon: "arrow-up-circle",
  tone: "danger",
};

const LISTS_DOWNLOADING: SyncDescription = {
  status: "pending",
  title: "Downloading permits and payments",
  message: "Checks need signal until this finishes.",
  icon: "download-cloud",
  tone: "primary",
};

const LISTS_INCOMPLETE: SyncDescription = {
  status: "failed",
  title: "Your lists are incomplete",
  message: "Checks need signal until permits and payments have downloaded. Kerbline keeps trying.",
  icon: "download-cloud",
  tone: "warning",
};

const LISTS_OUTDATED: SyncDescription = {
  status: "pending",
  title: "Couldn't get the latest changes",
  message: "Your work has reached the office. Kerbline keeps trying.",
  icon: "download-cloud",
  tone: "warning",
};

function selectBatchTitles({ batches }: OutboxState): string[] {
  return batches.map(({ entity }) => entity.title);
}

function selectHasFailedItems({ items, unreadableItemCount }: OutboxState): boolean {
  return unreadableItemCount > 0 || items.some((item) => item.refusalCode !== null);
}

/** `1 item, route and vehicle checks waiting to sync` */
function formatPendingTitle(itemCount: number, batchTitles: string[]): string {
  const subjects = compact([itemCount > 0 && formatCount(itemCount, "item"), ...batchTitles]);
  return capitalize(`${formatList(subjects)} waiting to sync`);
}

export function useSyncSummary(): SyncSummary {
  const { listSync, outbox, referenceCache } = useSession();
  const pendingItemCount = useStore(outbox, selectPendingItemCount);
  const batchTitles = useStore(outbox, useShallow(selectBatchTitles));
  const hasDelayedBatch =
    useDebouncedValue(batchTitles.length > 0, BATCH_DISPLAY_DELAY_MS) && batchTitles.length > 0;
  const hasFailedItems = useStore(outbox, selectHasFailedItems);
  const syncError = useStore(listSync, (state) => state.syncError);
  const areListsComplete = useStore(referenceCache, (state) => state.lastSyncedAt !== null);
  const isDownloading = useStore(listSync, (state) => state.isSyncing && !areListsComplete);
  const isOnline = useIsOnline();

  if (syncError instanceof UnreadableResponseError) return { ...UPDATE_REQUIRED, pendingItemCount };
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
  if (!areListsComplete) {
    return {
      ...(isDownloading && !syncError ? LISTS_DOWNLOADING : LISTS_INCOMPLETE),
      pendingItemCount,
    };
  }
  if (pendingItemCount > 0 || hasDelayedBatch) {
    return {
      pendingItemCount,
      status: "pending",
      title: formatPendingTitle(pendingItemCount, batchTitles),
      message: isOnline
        ? "Saved on this phone. Keep Kerbline open to finish syncing."
        : "No signal. Your work is saved, and syncs when Kerbline is open with signal.",
      icon: "upload-cloud",
      tone: "warning",
    };
  }
  if (syncError && isOnline) return { ...LISTS_OUTDATED, pendingItemCount };
  return {
    pendingItemCount,
    status: "synced",
    title: "Everything is synced",
    message: "Your work has reached the office.",
    icon: "upload-cloud",
    tone: "success",
  };
}
