import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

import { SpringPressable } from "./SpringPressable";

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must not contain another control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, style }: CardProps): ReactNode {
  const { surface, outline } = usePalette();
  const cardStyle = [styles.card, { backgroundColor: surface, borderColor: outline }, style];

  if (!onPress) {
    return (
      <View
        accessible={accessibilityLabel !== undefined}
        aria-label={accessibilityLabel}
        style={cardStyle}
      >
        {children}
      </View>
    );
  }
  return (
    <SpringPressable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.card, borderWidth: 1 },
});
