import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { Text } from "@/components/ui/Text";
import { getTint, RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

import type { DecisionText } from "./decisionText";

interface DecisionCardProps {
  plate: string;
  text: DecisionText;
  detail: string;
}

export function DecisionCard({
  plate,
  text: { tone, icon, title },
  detail,
}: DecisionCardProps): ReactNode {
  const palette = usePalette();
  const colourStyle = { backgroundColor: getTint(palette, tone), borderColor: palette[tone] };

  return (
    <Column accessible role="alert" aria-live="polite" gap="md" style={[styles.card, colourStyle]}>
      <Row canWrap justify="space-between">
        <PlateBadge plate={plate} size="hero" />
        <Icon name={icon} size={36} colour={tone} />
      </Row>
      <Column>
        <Text variant="title" colour={tone}>
          {title}
        </Text>
        <Text variant="detail" colour="foregroundMuted">
          {detail}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, borderRadius: RADIUS.card, borderWidth: 1 },
});
