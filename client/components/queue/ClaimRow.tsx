import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Layout";
import { MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";
import { useProfile, useSession } from "@/context/SessionContext";
import { useDuty } from "@/hooks/shifts/useDuty";
import { useAction } from "@/hooks/ui/useAction";
import { useNow } from "@/hooks/ui/useNow";
import { playSelectionHaptic } from "@/services/haptics";
import { joinDetails } from "@shared/format/text";
import { formatDuration } from "@shared/format/time";
import { getClaimantId } from "@shared/rules/flagClaim";
import { MINUTE_MS } from "@shared/rules/time";
import type { User } from "@shared/schemas/accounts";
import type { Flag } from "@shared/schemas/queue";

import { AssignSheet } from "./AssignSheet";

function describeClaim(
  { assignedToName, assignedByName, assignedAt }: Flag,
  isOwn: boolean,
  nowMs: number,
): string {
  if (assignedByName) return isOwn ? `${assignedByName} sent you` : `Assigned to ${assignedToName}`;
  const elapsedMs = assignedAt ? nowMs - Date.parse(assignedAt) : 0;
  return joinDetails(
    isOwn ? "You're on the way" : `${assignedToName} is on the way`,
    elapsedMs >= MINUTE_MS && formatDuration(elapsedMs),
  );
}

/** Who is going to an open flag, with the buttons that change that. */
export function ClaimRow({ item }: { item: Flag }): ReactNode {
  const { queue } = useSession();
  const { user } = useProfile();
  const { ensureOnDuty } = useDuty();
  const nowMs = useNow();
  // The list reuses this component for other flags.
  const [flagToAssign, setFlagToAssign] = useState<Flag>();
  const claimantId = getClaimantId(item, nowMs);
  const isOwn = claimantId === user.id;
  const isSupervisor = user.role === "supervisor";
  const canClaim = claimantId === null || (isOwn && item.assignedByName !== null);

  const [assignItem] = useAction(async (flag: Flag, agent: Pick<User, "id" | "name"> | null) => {
    if (agent?.id === user.id && !(await ensureOnDuty())) return;
    await queue.assignItem(flag, agent);
    playSelectionHaptic();
  });

  return (
    <Row canWrap gap="xs" style={styles.row}>
      {claimantId && (
        <Badge
          label={describeClaim(item, isOwn, nowMs)}
          tone={canClaim ? "warning" : "primary"}
          icon="navigation"
        />
      )}
      {canClaim && (
        <Chip
          label="On my way"
          icon="navigation"
          accessibilityLabel={`On my way to ${item.plate}`}
          onPress={() => assignItem(item, user)}
        />
      )}
      {!canClaim && (isOwn || isSupervisor) && (
        <Chip
          label="Release"
          accessibilityLabel={`Release ${item.plate}`}
          onPress={() => assignItem(item, null)}
        />
      )}
      {!claimantId && isSupervisor && (
        <Chip
          label="Assign"
          icon="user-plus"
          accessibilityLabel={`Assign ${item.plate}`}
          onPress={() => setFlagToAssign(item)}
        />
      )}
      {flagToAssign && (
        <AssignSheet
          item={flagToAssign}
          onAssign={(agent) => assignItem(flagToAssign, agent)}
          onClose={() => setFlagToAssign(undefined)}
        />
      )}
    </Row>
  );
}

// With a constant height, a colleague's claim moves no button.
const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACE.xs } });
