import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Button } from "@/components/ui/Button";
import type { IssueFlow } from "@/hooks/issue/useIssueFlow";
import { hasContent, hasDetailsOfOtherPlate } from "@/lib/issue/chargeDraft";

import { ContinueButton } from "./ContinueButton";

interface PlateActionsProps {
  flow: IssueFlow;
  onNextVehicle: () => void;
}

/** The footer of the plate step. "Next vehicle" is primary until an authorisation is overridden. */
export function PlateActions({ flow, onNextVehicle }: PlateActionsProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isBlocked = flow.isCheckBlocking || hasDetailsOfOtherPlate(flow.draft);
  const continueProps = { isDisabled: isBlocked, onPress: flow.submitStep };
  const nextVehicleProps = { label: "Next vehicle", flexGrow: 1, onPress: onNextVehicle };

  if (flow.check?.verdict === "authorised") {
    return (
      <>
        <Button {...continueProps} label="Continue" flexGrow={1} />
        <Button {...nextVehicleProps} variant={isBlocked ? "primary" : "secondary"} />
      </>
    );
  }
  return (
    <>
      {hasContent(flow.draft) && <Button {...nextVehicleProps} variant="secondary" />}
      {isBlocked && isKeyboardVisible ? (
        // The keyboard covers the banner that says why Continue is disabled.
        <Button label="See warning" flexGrow={2} onPress={() => Keyboard.dismiss()} />
      ) : (
        <ContinueButton {...continueProps} />
      )}
    </>
  );
}
