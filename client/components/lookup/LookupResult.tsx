import type { ReactNode } from "react";

import { useReferenceData } from "@/hooks/sync/useReferenceData";
import { useVehicleCheck } from "@/hooks/vehicle/useVehicleCheck";

import { ZoneVerdictList } from "./ZoneVerdictList";
import { Badge } from "../ui/Badge";
import { EmptyState } from "../ui/EmptyState";
import { Row } from "../ui/Layout";
import { PickerChip } from "../ui/PickerChip";
import { VehicleDetails } from "../vehicle/VehicleDetails";

interface LookupResultProps {
  plate: string;
  /** Null shows the result across all of the user's zones. */
  zoneId: string | null;
  onSelectZone: (zoneId: string | null) => void;
}

export function LookupResult({ plate, zoneId, onSelectZone }: LookupResultProps): ReactNode {
  const { zones, hasZoneList } = useReferenceData();
  const { check, isCheckingLive, getZoneCheck } = useVehicleCheck({ plate, zoneId: null });

  if (hasZoneList && zones.length === 0) {
    return (
      <EmptyState
        icon="map"
        title="No zones assigned – contact your administrator"
        message="Plates are checked against the permits and payments of your zones."
      />
    );
  }
  return (
    <>
      <Row canWrap justify="space-between">
        <PickerChip
          title="Zone"
          icon="map-pin"
          options={[
            { value: null, label: "All my zones" },
            ...zones.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          selectedValue={zoneId}
          onSelect={onSelectZone}
        />
        {check?.source === "cached" && !isCheckingLive && (
          <Badge tone="warning" icon="wifi-off" label="Cached" />
        )}
      </Row>
      <VehicleDetails check={getZoneCheck(zoneId)} />
      {check && <ZoneVerdictList check={check} />}
    </>
  );
}
