import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Row } from "@/components/ui/Layout";
import { StatCard } from "@/components/ui/StatCard";
import { useOpenQueueItems } from "@/hooks/queue/useQueueItems";
import { useSyncSummary } from "@/hooks/sync/useSyncSummary";

export function HomeCounts(): ReactNode {
  const navigation = useNavigation();
  const openItemCount = useOpenQueueItems().length;
  const sync = useSyncSummary();

  return (
    <Row align="stretch">
      <StatCard
        icon="flag"
        tone={openItemCount > 0 ? "warning" : "success"}
        value={openItemCount}
        label="In queue"
        onPress={() => navigation.navigate("Tabs", { screen: "Queue" })}
      />
      <StatCard
        icon={sync.icon}
        tone={sync.tone}
        value={sync.pendingItemCount}
        label="Pending sync"
        onPress={() => navigation.navigate("SyncStatus")}
      />
    </Row>
  );
}
