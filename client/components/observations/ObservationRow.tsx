import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { useProfile } from "@/context/SessionContext";
import { formatTime } from "@shared/format/time";
import type { Observation } from "@shared/schemas/observations";

import { CountdownBadge } from "./CountdownBadge";

interface ObservationRowProps {
  observation: Observation;
  remainingMs: number;
}

export function ObservationRow({ observation, remainingMs }: ObservationRowProps): ReactNode {
  const { timeZone } = useProfile().operator;
  return (
    <ListRow
      title="Under observation"
      subtitle={`Since ${formatTime(observation.startedAt, timeZone)}, by ${observation.agentName}`}
      badge={<CountdownBadge remainingMs={remainingMs} />}
    />
  );
}
