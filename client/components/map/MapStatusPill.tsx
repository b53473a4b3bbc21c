import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { MAX_CELL_FONT_SCALE, Text } from "@/components/ui/Text";
import { type ColourName, MIN_TOUCH_SIZE, RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

interface MapStatusPillProps {
  icon: IconName;
  label: string;
  colour?: ColourName;
}

/** Fills the width that the round buttons of a map's top bar leave. */
export function MapStatusPill({
  icon,
  label,
  colour = "foreground",
}: MapStatusPillProps): ReactNode {
  const { surface, outline } = usePalette();
  return (
    <Row
      accessible
      role="status"
      isFlexible
      style={[styles.pill, { backgroundColor: surface, borderColor: outline }]}
    >
      <Icon name={icon} size={16} colour={colour} />
      <Text
        variant="detailStrong"
        colour={colour}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
