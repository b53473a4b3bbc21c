import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { HERO_GRADIENTS, RADIUS, SPACE } from "@/constants/theme";

import { Column } from "./Layout";
import { Text } from "./Text";

interface HeroCardProps {
  children: ReactNode;
  gradient?: keyof typeof HERO_GRADIENTS;
  style?: StyleProp<ViewStyle>;
}

/** Dark in both colour schemes. Its text uses `onHero` and `onHeroMuted`. */
export function HeroCard({ children, gradient = "navy", style }: HeroCardProps): ReactNode {
  return (
    <LinearGradient
      colors={HERO_GRADIENTS[gradient]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, style]}
    >
      {children}
    </LinearGradient>
  );
}

interface HeroFigureProps {
  value: string | number;
  label: string;
  align?: "center";
}

export function HeroFigure({ value, label, align }: HeroFigureProps): ReactNode {
  return (
    <Column accessible aria-label={`${label}: ${value}`} align={align} style={styles.figure}>
      <Text variant="figure" colour="onHero">
        {value}
      </Text>
      <Text variant="label" colour="onHeroMuted">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: 18, borderRadius: RADIUS.hero },
  figure: { flexGrow: 1 },
});
