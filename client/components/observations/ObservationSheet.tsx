import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { DetailRow } from "@/components/ui/DetailRow";
import { Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Sheet } from "@/components/ui/Sheet";
import { useProfile, useSession } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useAction } from "@/hooks/ui/useAction";
import { formatViolationCode } from "@/lib/charges/chargeText";
import { type ActiveObservation, getRemainingMs } from "@/lib/observations/activeObservations";
import { formatTime } from "@shared/format/time";

import { CountdownBadge } from "./CountdownBadge";

interface ObservationSheetProps {
  observation: ActiveObservation;
  onCharge: () => void;
  onClose: () => void;
}

export function ObservationSheet({
  observation,
  onCharge,
  onClose,
}: ObservationSheetProps): ReactNode {
  const { observations, toasts } = useSession();
  const { timeZone } = useProfile().operator;
  const { plate, violationCode, startedAt, agentName } = observation;
  const zone = useReferenceData().zones.find(({ id }) => id === observation.zoneId);
  const remainingMs = getRemainingMs(observation);

  const [markGone] = useAction(async () => {
    await observations.endObservation(observation.id);
    toasts.showToast({ tone: "success", message: `${plate} marked as gone` });
  });

  return (
    <Sheet
      onClose={onClose}
      footer={
        <>
          <Button label="Vehicle gone" variant="secondary" flexGrow={1} onPress={markGone} />
          <Button
            label={remainingMs > 0 ? "Prepare charge" : "Charge vehicle"}
            flexGrow={1}
            onPress={onCharge}
          />
        </>
      }
    >
      <Row canWrap justify="space-between">
        <PlateBadge plate={plate} size="large" />
        <CountdownBadge remainingMs={remainingMs} />
      </Row>
      <DetailRow label="Violation" value={formatViolationCode(violationCode)} />
      {zone && <DetailRow label="Zone" value={zone.name} />}
      <DetailRow label="First seen" value={`${formatTime(startedAt, timeZone)} by ${agentName}`} />
    </Sheet>
  );
}
