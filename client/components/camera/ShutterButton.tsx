import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Column } from "@/components/ui/Layout";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

interface ShutterButtonProps {
  accessibilityLabel: string;
  isDisabled: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export function ShutterButton({
  accessibilityLabel,
  isDisabled,
  isBusy,
  onPress,
}: ShutterButtonProps): ReactNode {
  const { onHero, viewfinder } = usePalette();
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.ring, { borderColor: onHero }, isDisabled && styles.disabled]}
    >
      <Column isFlexible justify="center" style={[styles.disc, { backgroundColor: onHero }]}>
        {isBusy && <ActivityIndicator color={viewfinder} />}
      </Column>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  ring: { width: 76, height: 76, padding: SPACE.xs, borderRadius: RADIUS.pill, borderWidth: 4 },
  disc: { borderRadius: RADIUS.pill },
  disabled: { opacity: 0.4 },
});
