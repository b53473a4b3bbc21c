import { type ReactNode, useState } from "react";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { PickerSheet } from "@/components/ui/PickerSheet";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useActiveObservations } from "@/hooks/observations/useObservations";
import { useStartObservation } from "@/hooks/observations/useStartObservation";
import { formatViolationCode } from "@/lib/charges/chargeText";
import { listZoneCodes } from "@/lib/issue/choiceRanking";
import { getRequiredMs } from "@/lib/observations/activeObservations";
import { formatRequiredObservation } from "@/lib/observations/observationText";
import type { CapturedPhoto } from "@shared/schemas/chargePhotos";

import { CountdownBadge } from "./CountdownBadge";

interface ObserveButtonProps extends Pick<ButtonProps, "flexGrow" | "size"> {
  plate: string;
  zoneId: string;
  /** By default, the operator's region. */
  region?: string;
  photos?: CapturedPhoto[];
  onStarted?: () => void;
}

/** Starts an observation, then shows its countdown. Absent if no code of the zone needs one. */
export function ObserveButton({
  plate,
  zoneId,
  region,
  photos,
  onStarted,
  ...layoutProps
}: ObserveButtonProps): ReactNode {
  const { zones, violationCodes } = useReferenceData();
  const observation = useActiveObservations({ plate, zoneId }).find(
    ({ violationCode }) => violationCode !== null,
  );
  const startObservation = useStartObservation(onStarted);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (observation) return <CountdownBadge remainingMs={observation.remainingMs} />;

  const zone = zones.find(({ id }) => id === zoneId);
  const timedCodes = listZoneCodes(zone, violationCodes).filter((code) => getRequiredMs(code) > 0);
  const [firstCode] = timedCodes;
  if (!firstCode) return null;

  const observeForCode = (violationCodeId: string): void =>
    startObservation({ plate, zoneId, violationCodeId, region }, photos);
  const chooseCode = (): void =>
    timedCodes.length === 1 ? observeForCode(firstCode.id) : setIsPickerOpen(true);

  return (
    <>
      <Button
        {...layoutProps}
        label="Observe"
        icon="clock"
        variant="secondary"
        onPress={chooseCode}
      />
      {isPickerOpen && (
        <PickerSheet
          title={`Observe ${plate} for`}
          options={timedCodes.map((code) => ({
            value: code.id,
            label: formatViolationCode(code),
            detail: formatRequiredObservation(code),
          }))}
          selectedValue={undefined}
          onSelect={observeForCode}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
