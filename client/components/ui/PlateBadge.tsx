import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FONT_FAMILIES, MAX_FONT_SCALE, RADIUS } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

import { MAX_CELL_FONT_SCALE, Text } from "./Text";

const FONT_SIZES = { small: 14, medium: 18, large: 24, hero: 28 };

interface PlateBadgeProps {
  plate: string;
  size?: keyof typeof FONT_SIZES;
}

export function PlateBadge({ plate, size = "medium" }: PlateBadgeProps): ReactNode {
  const fontSize = FONT_SIZES[size];
  const badgeStyle = { backgroundColor: usePalette().plate, paddingHorizontal: fontSize / 2 };
  const textStyle = { fontSize, lineHeight: fontSize * 1.5, letterSpacing: fontSize / 16 };

  return (
    <View style={[styles.badge, badgeStyle]}>
      <Text
        colour="onPlate"
        numberOfLines={1}
        maxFontSizeMultiplier={size === "hero" ? MAX_CELL_FONT_SCALE : MAX_FONT_SCALE}
        style={[styles.text, textStyle]}
      >
        {plate}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingVertical: 2, borderRadius: RADIUS.badge },
  text: { fontFamily: FONT_FAMILIES.plate },
});
