import type { ReactNode } from "react";

import { OpenFlagRow } from "@/components/queue/OpenFlagRow";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Layout";
import { PickerChip } from "@/components/ui/PickerChip";
import { NoZonesState } from "@/components/zones/NoZonesState";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import type { VehicleCheckResult } from "@/hooks/checks/useVehicleCheck";
import { useOpenFlags } from "@/hooks/queue/useFlags";

import { VehicleDetails } from "./VehicleDetails";
import { ZoneVerdictList } from "./ZoneVerdictList";

interface LookupResultProps {
  plate: string;
  /** The check of `plate` across all of the user's zones. */
  vehicle: VehicleCheckResult;
  /** Null shows the result across all of the user's zones. */
  zoneId: string | null;
  onSelectZone: (zoneId: string | null) => void;
}

export function LookupResult({
  plate,
  vehicle,
  zoneId,
  onSelectZone,
}: LookupResultProps): ReactNode {
  const { zones, hasZoneList } = useReferenceData();
  const { check, isCheckingLive, getZoneCheck } = vehicle;
  const flags = useOpenFlags().filter(
    (item) => item.plate === plate && (zoneId === null || item.zoneId === zoneId),
  );

  if (hasZoneList && zones.length === 0) return <NoZonesState />;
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
      {flags.length > 0 && (
        <Card>
          {flags.map((item) => (
            <OpenFlagRow key={item.id} item={item} />
          ))}
        </Card>
      )}
      {check && <ZoneVerdictList check={check} />}
    </>
  );
}
