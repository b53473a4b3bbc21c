import type { ReactNode } from "react";

import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Column, Row } from "@/components/ui/Layout";
import { PickerChip } from "@/components/ui/PickerChip";
import { FieldError } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import type { IssueFlow } from "@/hooks/issue/useIssueFlow";
import {
  listZoneOptions,
  getPickedZoneChanges,
  type ZoneDetection,
} from "@/lib/issue/zoneSelection";
import type { Zone } from "@shared/schemas/zones";

interface ZoneFieldProps {
  flow: IssueFlow;
  /** A chip that shares the first row. */
  leading?: ReactNode;
}

/** Returns null when GPS shows `zone` and no other. Any other detected zones follow the hint. */
function getHint(
  zone: Zone | undefined,
  { freshFix, currentZone, detectedZones }: ZoneDetection,
): string | null {
  const instruction = zone ? "Check the zone." : "Choose where the vehicle is.";
  if (!freshFix) return `No accurate GPS position. ${instruction}`;
  if (detectedZones.length === 0) return `You are outside your zones. ${instruction}`;
  if (detectedZones.every((detectedZone) => detectedZone === zone)) return null;
  if (zone && detectedZones.includes(zone)) return "Also here";
  return currentZone ? "You are now in" : "You are next to";
}

export function ZoneField({ flow, leading }: ZoneFieldProps): ReactNode {
  const { zones } = useReferenceData();
  const { draft, zone, zoneDetection } = flow;
  const { detectedZones } = zoneDetection;
  const hint = getHint(zone, zoneDetection);
  const error = flow.errors.zoneId?.message;
  const pickZone = (zoneId: string): void => flow.updateDraft(getPickedZoneChanges(draft, zoneId));

  return (
    <Column gap="xs">
      <Row>
        {leading}
        <Row isFlexible>
          <PickerChip
            title="Zone"
            label={zone?.name ?? "Choose zone"}
            icon={draft.zoneSource === "gps" ? "navigation" : "map-pin"}
            options={listZoneOptions(zones, zoneDetection)}
            selectedValue={zone?.id}
            onSelect={pickZone}
          />
        </Row>
      </Row>
      {error !== undefined && <FieldError message={error} />}
      {hint !== null && (
        <ChipGroup>
          <Text variant="detail" colour="foregroundMuted">
            {hint}
          </Text>
          {detectedZones
            .filter((detectedZone) => detectedZone !== zone)
            .map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                accessibilityLabel={`Switch to ${name}`}
                icon="repeat"
                onPress={() => pickZone(id)}
              />
            ))}
        </ChipGroup>
      )}
    </Column>
  );
}
