import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { useProfile } from "@/context/SessionContext";
import { type ActiveObservation, isDue } from "@/lib/observations/activeObservations";
import { formatObservationPurpose } from "@/lib/observations/observationText";
import { formatTime } from "@shared/format/time";

import { CountdownBadge } from "./CountdownBadge";

interface ObservationRowProps {
  observation: ActiveObservation;
  /** By default, the time that `observation` itself requires. */
  remainingMs?: number;
}

export function ObservationRow({
  observation,
  remainingMs = observation.remainingMs,
}: ObservationRowProps): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useProfile().operator;

  return (
    <ListRow
      icon="clock"
      tone={isDue({ remainingMs }) ? "danger" : "primary"}
      title={
        observation.violationCode ? "Under observation" : formatObservationPurpose(observation)
      }
      subtitle={`Since ${formatTime(observation.startedAt, timeZone)}, by ${observation.agentName}`}
      badge={<CountdownBadge remainingMs={remainingMs} />}
      onPress={() => navigation.navigate("Observation", { observationId: observation.id })}
    />
  );
}
