import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Text } from "@/components/ui/Text";
import { useProfile } from "@/context/SessionContext";
import type { ActiveObservation } from "@/lib/observations/activeObservations";
import { formatObservationPurpose } from "@/lib/observations/observationText";
import { joinDetails } from "@shared/format/text";
import { formatTime } from "@shared/format/time";

import { CountdownBadge } from "./CountdownBadge";

export function ObservationCard({ observation }: { observation: ActiveObservation }): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useProfile().operator;

  return (
    <Card onPress={() => navigation.navigate("Observation", { observationId: observation.id })}>
      <Column gap="sm">
        <Row canWrap justify="space-between">
          <PlateBadge plate={observation.plate} />
          <CountdownBadge remainingMs={observation.remainingMs} />
        </Row>
        <Text variant="detail" colour="foregroundMuted" numberOfLines={2}>
          {joinDetails(
            formatObservationPurpose(observation),
            `Since ${formatTime(observation.startedAt, timeZone)}`,
          )}
        </Text>
      </Column>
    </Card>
  );
}
