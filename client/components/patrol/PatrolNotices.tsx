import { type ReactNode, useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { PickerSheet } from "@/components/ui/PickerSheet";
import { NoZonesState } from "@/components/zones/NoZonesState";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useDuty } from "@/hooks/shifts/useDuty";
import { listZoneOptions, type ZoneDetection } from "@/lib/issue/zoneSelection";
import type { Zone } from "@shared/schemas/zones";

const MAX_LISTED_ZONE_COUNT = 4;

interface ZonePromptProps {
  detection: ZoneDetection;
  onPickZone: (zoneId: string) => void;
}

/** Asks for the zone when GPS shows none, offering the nearest first. */
export function ZonePrompt({ detection, onPickZone }: ZonePromptProps): ReactNode {
  const options = listZoneOptions(useReferenceData().zones, detection);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (options.length === 0) return <NoZonesState />;
  return (
    <>
      <EmptyState
        icon="map-pin"
        title="Which zone are you patrolling?"
        message={
          detection.freshFix
            ? "GPS shows you outside your zones."
            : "There is no accurate GPS position."
        }
      />
      <Card>
        {options.slice(0, MAX_LISTED_ZONE_COUNT).map(({ value, label, detail }) => (
          <ListRow
            key={value}
            icon="map-pin"
            title={label}
            subtitle={detail}
            onPress={() => onPickZone(value)}
          />
        ))}
      </Card>
      {options.length > MAX_LISTED_ZONE_COUNT && (
        <Button label="All zones" variant="plain" onPress={() => setIsPickerOpen(true)} />
      )}
      {isPickerOpen && (
        <PickerSheet
          title="Zone"
          options={options}
          selectedValue={undefined}
          onSelect={onPickZone}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** Warns when the checks may be in the wrong zone, or are not being logged. */
export function PatrolNotices({
  zone,
  detection,
}: {
  zone: Zone;
  detection: ZoneDetection;
}): ReactNode {
  const { shift } = useDuty();
  const isElsewhere = detection.freshFix !== null && !detection.detectedZones.includes(zone);

  return (
    <>
      {isElsewhere && (
        <Banner tone="warning" icon="map-pin" title={`GPS shows you outside ${zone.name}`} />
      )}
      {!shift && (
        <Banner tone="warning" icon="moon" title="You are off duty, so checks aren't logged" />
      )}
    </>
  );
}
