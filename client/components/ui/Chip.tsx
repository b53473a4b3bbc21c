import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useIsNarrowWindow } from "@/hooks/ui/useIsNarrowWindow";
import { playSelectionHaptic } from "@/services/haptics";

import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** Shows a chevron, for a chip that opens a picker. */
  hasPicker?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasPicker = false,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const palette = usePalette();
  const isNarrowWindow = useIsNarrowWindow();
  const colour = isSelected ? "onPrimary" : "foreground";
  const colourStyle = isSelected
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { backgroundColor: palette.surface, borderColor: palette.outline };

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <Row style={[styles.chip, isNarrowWindow && styles.narrow, colourStyle]}>
        {icon && <Icon name={icon} size={14} colour={colour} />}
        <Text variant="detailStrong" colour={colour} numberOfLines={1}>
          {label}
        </Text>
        {hasPicker && <Icon name="chevron-down" size={16} colour={colour} />}
      </Row>
    </SpringPressable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

/** One line of chips that scrolls sideways, to the edges of a parent with the screen's gutter. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: "100%", justifyContent: "center" },
  chip: {
    minHeight: 40,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  narrow: { paddingHorizontal: 10 },
  group: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  scrollerContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
