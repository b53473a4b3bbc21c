import type { ReactNode } from "react";

import { PendingEntryCard } from "@/components/sync/PendingEntryCard";
import { SyncOverview } from "@/components/sync/SyncOverview";
import { Button } from "@/components/ui/Button";
import { List } from "@/components/ui/List";
import { ScreenFrame } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useSession } from "@/context/SessionContext";
import { useOutboxItems } from "@/hooks/sync/useOutboxItems";
import { useAction } from "@/hooks/useAction";
import { listPendingEntries } from "@/lib/outbox/pendingEntries";

export default function SyncStatusScreen(): ReactNode {
  const session = useSession();
  const entries = listPendingEntries(useOutboxItems());
  const [syncNow, isSyncing] = useAction(session.syncNow);
  const [retryRefusedItems, isRetrying] = useAction(session.outbox.retryRefusedItems);

  return (
    <ScreenFrame
      header={<StackHeader title="Sync status" />}
      footer={
        <>
          {entries.some((entry) => entry.refusalReason !== undefined) && (
            <Button
              label="Retry refused"
              variant="secondary"
              flexGrow={1}
              isLoading={isRetrying}
              onPress={retryRefusedItems}
            />
          )}
          <Button
            label="Sync now"
            icon="refresh-cw"
            flexGrow={1}
            isLoading={isSyncing}
            onPress={syncNow}
          />
        </>
      }
    >
      <List
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <PendingEntryCard entry={item} />}
        ListHeaderComponent={SyncOverview}
        onRefresh={session.syncNow}
      />
    </ScreenFrame>
  );
}
