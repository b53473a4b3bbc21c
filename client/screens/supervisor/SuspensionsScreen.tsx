import { sortBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useSession } from "@/context/SessionContext";
import { useZoneContext } from "@/hooks/checks/useZoneContext";
import { useAction } from "@/hooks/ui/useAction";
import { useNow } from "@/hooks/ui/useNow";
import type { ScreenProps } from "@/navigation/routes";
import { formatDateTime } from "@shared/format/time";
import { SECOND_MS } from "@shared/rules/time";
import { endSuspensionEndpoint, type Suspension } from "@shared/schemas/suspensions";

function SuspensionCard({
  suspension,
  nowMs,
}: {
  suspension: Suspension;
  nowMs: number;
}): ReactNode {
  const { api, services, suspensions } = useSession();
  const { zones, timeZone } = useZoneContext();
  const { id, reason, startsAt, endsAt, coversAllZones, zoneIds } = suspension;
  const hasStarted = Date.parse(startsAt) <= nowMs;
  const zoneNames = coversAllZones
    ? "All zones"
    : zones
        .filter((zone) => zoneIds.includes(zone.id))
        .map(({ name }) => name)
        .join(", ");

  const [endSuspension, isEnding] = useAction(async () => {
    const isConfirmed = await services.dialogs.askConfirmation({
      title: "End this suspension?",
      message: `Officers will charge as usual in: ${zoneNames}.`,
      confirmLabel: "End suspension",
      cancelLabel: "Keep it",
    });
    if (!isConfirmed) return;
    await api.callEndpoint(endSuspensionEndpoint, { params: { id } });
    await suspensions.refreshItems();
  });

  return (
    <Card>
      <ListRow
        icon="pause-circle"
        tone={hasStarted ? "warning" : "primary"}
        title={reason}
        badge={hasStarted && <Badge tone="warning" label="Now" />}
        subtitle={zoneNames}
      />
      <DetailRow label="From" value={formatDateTime(startsAt, timeZone)} />
      <DetailRow label="Until" value={formatDateTime(endsAt, timeZone)} />
      <Button
        label="End now"
        variant="secondary"
        size="small"
        isLoading={isEnding}
        onPress={endSuspension}
      />
    </Card>
  );
}

export default function SuspensionsScreen({ navigation }: ScreenProps<"Suspensions">): ReactNode {
  const { suspensions } = useSession();
  const { items, refreshedAt } = useStore(suspensions);
  // A suspension that has just been ended is newer than the last tick of `useNow`.
  const nowMs = Math.max(useNow(), Date.parse(refreshedAt ?? "") + SECOND_MS || 0);
  const currentItems = sortBy(
    items.filter(({ endsAt }) => Date.parse(endsAt) > nowMs),
    ["startsAt"],
  );

  return (
    <Screen
      header={<StackHeader title="Suspensions" />}
      footer={
        <Button
          label="Suspend a zone"
          icon="plus"
          flexGrow={1}
          onPress={() => navigation.navigate("NewSuspension")}
        />
      }
      onRefresh={suspensions.refreshItems}
    >
      {currentItems.map((suspension) => (
        <SuspensionCard key={suspension.id} suspension={suspension} nowMs={nowMs} />
      ))}
      {currentItems.length === 0 && (
        <EmptyState
          icon="pause-circle"
          title="No zone is suspended"
          message="Suspend one for a holiday or a broken pay machine. Officers then see that parking there is free."
        />
      )}
    </Screen>
  );
}
