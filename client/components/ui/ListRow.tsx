import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, type Tone } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Column, Row } from "./Layout";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

export interface ListRowProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="detail" colour="foregroundMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" colour="foregroundMuted" />)}
    </Row>
  );
  return onPress ? <SpringPressable onPress={onPress}>{content}</SpringPressable> : content;
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE } });
