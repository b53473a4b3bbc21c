import { type ReactNode, useRef, useState } from "react";
import { Keyboard, type TextInput } from "react-native";

import { LookupResult } from "@/components/checks/LookupResult";
import { PlateField } from "@/components/checks/PlateField";
import { RecentLookupList } from "@/components/checks/RecentLookupList";
import { ObserveButton } from "@/components/observations/ObserveButton";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useRecentLookups } from "@/hooks/checks/useRecentLookups";
import { useStartCharge } from "@/hooks/issue/useStartCharge";
import { useDefaultZoneId } from "@/hooks/zones/useDefaultZoneId";
import type { ScreenProps } from "@/navigation/routes";
import { isValidPlate } from "@shared/rules/plate";

export default function LookupScreen({ route: { params } }: ScreenProps<"Lookup">): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [plate, setPlate] = useState(params?.plate ?? "");
  const [chosenZoneId, setChosenZoneId] = useState<string | null>();
  const hasZones = useReferenceData().zones.length > 0;
  const defaultZoneId = useDefaultZoneId();
  const { lookups, clearLookups } = useRecentLookups(plate);
  const startCharge = useStartCharge();

  const zoneId = chosenZoneId === undefined ? defaultZoneId : chosenZoneId;
  const isValid = isValidPlate(plate);

  function clearPlate(): void {
    setPlate("");
    inputRef.current?.focus();
  }

  function selectRecentPlate(recentPlate: string): void {
    setPlate(recentPlate);
    Keyboard.dismiss();
  }

  const clearButton = (
    <IconButton icon="delete" accessibilityLabel="Clear plate" onPress={clearPlate} />
  );
  const actions = (
    <>
      {zoneId !== null && <ObserveButton plate={plate} zoneId={zoneId} flexGrow={1} />}
      <Button
        label="Issue charge"
        flexGrow={3}
        onPress={() => startCharge({ plate, zoneId: chosenZoneId ?? undefined })}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title="Lookup" trailing={plate !== "" && clearButton} />}
      footer={isValid && hasZones && actions}
    >
      <PlateField
        ref={inputRef}
        value={plate}
        onChange={setPlate}
        autoFocus={params?.plate === undefined}
        opensScanner={params?.opensScanner}
      />
      {isValid && <LookupResult plate={plate} zoneId={zoneId} onSelectZone={setChosenZoneId} />}
      {!isValid && lookups && (
        <RecentLookupList lookups={lookups} onSelect={selectRecentPlate} onClear={clearLookups} />
      )}
    </Screen>
  );
}
