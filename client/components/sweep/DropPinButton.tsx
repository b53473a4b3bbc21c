import { sortBy } from "es-toolkit";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { type PickerOption, PickerSheet } from "@/components/ui/PickerSheet";
import { TapGroupContext } from "@/context/TapGuardContext";
import { PIN_BUTTON_GROUP_ID, useDropPin } from "@/hooks/sweep/useDropPin";
import { formatDistance } from "@shared/format/text";
import { getDistanceToZoneMetres } from "@shared/rules/zoneDistance";
import type { Coordinates } from "@shared/schemas/common";
import type { Zone } from "@shared/schemas/zones";

function listZoneOptions(zones: Zone[], position: Coordinates): PickerOption<Zone>[] {
  const zoneDistances = zones.map((zone) => ({
    zone,
    metres: getDistanceToZoneMetres(position, zone.polygon),
  }));
  return sortBy(zoneDistances, ["metres"]).map(({ zone, metres }) => ({
    value: zone,
    label: zone.name,
    detail: `${formatDistance(metres)} away`,
  }));
}

export function DropPinButton({ zones }: { zones: Zone[] }): ReactNode {
  const { dropPin, isDropping, undoPin, outsidePosition, clearOutsidePosition, dropPinInZone } =
    useDropPin(zones);

  return (
    <>
      <TapGroupContext value={PIN_BUTTON_GROUP_ID}>
        {undoPin ? (
          <Button
            label="Undo pin"
            icon="rotate-ccw"
            variant="secondary"
            flexGrow={1}
            onPress={undoPin}
          />
        ) : (
          <Button
            label="Drop pin"
            icon="map-pin"
            isLoading={isDropping}
            flexGrow={1}
            onPress={dropPin}
          />
        )}
      </TapGroupContext>
      {outsidePosition && (
        <PickerSheet
          title="You're outside your zones. Which one did you sweep?"
          options={listZoneOptions(zones, outsidePosition)}
          selectedValue={undefined}
          onSelect={(zone) => dropPinInZone(zone, outsidePosition)}
          onClose={clearOutsidePosition}
        />
      )}
    </>
  );
}
