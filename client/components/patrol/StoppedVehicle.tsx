import { type ReactNode, useEffect, useState } from "react";

import { AdvisoryList } from "@/components/checks/AdvisoryList";
import { AuthorisationRows } from "@/components/checks/AuthorisationRows";
import { formatCheckSource } from "@/components/checks/verdictText";
import { PlatePhoto } from "@/components/issue/PlatePhoto";
import { ObserveButton } from "@/components/observations/ObserveButton";
import { OpenFlagRow } from "@/components/queue/OpenFlagRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { useProfile } from "@/context/SessionContext";
import { useVehicleCheck } from "@/hooks/checks/useVehicleCheck";
import { useStartCharge } from "@/hooks/issue/useStartCharge";
import { useOpenFlags } from "@/hooks/queue/useFlags";
import type { PatrolStop, PatrolStore } from "@/lib/patrol/patrolStore";

import { DecisionCard } from "./DecisionCard";
import { describeDecision } from "./decisionText";
import { PlateCorrection } from "./PlateCorrection";

interface StoppedVehicleProps {
  header: ReactNode;
  patrol: PatrolStore;
  stop: PatrolStop;
}

/** Checks the vehicle live, and waits for the officer unless that check lets it pass. */
export function StoppedVehicle({ header, patrol, stop }: StoppedVehicleProps): ReactNode {
  const { timeZone } = useProfile().operator;
  const { check, decision, zoneId, photo } = stop;
  const { plate } = check;
  const { check: currentCheck, isCheckingLive } = useVehicleCheck({ plate, zoneId });
  const flags = useOpenFlags();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const startCharge = useStartCharge(({ photos }) =>
    patrol.endStop({ keepsPhoto: photos.some(({ id }) => id === photo?.id) }),
  );

  useEffect(() => {
    if (currentCheck && !isCheckingLive) patrol.updateStop(currentCheck);
  }, [patrol, currentCheck, isCheckingLive, flags]);

  if (isCorrecting) {
    return (
      <PlateCorrection
        header={header}
        patrol={patrol}
        stop={stop}
        onClose={() => setIsCorrecting(false)}
      />
    );
  }

  const flag = decision.reason === "flagged" ? decision.flag : null;
  const isClearlyUnauthorised = check.verdict === "not_authorised" && check.advisories.length === 0;

  function chargeVehicle(): void {
    const queueItemId = flag?.zoneId === zoneId ? flag.id : undefined;
    startCharge({ plate, zoneId, queueItemId, photo, skipsPlateStep: isClearlyUnauthorised });
  }

  const footer = (
    <Column isFlexible gap="sm">
      <Row canWrap>
        <Button
          label="Fix plate"
          icon="edit-2"
          variant="secondary"
          flexGrow={1}
          onPress={() => setIsCorrecting(true)}
        />
        <ObserveButton plate={plate} zoneId={zoneId} flexGrow={1} />
      </Row>
      <Row canWrap>
        <Button
          label="Next"
          variant={isClearlyUnauthorised ? "secondary" : "primary"}
          flexGrow={1}
          onPress={() => patrol.endStop()}
        />
        <Button
          label="Charge"
          variant={isClearlyUnauthorised ? "primary" : "secondary"}
          flexGrow={4}
          onPress={chargeVehicle}
        />
      </Row>
    </Column>
  );

  return (
    <Screen header={header} footer={footer}>
      <DecisionCard
        plate={plate}
        text={describeDecision(stop, timeZone)}
        detail={isCheckingLive ? "Checking live…" : formatCheckSource(check)}
      />
      {photo && <PlatePhoto photoId={photo.id} plate={check.plate} />}
      <AdvisoryList advisories={check.advisories} />
      <Card>
        {flag && <OpenFlagRow item={flag} />}
        <AuthorisationRows check={currentCheck ?? check} />
      </Card>
    </Screen>
  );
}
