import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Skeleton } from "@/components/ui/Skeleton";
import { useSession } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";

export const NO_ZONES_TITLE = "No zones assigned – contact your administrator";

/** Distinguishes a user without zones from one whose zones have not been downloaded. */
export function NoZonesState(): ReactNode {
  const { listSync, syncNow } = useSession();
  const { hasZoneList } = useReferenceData();
  const isSyncing = useStore(listSync, (state) => state.isSyncing);

  if (hasZoneList) {
    return (
      <EmptyState
        icon="map"
        title={NO_ZONES_TITLE}
        message="Your zones appear here as soon as they are assigned to you."
      />
    );
  }
  if (isSyncing) return <Skeleton height={360} />;
  return (
    <EmptyState
      icon="wifi-off"
      tone="warning"
      title="Couldn't load your zones"
      message="Connect once to download them. After that, they work offline."
    >
      <Button
        label="Try again"
        icon="refresh-cw"
        variant="secondary"
        onPress={() => void syncNow()}
      />
    </EmptyState>
  );
}
