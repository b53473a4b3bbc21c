import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useSession } from "@/context/SessionContext";
import { useStartCharge } from "@/hooks/issue/useStartCharge";
import { useActiveObservations } from "@/hooks/observations/useObservations";
import { type ActiveObservation, getRemainingMs } from "@/lib/observations/activeObservations";

import { CountdownBadge } from "./CountdownBadge";
import { ObservationSheet } from "./ObservationSheet";

const PAGE_SIZE = 5;

/** The countdowns on Home. Absent when no vehicle is under observation. */
export function ObservationList(): ReactNode {
  const { refreshItems } = useSession().observations;
  const observations = useActiveObservations();
  const startCharge = useStartCharge();
  const isFocused = useIsFocused();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const selectedObservation = observations.find(({ id }) => id === selectedId);

  useEffect(() => {
    if (isFocused) void refreshItems();
  }, [isFocused, refreshItems]);

  function chargeVehicle({ plate, region, zoneId }: ActiveObservation): void {
    setSelectedId(null);
    startCharge({ plate, region, zoneId });
  }

  if (observations.length === 0) return null;
  return (
    <Section title="Under observation">
      {observations.slice(0, visibleCount).map((observation) => (
        <Card key={observation.id} onPress={() => setSelectedId(observation.id)}>
          <Column gap="sm">
            <Row canWrap justify="space-between">
              <PlateBadge plate={observation.plate} />
              <CountdownBadge remainingMs={getRemainingMs(observation)} />
            </Row>
            <Text variant="detail" colour="foregroundMuted" numberOfLines={2}>
              {observation.violationCode.description}
            </Text>
          </Column>
        </Card>
      ))}
      {observations.length > visibleCount && (
        <Button
          label="Show more"
          variant="plain"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {selectedObservation && (
        <ObservationSheet
          observation={selectedObservation}
          onCharge={() => chargeVehicle(selectedObservation)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Section>
  );
}
