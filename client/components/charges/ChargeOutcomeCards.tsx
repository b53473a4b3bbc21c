import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useProfile } from "@/context/SessionContext";
import { DISPUTE_STATUS_LABELS } from "@shared/format/review";
import { joinDetails } from "@shared/format/text";
import { formatDateTime } from "@shared/format/time";
import type { ChargeDispute } from "@shared/schemas/chargeReviews";
import type { Charge } from "@shared/schemas/charges";

interface DecisionNoteProps {
  decidedByName: string | null;
  decidedAt: string | null;
  note: string | null;
}

export function DecisionNote({ decidedByName, decidedAt, note }: DecisionNoteProps): ReactNode {
  const { timeZone } = useProfile().operator;
  if (decidedAt === null) return null;

  return (
    <Column gap="xxs">
      <Text variant="detailStrong" colour="foregroundMuted">
        {joinDetails(decidedByName, formatDateTime(decidedAt, timeZone))}
      </Text>
      {note !== null && <Text>{note}</Text>}
    </Column>
  );
}

/** For a supervisor, it opens the dispute. */
export function DisputeCard({ dispute }: { dispute: ChargeDispute }): ReactNode {
  const navigation = useNavigation();
  const { user, operator } = useProfile();
  const openDispute = (): void => navigation.navigate("DisputeDetail", { disputeId: dispute.id });

  return (
    <Card>
      <ListRow
        icon="message-square"
        tone={dispute.status === "open" ? "warning" : "foregroundMuted"}
        title={DISPUTE_STATUS_LABELS[dispute.status]}
        subtitle={`Received ${formatDateTime(dispute.submittedAt, operator.timeZone)}`}
        onPress={user.role === "supervisor" ? openDispute : undefined}
      />
      <DecisionNote {...dispute} />
    </Card>
  );
}

/** Shown only for a cancellation that no dispute or review card already explains. */
export function CancellationCard({ charge }: { charge: Charge }): ReactNode {
  const { cancelledAt, cancelledByName, cancellationNote, dispute, reviews } = charge;
  const isExplained = [dispute, ...reviews].some((item) => item?.status === "cancelled");
  if (cancelledAt === null || isExplained) return null;

  return (
    <Card>
      <ListRow icon="x-circle" tone="danger" title="Charge cancelled" />
      <DecisionNote
        decidedByName={cancelledByName}
        decidedAt={cancelledAt}
        note={cancellationNote}
      />
    </Card>
  );
}
