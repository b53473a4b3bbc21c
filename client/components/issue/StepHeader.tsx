import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Layout";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";
import { useIsShortWindow } from "@/hooks/ui/useIsShortWindow";
import { ISSUE_STEPS, type IssueStep } from "@/lib/issue/chargeDraft";

import { StepIndicator } from "./StepIndicator";

interface StepHeaderProps {
  currentStep: IssueStep;
  onSelectStep: (step: IssueStep) => void;
  onBack: () => void;
  onClose: () => void;
}

/** In a short window the indicator replaces the title, which leaves more room above the keyboard. */
export function StepHeader({
  currentStep,
  onSelectStep,
  onBack,
  onClose,
}: StepHeaderProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const isFirstStep = currentStep === ISSUE_STEPS[0];
  const backButton = <IconButton icon="chevron-left" accessibilityLabel="Back" onPress={onBack} />;
  const closeButton = <IconButton icon="x" accessibilityLabel="Close" onPress={onClose} />;
  const leading = isFirstStep ? closeButton : backButton;
  const trailing = !isFirstStep && closeButton;
  const indicator = <StepIndicator currentStep={currentStep} onSelect={onSelectStep} />;

  if (isShortWindow) {
    return (
      <Row style={styles.singleRow}>
        {leading}
        <Column isFlexible>{indicator}</Column>
        <View style={styles.trailing}>{trailing}</View>
      </Row>
    );
  }
  return (
    <>
      <StackHeader title="Issue charge" leading={leading} trailing={trailing} />
      <View style={styles.secondRow}>{indicator}</View>
    </>
  );
}

const styles = StyleSheet.create({
  singleRow: { gap: 0, paddingHorizontal: SPACE.xs },
  trailing: { minWidth: MIN_TOUCH_SIZE },
  secondRow: { marginTop: -SPACE.xs, paddingHorizontal: SPACE.lg },
});
