import { sortBy } from "es-toolkit";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Sheet } from "@/components/ui/Sheet";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useAssignableAgents } from "@/hooks/agents/useAgents";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useOpenFlags } from "@/hooks/queue/useFlags";
import { useNow } from "@/hooks/ui/useNow";
import { isStale } from "@/lib/agents/agentStatus";
import { createDistanceMeasure, formatItemDistance } from "@/lib/queue/queueOrder";
import { formatCount, joinDetails } from "@shared/format/text";
import { getClaimantId } from "@shared/rules/flagClaim";
import { getCoordinates } from "@shared/rules/geometry";
import type { User } from "@shared/schemas/accounts";
import type { Flag } from "@shared/schemas/queue";

interface AssignSheetProps {
  item: Flag;
  onAssign: (agent: Pick<User, "id" | "name">) => void;
  onClose: () => void;
}

/** Lists the agents on duty in the flag's zone, nearest first. */
export function AssignSheet({ item, onAssign, onClose }: AssignSheetProps): ReactNode {
  const { data: agents, error, refetch } = useAssignableAgents(item.id);
  const { zones } = useReferenceData();
  const openFlags = useOpenFlags();
  const nowMs = useNow();
  const candidates = (agents ?? []).map((agent) => ({
    agent,
    metres: createDistanceMeasure(
      isStale(agent.at, nowMs) ? null : getCoordinates(agent),
      zones,
    )(item),
    flagCount: openFlags.filter((flag) => getClaimantId(flag, nowMs) === agent.agentId).length,
  }));

  return (
    <Sheet isFullHeight onClose={onClose}>
      <Row canWrap justify="space-between">
        <Text role="heading" variant="title">
          Assign to
        </Text>
        <PlateBadge plate={item.plate} size="small" />
      </Row>
      {error && (
        <ErrorState title="Couldn't load agents" error={error} isCompact onRetry={refetch} />
      )}
      {!agents && !error && <Skeleton height={56} count={3} />}
      {agents?.length === 0 && (
        <EmptyState
          icon="moon"
          title="Nobody is available"
          message={`No officer of ${item.zoneName} is on duty.`}
          isCompact
        />
      )}
      {sortBy(candidates, [({ metres }) => metres ?? Infinity, "flagCount"]).map(
        ({ agent, metres, flagCount }) => (
          <ListRow
            key={agent.agentId}
            icon="user"
            title={agent.name}
            subtitle={joinDetails(
              formatItemDistance(item, metres) ?? "Position unknown",
              flagCount === 0 ? "Free" : `Going to ${formatCount(flagCount, "flag")}`,
            )}
            onPress={() => {
              onAssign({ id: agent.agentId, name: agent.name });
              onClose();
            }}
          />
        ),
      )}
    </Sheet>
  );
}
