import { type ReactNode, useRef } from "react";
import type { TextInput } from "react-native";

import { PlateField } from "@/components/checks/PlateField";
import { ScanButton } from "@/components/checks/ScanButton";
import { ObserveButton } from "@/components/observations/ObserveButton";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Skeleton } from "@/components/ui/Skeleton";
import { useServices } from "@/context/RuntimeContext";
import { useProfile } from "@/context/SessionContext";
import { useCheckLogging } from "@/hooks/checks/useCheckLogging";
import type { IssueFlow } from "@/hooks/issue/useIssueFlow";
import { useAction } from "@/hooks/ui/useAction";
import {
  createEmptyDraft,
  getPlateChanges,
  hasDetails,
  hasDetailsOfOtherPlate,
} from "@/lib/issue/chargeDraft";
import { DISCARD_CONFIRMATION } from "@/lib/issue/draftText";
import { getNextVehicleZone } from "@/lib/issue/zoneSelection";
import { isValidPlate } from "@shared/rules/plate";

import { CheckDecisions } from "./CheckDecisions";
import { LocationBanner } from "./LocationBanner";
import { PlateActions } from "./PlateActions";
import { PlateChangeBanner } from "./PlateChangeBanner";
import { PlatePhoto } from "./PlatePhoto";
import { RegionChip } from "./RegionChip";
import { StepLayout } from "./StepLayout";
import { ZoneField } from "./ZoneField";

export function PlateStep({ flow }: { flow: IssueFlow }): ReactNode {
  const { dialogs } = useServices();
  const { defaultRegion } = useProfile().operator;
  const plateInputRef = useRef<TextInput>(null);
  const { draft, updateDraft, check, zone } = flow;
  const observation = flow.observations.find(({ violationCode }) => violationCode !== null);
  const canCheck = zone !== undefined && isValidPlate(draft.plate);
  const [photo] = draft.photos;
  const markScanned = useCheckLogging(draft.plate, check);
  const changePlate = (plate: string): void => updateDraft(getPlateChanges(draft, plate));

  function enterScannedPlate(plate: string): void {
    markScanned(plate);
    changePlate(plate);
  }

  const [startNextVehicle] = useAction(async () => {
    const hasInput = hasDetails(draft) || draft.overrideReason !== "";
    if (hasInput && !(await dialogs.askConfirmation(DISCARD_CONFIRMATION))) return;
    updateDraft({
      ...createEmptyDraft(draft.id, defaultRegion),
      ...getNextVehicleZone(draft, flow.zoneDetection),
    });
    plateInputRef.current?.focus();
  });

  return (
    <StepLayout flow={flow} footer={<PlateActions flow={flow} onNextVehicle={startNextVehicle} />}>
      <PlateField
        ref={plateInputRef}
        value={draft.plate}
        error={flow.errors.plate?.message}
        autoFocus={draft.plate === ""}
        onChange={changePlate}
        trailing={
          <ScanButton region={draft.region} zoneId={draft.zoneId} onPlate={enterScannedPlate} />
        }
      />
      {photo && <PlatePhoto photoId={photo.id} plate={draft.plate} isCompact />}
      <ZoneField
        flow={flow}
        leading={
          <RegionChip region={draft.region} onChange={(region) => updateDraft({ region })} />
        }
      />
      <LocationBanner />
      {hasDetailsOfOtherPlate(draft) && <PlateChangeBanner flow={flow} />}
      <CheckDecisions flow={flow} showsEveryVerdict />
      {canCheck && !check && <Skeleton height={66} count={3} />}
      {!canCheck && (
        <Card>
          <ListRow
            icon="search"
            title={zone ? "Type or scan the plate" : "Choose the zone to check a plate"}
            subtitle="Permits, the whitelist and payments are checked as you type."
          />
        </Card>
      )}
      {!observation && zone && check && check.verdict !== "authorised" && (
        <ObserveButton plate={draft.plate} region={draft.region} zoneId={zone.id} size="small" />
      )}
    </StepLayout>
  );
}
