import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useProfile } from "@/context/SessionContext";
import { useAgents } from "@/hooks/agents/useAgents";
import { getLocalDay } from "@shared/rules/time";

interface EmptyDayProps {
  agentId: string;
  agentName: string;
  onDayChange: (day: string) => void;
}

export function EmptyDay({ agentId, agentName, onDayChange }: EmptyDayProps): ReactNode {
  const { timeZone } = useProfile().operator;
  const lastActivityAt = useAgents().data?.find(({ id }) => id === agentId)?.lastActivityAt;
  const message =
    lastActivityAt === null
      ? `${agentName} hasn't worked a shift yet.`
      : `${agentName} has no shift on this day. Choose another day above.`;

  return (
    <EmptyState icon="calendar" title="No activity" message={message}>
      {lastActivityAt && (
        <Button
          label="Show last active day"
          variant="secondary"
          onPress={() => onDayChange(getLocalDay(lastActivityAt, timeZone))}
        />
      )}
    </EmptyState>
  );
}
