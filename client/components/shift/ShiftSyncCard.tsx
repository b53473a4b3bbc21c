import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { usePendingItemCount } from "@/hooks/sync/useOutboxItems";
import { formatCount } from "@shared/format/text";

import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";

/** What an officer needs to know before putting the phone away. */
export function ShiftSyncCard(): ReactNode {
  const navigation = useNavigation();
  const pendingItemCount = usePendingItemCount();

  return (
    <Card>
      {pendingItemCount === 0 ? (
        <ListRow
          icon="check-circle"
          tone="success"
          title="Everything is synced"
          subtitle="Your work has reached the office."
        />
      ) : (
        <ListRow
          icon="upload-cloud"
          tone="warning"
          title={`${formatCount(pendingItemCount, "item")} waiting to sync`}
          subtitle="Saved on this phone. Open Kerbline when you have signal."
          onPress={() => navigation.navigate("SyncStatus")}
        />
      )}
      <ListRow
        icon="eye-off"
        tone="foregroundMuted"
        title="Location sharing is off"
        subtitle="It starts again with your next shift."
      />
    </Card>
  );
}
