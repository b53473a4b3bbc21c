import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Tone } from "@/constants/theme";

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
  return (
    <Card onPress={onPress} accessibilityLabel={`${label}: ${value}`} style={styles.card}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={40} />
        <Column isFlexible>
          <Text variant="title">{value}</Text>
          <Text variant="detail" colour="foregroundMuted">
            {label}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, justifyContent: "center" } });
