import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Screen } from "@/components/ui/Screen";
import { MAX_CELL_FONT_SCALE, Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/theme";
import type { IssueFlow } from "@/hooks/issue/useIssueFlow";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import { useScrollReset } from "@/hooks/ui/useScrollReset";
import { hasContent, ISSUE_STEPS } from "@/lib/issue/chargeDraft";
import { STEP_TITLES } from "@/lib/issue/draftText";

import { IssueWarnings } from "./IssueWarnings";
import { LeaveSheet } from "./LeaveSheet";
import { StepHeader } from "./StepHeader";

interface StepLayoutProps {
  flow: IssueFlow;
  hasPlateBadge?: boolean;
  /** Scrolls to the top when it becomes true, to show a banner that blocks the step. */
  hasBlockingBanner?: boolean;
  /** Ignores touches and the back button, so that the draft cannot change while it is issued. */
  isLocked?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  flow,
  hasPlateBadge = false,
  hasBlockingBanner = false,
  isLocked = false,
  footer,
  children,
}: StepLayoutProps): ReactNode {
  const { draft, updateDraft, failedSubmitCount } = flow;
  const navigation = useNavigation();
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  const previousStep = ISSUE_STEPS[ISSUE_STEPS.indexOf(draft.step) - 1];
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollReset(scrollViewRef, hasBlockingBanner);
  useScrollReset(scrollViewRef, flow.warnings.length);
  // Every step has its required fields first.
  useScrollReset(scrollViewRef, failedSubmitCount);

  function leaveFlow(): void {
    setIsLeaveSheetOpen(false);
    navigation.goBack();
  }

  function markDrivenAway(): void {
    setIsLeaveSheetOpen(false);
    updateDraft({ hasDrivenAway: true });
  }

  function requestLeave(): void {
    if (hasContent(draft)) setIsLeaveSheetOpen(true);
    else leaveFlow();
  }

  function goBack(): void {
    if (isLocked) return;
    if (previousStep) updateDraft({ step: previousStep });
    else requestLeave();
  }
  useHardwareBack(useIsFocused(), goBack);

  const header = (
    <StepHeader
      currentStep={draft.step}
      onSelectStep={(step) => updateDraft({ step })}
      onBack={goBack}
      onClose={requestLeave}
    />
  );

  return (
    <Column isFlexible style={isLocked && styles.locked}>
      <Screen header={header} footer={footer} scrollViewRef={scrollViewRef}>
        <Row canWrap justify="space-between" style={styles.titleRow}>
          <Text role="heading" variant="display" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
            {STEP_TITLES[draft.step]}
          </Text>
          {hasPlateBadge && <PlateBadge plate={draft.plate} size="large" />}
        </Row>
        <IssueWarnings flow={flow} />
        {draft.hasDrivenAway && (
          <Banner
            tone="warning"
            icon="log-out"
            title="The vehicle drove away"
            message="Finish the charge so that the office can post it. A photo of the empty bay will do."
          >
            <Button
              label="It's still here"
              variant="secondary"
              size="small"
              onPress={() => updateDraft({ hasDrivenAway: false })}
            />
          </Banner>
        )}
        {children}
      </Screen>
      {isLeaveSheetOpen && (
        <LeaveSheet
          onLeave={leaveFlow}
          onDrivenAway={markDrivenAway}
          onClose={() => setIsLeaveSheetOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: "none" },
  titleRow: { marginTop: -SPACE.xs },
});
