import { type ReactNode, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { PlateChoices } from "@/components/checks/PlateChoices";
import { PlateField } from "@/components/checks/PlateField";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { usePlateSuggestions } from "@/hooks/checks/usePlateSuggestions";
import { isValidPlate } from "@shared/rules/plate";

interface PatrolKeyboardProps {
  header: ReactNode;
  zoneId: string;
  onPlate: (plate: string) => void;
  onUseCamera: () => void;
  children: ReactNode;
}

/** Patrol by typing. The field keeps the keyboard from one vehicle to the next. */
export function PatrolKeyboard({
  header,
  zoneId,
  onPlate,
  onUseCamera,
  children,
}: PatrolKeyboardProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [typedPlate, setTypedPlate] = useState("");
  const suggestions = usePlateSuggestions(typedPlate, zoneId);

  function submitPlate(plate: string): void {
    if (!isValidPlate(plate)) return;
    setTypedPlate("");
    inputRef.current?.focus();
    onPlate(plate);
  }

  const footer = (
    <>
      <Button
        label="Use camera"
        icon="camera"
        variant="secondary"
        flexGrow={1}
        onPress={onUseCamera}
      />
      <Button
        label="Check"
        flexGrow={2}
        isDisabled={!isValidPlate(typedPlate)}
        onPress={() => submitPlate(typedPlate)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PlateField
        ref={inputRef}
        value={typedPlate}
        onChange={setTypedPlate}
        onSubmit={() => submitPlate(typedPlate)}
        autoFocus
      />
      <PlateChoices title="Authorised here" plates={suggestions} onSelect={submitPlate} />
      {children}
    </Screen>
  );
}
