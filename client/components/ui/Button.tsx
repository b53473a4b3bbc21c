import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { type ColourName, getTint, MIN_TOUCH_SIZE, RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

type ButtonVariant = "primary" | "secondary" | "danger" | "plain" | "hero";

const LABEL_COLOURS: Record<ButtonVariant | "disabled", ColourName> = {
  primary: "onPrimary",
  secondary: "foreground",
  danger: "danger",
  plain: "primary",
  hero: "onHero",
  disabled: "foregroundDisabled",
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: "small" | "medium" | "large";
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** In a row, the button's share of the free width. */
  flexGrow?: number;
  /** Replaces `label` for screen readers, where a list repeats one label. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "medium",
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  flexGrow,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const visibleVariant = isDisabled ? "disabled" : variant;
  const colour = LABEL_COLOURS[visibleVariant];
  const variantStyle = {
    primary: { backgroundColor: palette.primary },
    secondary: { backgroundColor: palette.surfaceRaised, borderColor: palette.outline },
    danger: { backgroundColor: getTint(palette, "danger") },
    plain: null,
    hero: { backgroundColor: palette.heroControl },
    disabled: variant !== "plain" && { borderColor: palette.outlineStrong },
  }[visibleVariant];

  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], variantStyle, { flexGrow }]}
    >
      {isLoading && <ActivityIndicator color={palette[colour]} />}
      {icon && !isLoading && <Icon name={icon} colour={colour} />}
      <Text
        variant={size === "small" ? "bodyStrong" : "button"}
        colour={colour}
        align="center"
        style={labelStyles[size]}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} colour={colour} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    maxWidth: "100%",
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: "transparent",
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.md },
  medium: { minHeight: 52, paddingHorizontal: 20 },
  large: { minHeight: 60, paddingHorizontal: SPACE.xl },
});

const labelStyles = StyleSheet.create({
  small: { fontSize: 15 },
  medium: {},
  large: { fontSize: 18, lineHeight: 24 },
});
