import type { ReactNode } from "react";

import { VehicleDetails } from "@/components/checks/VehicleDetails";
import { ObserveButton } from "@/components/observations/ObserveButton";
import { OpenFlagRow } from "@/components/queue/OpenFlagRow";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Sheet } from "@/components/ui/Sheet";
import { useVehicleCheck } from "@/hooks/checks/useVehicleCheck";
import { useStartCharge } from "@/hooks/issue/useStartCharge";
import { useOpenFlags } from "@/hooks/queue/useFlags";
import type { SweepVehicle } from "@/lib/sweep/sweepVehicles";

interface VehicleSheetProps {
  vehicle: SweepVehicle;
  onClose: () => void;
}

export function VehicleSheet({ vehicle, onClose }: VehicleSheetProps): ReactNode {
  const { plate, zoneId, zoneName, kind, record } = vehicle;
  const region = kind === "permit" ? record.region : undefined;
  const flags = useOpenFlags().filter((flag) => flag.plate === plate && flag.zoneId === zoneId);
  const { check } = useVehicleCheck({ plate, zoneId, region });
  const startCharge = useStartCharge();

  const actions = (
    <>
      <ObserveButton plate={plate} zoneId={zoneId} region={region} flexGrow={1} />
      <Button
        label="Issue charge"
        flexGrow={3}
        onPress={() => startCharge({ plate, zoneId, region, queueItemId: flags[0]?.id })}
      />
    </>
  );

  return (
    <Sheet onClose={onClose} footer={actions}>
      <Row canWrap justify="space-between">
        <PlateBadge plate={plate} size="large" />
        <Badge label={zoneName} tone="primary" icon="map-pin" />
      </Row>
      {flags.map((flag) => (
        <OpenFlagRow key={flag.id} item={flag} />
      ))}
      <VehicleDetails check={check} />
    </Sheet>
  );
}
