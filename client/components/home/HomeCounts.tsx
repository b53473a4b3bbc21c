import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Row } from "@/components/ui/Layout";
import { StatCard } from "@/components/ui/StatCard";
import { useSession } from "@/context/SessionContext";
import { useOpenFlags } from "@/hooks/queue/useFlags";
import { useSyncSummary } from "@/hooks/sync/useSyncSummary";

export function HomeCounts(): ReactNode {
  const navigation = useNavigation();
  const openItemCount = useOpenFlags().length;
  const isQueueLoaded = useStore(useSession().queue, (state) => state.refreshedAt !== null);
  const sync = useSyncSummary();

  return (
    <Row align="stretch">
      <StatCard
        icon="flag"
        tone={isQueueLoaded && openItemCount === 0 ? "success" : "warning"}
        value={isQueueLoaded || openItemCount > 0 ? openItemCount : "–"}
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
