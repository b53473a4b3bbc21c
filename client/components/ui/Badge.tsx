import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { getTint, RADIUS, type Tone } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: getTint(usePalette(), tone) }]}>
      {icon && <Icon name={icon} size={14} colour={tone} />}
      <Text variant="badge" colour={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: "100%", paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADIUS.pill },
});
