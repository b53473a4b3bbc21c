import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACE, type Tone } from "@/constants/theme";
import { useIsNarrowWindow } from "@/hooks/ui/useIsNarrowWindow";

import { Card } from "./Card";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface StatCardProps {
  icon: IconName;
  tone: Tone;
  value: string | number;
  label: string;
  onPress?: () => void;
}

/** Two of these share a `Row`. */
export function StatCard({ icon, tone, value, label, onPress }: StatCardProps): ReactNode {
  const isNarrowWindow = useIsNarrowWindow();
  const labelText = (
    <Text variant="detail" colour="foregroundMuted">
      {label}
    </Text>
  );
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${label}: ${value}`}
      style={[styles.card, isNarrowWindow && styles.narrowCard]}
    >
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={isNarrowWindow ? 32 : 40} />
        <Column isFlexible>
          <Text variant="title">{value}</Text>
          {!isNarrowWindow && labelText}
        </Column>
      </Row>
      {isNarrowWindow && labelText}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  narrowCard: { gap: SPACE.xs, paddingVertical: SPACE.md },
});
