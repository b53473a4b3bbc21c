import { partition } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { ConnectionSection } from "@/components/sync/ConnectionSection";
import { PendingEntryCard } from "@/components/sync/PendingEntryCard";
import { SyncOverview } from "@/components/sync/SyncOverview";
import { Button } from "@/components/ui/Button";
import { List } from "@/components/ui/List";
import { ScreenFrame } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { SPACE } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { useAction } from "@/hooks/ui/useAction";
import { listPendingEntries } from "@/lib/outbox/pendingEntries";
import type { Session } from "@/lib/session/session";

/** Explains why a sync that has just ended was incomplete, or returns null if it was not. */
function getSyncWarning({ connectivity, listSync, outbox }: Session): string | null {
  if (!connectivity.getState().isOnline) return "No signal. Syncing resumes by itself.";
  if (listSync.getState().syncError) return "Couldn't download everything. Kerbline keeps trying.";
  const isAwaitingRetry = outbox
    .getState()
    .items.some(({ lastError, refusalCode }) => lastError !== null && refusalCode === null);
  return isAwaitingRetry ? "Not synced yet. Kerbline keeps trying." : null;
}

export default function SyncStatusScreen(): ReactNode {
  const session = useSession();
  const [refusedEntries, waitingEntries] = partition(
    listPendingEntries(useStore(session.outbox)),
    (entry) => entry.refusalReason !== undefined,
  );
  const [syncNow, isSyncing] = useAction(async () => {
    await session.syncNow();
    const message = getSyncWarning(session);
    if (message !== null) session.toasts.showToast({ tone: "warning", message });
  });

  return (
    <ScreenFrame
      header={<StackHeader title="Sync status" />}
      footer={
        <Button
          label="Sync now"
          icon="refresh-cw"
          flexGrow={1}
          isLoading={isSyncing}
          onPress={syncNow}
        />
      }
    >
      <List
        data={[...refusedEntries, ...waitingEntries]}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <PendingEntryCard entry={item} />}
        ListHeaderComponent={SyncOverview}
        ListFooterComponent={ConnectionSection}
        ListFooterComponentStyle={styles.listFooter}
        onRefresh={session.syncNow}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ listFooter: { paddingTop: SPACE.sm } });
