import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useSyncSummary } from "@/hooks/sync/useSyncSummary";

/** The state of the outbox and of location sharing after a shift. */
export function ShiftSyncCard(): ReactNode {
  const navigation = useNavigation();
  const { status, title, message, icon, tone } = useSyncSummary();

  return (
    <Card>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={message}
        onPress={status === "synced" ? undefined : () => navigation.navigate("SyncStatus")}
      />
      <ListRow
        icon="eye-off"
        tone="foregroundMuted"
        title="Location sharing is off"
        subtitle="It starts again with your next shift."
      />
    </Card>
  );
}
