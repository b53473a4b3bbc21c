import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, SPACE, type Tone } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Column, Row } from "./Layout";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

export interface ListRowProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  /** Follows the title, or wraps below it. Unlike `trailing`, it takes no width from the subtitle. */
  badge?: ReactNode;
  subtitle?: string;
  maxSubtitleLineCount?: number;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  icon,
  tone,
  title,
  badge,
  subtitle,
  maxSubtitleLineCount,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const titleText = <Text variant="bodyStrong">{title}</Text>;
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && (
        <Column style={styles.icon}>
          <IconTile icon={icon} tone={tone} />
        </Column>
      )}
      <Column isFlexible>
        {badge ? (
          <Row canWrap justify="space-between" style={styles.titleRow}>
            {titleText}
            {badge}
          </Row>
        ) : (
          titleText
        )}
        {subtitle !== undefined && (
          <Text variant="detail" colour="foregroundMuted" numberOfLines={maxSubtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" colour="foregroundMuted" />)}
    </Row>
  );
  return onPress ? <SpringPressable onPress={onPress}>{content}</SpringPressable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  icon: { alignSelf: "flex-start", height: MIN_TOUCH_SIZE, justifyContent: "center" },
  titleRow: { rowGap: SPACE.xxs, marginBottom: SPACE.xxs },
});
