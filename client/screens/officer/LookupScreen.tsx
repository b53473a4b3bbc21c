import { type ReactNode, useRef, useState } from "react";
import { Keyboard, type TextInput } from "react-native";

import { ChargeCard } from "@/components/charges/ChargeCard";
import { LookupResult } from "@/components/checks/LookupResult";
import { PlateChoices } from "@/components/checks/PlateChoices";
import { PlateField } from "@/components/checks/PlateField";
import { RecentLookupList } from "@/components/checks/RecentLookupList";
import { ScanButton } from "@/components/checks/ScanButton";
import { ObserveButton } from "@/components/observations/ObserveButton";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { useProfile } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useReferencedCharge } from "@/hooks/charges/useReferencedCharge";
import { useCheckLogging } from "@/hooks/checks/useCheckLogging";
import { usePlateSuggestions } from "@/hooks/checks/usePlateSuggestions";
import { useRecentLookups } from "@/hooks/checks/useRecentLookups";
import { useVehicleCheck } from "@/hooks/checks/useVehicleCheck";
import { useStartCharge } from "@/hooks/issue/useStartCharge";
import { useOpenFlags } from "@/hooks/queue/useFlags";
import { useDefaultZoneId } from "@/hooks/zones/useDefaultZoneId";
import type { ScreenProps } from "@/navigation/routes";
import { playSuccessHaptic } from "@/services/haptics";
import { isValidPlate } from "@shared/rules/plate";

export default function LookupScreen({ route: { params } }: ScreenProps<"Lookup">): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [plate, setPlate] = useState(params?.plate ?? "");
  const [chosenZoneId, setChosenZoneId] = useState<string | null | undefined>(params?.zoneId);
  const { defaultRegion } = useProfile().operator;
  const hasZones = useReferenceData().zones.length > 0;
  const defaultZoneId = useDefaultZoneId();
  const { lookups, clearLookups } = useRecentLookups(plate);
  const startCharge = useStartCharge();

  const zoneId = chosenZoneId === undefined ? defaultZoneId : chosenZoneId;
  const referencedCharge = useReferencedCharge(plate);
  const isValid = isValidPlate(plate) && !referencedCharge;
  const vehicle = useVehicleCheck({ plate, zoneId: null });
  const check = vehicle.getZoneCheck(zoneId);
  const isAuthorised = check?.verdict === "authorised";
  const isFlagged = useOpenFlags().some((flag) => flag.plate === plate);
  const suggestions = usePlateSuggestions(plate, plate === "" ? null : zoneId);
  const markScanned = useCheckLogging(plate, check, { isPlate: !referencedCharge });

  function clearPlate(): void {
    setPlate("");
    inputRef.current?.focus();
  }

  /** Moves on from an authorised vehicle. Any other result needs the whole screen. */
  function handleEnter(): void {
    if (!isAuthorised || isFlagged) return Keyboard.dismiss();
    playSuccessHaptic();
    clearPlate();
  }

  function enterScannedPlate(scannedPlate: string): void {
    markScanned(scannedPlate);
    setPlate(scannedPlate);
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
      {zoneId !== null && !isAuthorised && (
        <ObserveButton plate={plate} zoneId={zoneId} flexGrow={1} />
      )}
      <Button
        label="Issue charge"
        variant={isAuthorised ? "secondary" : "primary"}
        flexGrow={isAuthorised ? 1 : 3}
        onPress={() => startCharge({ plate, zoneId: chosenZoneId ?? undefined })}
      />
      {isAuthorised && <Button label="Next vehicle" flexGrow={3} onPress={clearPlate} />}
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
        onSubmit={handleEnter}
        autoFocus={params?.plate === undefined && !params?.opensScanner}
        trailing={
          <ScanButton
            region={defaultRegion}
            zoneId={zoneId}
            isInitiallyOpen={params?.opensScanner}
            onPlate={enterScannedPlate}
          />
        }
      />
      {!isAuthorised && (
        <PlateChoices title="Authorised here" plates={suggestions} onSelect={setPlate} />
      )}
      {isValid && (
        <LookupResult
          plate={plate}
          vehicle={vehicle}
          zoneId={zoneId}
          onSelectZone={setChosenZoneId}
        />
      )}
      {isAuthorised && zoneId !== null && (
        <ObserveButton plate={plate} zoneId={zoneId} size="small" />
      )}
      {referencedCharge && (
        <Section title="Charge with this reference">
          <ChargeCard charge={referencedCharge} />
        </Section>
      )}
      {!isValid && !referencedCharge && lookups && (
        <RecentLookupList lookups={lookups} onSelect={selectRecentPlate} onClear={clearLookups} />
      )}
    </Screen>
  );
}
