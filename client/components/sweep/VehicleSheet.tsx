import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ObserveButton } from "@/components/observations/ObserveButton";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Sheet } from "@/components/ui/Sheet";
import { VehicleDetails } from "@/components/vehicle/VehicleDetails";
import { useStartCharge } from "@/hooks/issue/useStartCharge";
import { useNow } from "@/hooks/useNow";
import { useVehicleCheck } from "@/hooks/vehicle/useVehicleCheck";
import type { SweepVehicle } from "@/lib/sweep/sweepVehicles";
import { formatAge } from "@shared/format/time";

interface VehicleSheetProps {
  vehicle: SweepVehicle;
  onClose: () => void;
}

export function VehicleSheet({ vehicle, onClose }: VehicleSheetProps): ReactNode {
  const { plate, zoneId, zoneName, kind, record } = vehicle;
  const region = kind === "permit" ? record.region : undefined;
  const flag = kind === "flag" ? record : undefined;
  const { check } = useVehicleCheck({ plate, zoneId, region });
  const navigation = useNavigation();
  const startCharge = useStartCharge();
  const nowMs = useNow();

  return (
    <Sheet onClose={onClose}>
      <Row canWrap justify="space-between">
        <PlateBadge plate={plate} size="large" />
        <Badge label={zoneName} tone="primary" icon="map-pin" />
      </Row>
      {flag && (
        <ListRow
          icon="flag"
          tone="warning"
          title={flag.reason}
          subtitle={`Flagged ${formatAge(flag.flaggedAt, nowMs)}`}
          onPress={() => navigation.navigate("QueueItem", { queueItemId: flag.id })}
        />
      )}
      <VehicleDetails check={check} />
      <Row canWrap>
        <ObserveButton plate={plate} zoneId={zoneId} region={region} />
        <Button
          label="Issue charge"
          flexGrow={1}
          onPress={() => startCharge({ plate, zoneId, region, queueItemId: flag?.id })}
        />
      </Row>
    </Sheet>
  );
}
