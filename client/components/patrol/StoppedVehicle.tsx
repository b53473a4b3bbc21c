import { compact } from "es-toolkit";
import { type ReactNode, useEffect, useState } from "react";

import { AdvisoryList } from "@/components/checks/AdvisoryList";
import { AuthorisationRows } from "@/components/checks/AuthorisationRows";
import { formatCheckSource } from "@/components/checks/verdictText";
import { PlatePhoto } from "@/components/issue/PlatePhoto";
import { ObserveButton } from "@/components/observations/ObserveButton";
import { Sightings } from "@/components/observations/Sightings";
import { ValveRow } from "@/components/observations/ValveRow";
import { OpenFlagRow } from "@/components/queue/OpenFlagRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { useProfile, useSession } from "@/context/SessionContext";
import { useVehicleCheck } from "@/hooks/checks/useVehicleCheck";
import { useStartCharge } from "@/hooks/issue/useStartCharge";
import { useOpenFlags } from "@/hooks/queue/useFlags";
import { useAction } from "@/hooks/ui/useAction";
import { formatObservationPurpose } from "@/lib/observations/observationText";
import type { PatrolStop, PatrolStore } from "@/lib/patrol/patrolStore";
import { joinDetails } from "@shared/format/text";
import type { Observation } from "@shared/schemas/observations";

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
  const { observations } = useSession();
  const { timeZone } = useProfile().operator;
  const { check, decision, zoneId, photo } = stop;
  const { plate } = check;
  const { check: currentCheck, isCheckingLive } = useVehicleCheck({ plate, zoneId });
  const flags = useOpenFlags();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const startCharge = useStartCharge(({ photos }) =>
    patrol.endStop({ keepsPhoto: photos.some(({ id }) => id === photo?.id) }),
  );

  const observation = decision.reason === "observation_due" ? decision.observation : null;
  const passPhotoOn = (): void => patrol.endStop({ keepsPhoto: true });
  const [markMoved] = useAction(async (movedObservation: Observation) => {
    passPhotoOn();
    await observations.restartObservation(movedObservation, compact([photo]));
  });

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
  const needsCharge = isClearlyUnauthorised || observation !== null;

  function chargeVehicle(): void {
    const queueItemId = flag?.zoneId === zoneId ? flag.id : undefined;
    startCharge({
      plate,
      zoneId,
      queueItemId,
      photo,
      confirmedObservationId: observation?.id,
      skipsPlateStep: isClearlyUnauthorised,
    });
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
        {observation ? (
          <Button
            label="It has moved"
            variant="secondary"
            flexGrow={1}
            onPress={() => markMoved(observation)}
          />
        ) : (
          <ObserveButton
            plate={plate}
            zoneId={zoneId}
            photos={compact([photo])}
            flexGrow={1}
            onStarted={passPhotoOn}
          />
        )}
      </Row>
      <Row canWrap>
        <Button
          label="Next"
          variant={needsCharge ? "secondary" : "primary"}
          flexGrow={1}
          onPress={() => patrol.endStop()}
        />
        <Button
          label={observation ? "Not moved: charge" : "Charge"}
          variant={needsCharge ? "primary" : "secondary"}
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
        detail={joinDetails(
          observation && formatObservationPurpose(observation),
          isCheckingLive ? "Checking live…" : formatCheckSource(check),
        )}
      />
      {observation && <Sightings observation={observation} photo={photo} />}
      {photo && !observation && <PlatePhoto photoId={photo.id} plate={check.plate} />}
      <AdvisoryList advisories={check.advisories} />
      <Card>
        {flag && <OpenFlagRow item={flag} />}
        {observation?.valves && <ValveRow observation={observation} />}
        <AuthorisationRows check={currentCheck ?? check} />
      </Card>
    </Screen>
  );
}
