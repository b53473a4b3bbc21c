import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type ColourName, MIN_TOUCH_SIZE, RADIUS } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `floating` is for a button over a map. */
  variant?: "plain" | "tile" | "floating";
  colour?: ColourName;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = "plain",
  colour,
  isDisabled = false,
  isRepeatable,
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  const variantStyle = {
    plain: null,
    tile: { backgroundColor: palette.surfaceRaised, borderRadius: RADIUS.tile },
    floating: { backgroundColor: palette.surface, borderColor: palette.outline, borderWidth: 1 },
  }[variant];

  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, variantStyle, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={variant === "plain" ? 24 : 22} colour={colour} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: 0.35 },
});
