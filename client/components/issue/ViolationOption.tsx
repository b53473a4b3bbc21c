import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { getTint, RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { formatRequiredObservation } from "@/lib/observations/observationText";
import { playSelectionHaptic } from "@/services/haptics";
import { formatMoney } from "@shared/format/money";
import { joinDetails } from "@shared/format/text";
import type { ViolationCode } from "@shared/schemas/violationCodes";

const MAX_COLLAPSED_LINE_COUNT = 4;

interface ViolationOptionProps {
  violationCode: ViolationCode;
  isSelected: boolean;
  onSelect: () => void;
}

export function ViolationOption({
  violationCode,
  isSelected,
  onSelect,
}: ViolationOptionProps): ReactNode {
  const palette = usePalette();
  const { code, description, amountMinor, currency } = violationCode;
  const colourStyle = isSelected
    ? { backgroundColor: getTint(palette, "primary"), borderColor: palette.primary }
    : { backgroundColor: palette.surface, borderColor: palette.outline };

  function handlePress(): void {
    playSelectionHaptic();
    onSelect();
  }

  return (
    <SpringPressable role="radio" aria-checked={isSelected} onPress={handlePress}>
      <Row gap="md" style={[styles.option, colourStyle]}>
        <Icon
          name={isSelected ? "check-circle" : "circle"}
          size={22}
          colour={isSelected ? "primary" : "foregroundMuted"}
        />
        <Column isFlexible>
          <Text
            variant="bodyStrong"
            numberOfLines={isSelected ? undefined : MAX_COLLAPSED_LINE_COUNT}
          >
            {description}
          </Text>
          <Row align="baseline">
            <Text variant="detail" colour="foregroundMuted" style={styles.code}>
              {joinDetails(`Code ${code}`, formatRequiredObservation(violationCode))}
            </Text>
            <Text variant="button" colour={isSelected ? "primary" : "foreground"}>
              {formatMoney(amountMinor, currency)}
            </Text>
          </Row>
        </Column>
      </Row>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  code: { flex: 1 },
});
