import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { MAX_CELL_FONT_SCALE, Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE, RADIUS, SPACE, type Tone } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { ISSUE_STEPS, type IssueStep } from "@/lib/issue/chargeDraft";
import { formatStepNumber, STEP_TITLES } from "@/lib/issue/draftText";

interface StepIndicatorProps {
  currentStep: IssueStep;
  /** Only a completed step can be selected. */
  onSelect: (step: IssueStep) => void;
}

function getStepTone(index: number, currentIndex: number): Tone {
  if (index < currentIndex) return "success";
  return index === currentIndex ? "primary" : "foregroundMuted";
}

export function StepIndicator({ currentStep, onSelect }: StepIndicatorProps): ReactNode {
  const palette = usePalette();
  const currentIndex = ISSUE_STEPS.indexOf(currentStep);

  return (
    <Row justify="center" style={styles.row}>
      {ISSUE_STEPS.map((step, index) => {
        const tone = getStepTone(index, currentIndex);
        const isComplete = index < currentIndex;
        const connectorColour = index <= currentIndex ? palette.success : palette.outlineStrong;
        return (
          <Fragment key={step}>
            {index > 0 && <View style={[styles.connector, { backgroundColor: connectorColour }]} />}
            <SpringPressable
              aria-label={`${formatStepNumber(step)}: ${STEP_TITLES[step]}`}
              aria-selected={step === currentStep}
              disabled={!isComplete}
              onPress={() => onSelect(step)}
              style={[styles.centred, styles.touchTarget]}
            >
              <View style={[styles.centred, styles.circle, { borderColor: palette[tone] }]}>
                {isComplete ? (
                  <Icon name="check" size={16} colour={tone} />
                ) : (
                  <Text variant="badge" colour={tone} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
                    {index + 1}
                  </Text>
                )}
              </View>
            </SpringPressable>
          </Fragment>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  centred: { alignItems: "center", justifyContent: "center" },
  touchTarget: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  circle: { width: 28, height: 28, borderRadius: RADIUS.pill, borderWidth: 2 },
  connector: { flexShrink: 1, width: 48, height: 2, marginHorizontal: -SPACE.xs },
});
