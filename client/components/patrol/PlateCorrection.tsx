import { union, without } from "es-toolkit";
import { type ReactNode, useState } from "react";

import { PlateChoices } from "@/components/checks/PlateChoices";
import { PlateField } from "@/components/checks/PlateField";
import { PlatePhoto } from "@/components/issue/PlatePhoto";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { useAction } from "@/hooks/ui/useAction";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import { listPlates } from "@/lib/checks/plateSuggestions";
import type { PatrolStop, PatrolStore } from "@/lib/patrol/patrolStore";
import { isValidPlate } from "@shared/rules/plate";

interface PlateCorrectionProps {
  header: ReactNode;
  patrol: PatrolStore;
  stop: PatrolStop;
  onClose: () => void;
}

export function PlateCorrection({
  header,
  patrol,
  stop,
  onClose,
}: PlateCorrectionProps): ReactNode {
  const { check, zoneId, photo, readings } = stop;
  const [typedPlate, setTypedPlate] = useState(check.plate);
  const otherPlates = without(union(listPlates(check.records.nearMatches), readings), check.plate);
  useHardwareBack(true, onClose);

  const [submitPlate] = useAction(async (plate: string) => {
    if (!isValidPlate(plate)) return;
    await patrol.correctStop(plate, zoneId);
    onClose();
  });

  const footer = (
    <>
      <Button label="Cancel" variant="secondary" flexGrow={1} onPress={onClose} />
      <Button
        label="Check again"
        flexGrow={3}
        isDisabled={!isValidPlate(typedPlate)}
        onPress={() => submitPlate(typedPlate)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PlateField
        value={typedPlate}
        onChange={setTypedPlate}
        onSubmit={() => submitPlate(typedPlate)}
        autoFocus
      />
      <PlateChoices title="Or is it" plates={otherPlates} onSelect={submitPlate} />
      {photo && <PlatePhoto photoId={photo.id} plate={check.plate} />}
    </Screen>
  );
}
