import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { IconTile } from "@/components/ui/IconTile";
import { Column, Row } from "@/components/ui/Layout";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { MAX_FONT_SCALE, Text } from "@/components/ui/Text";
import { FONT_FAMILIES, RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useProfile } from "@/context/SessionContext";
import type { TimelineEntry } from "@/lib/timeline/timelineEntry";
import { formatTime } from "@shared/format/time";

const TIME_WIDTH = 40;
const TILE_SIZE = 32;
const VERTICAL_PADDING = 6;

function EntryTile({ entry }: { entry: TimelineEntry }): ReactNode {
  const backgroundColor = usePalette()[entry.tone];
  return (
    <View>
      <IconTile icon={entry.icon} tone={entry.tone} size={TILE_SIZE} />
      {entry.sequenceNumber !== undefined && (
        <View style={[styles.numberBadge, { backgroundColor }]}>
          <Text
            variant="caption"
            colour="onPrimary"
            align="center"
            allowFontScaling={false}
            style={styles.number}
          >
            {entry.sequenceNumber}
          </Text>
        </View>
      )}
    </View>
  );
}

interface EntrySummaryProps {
  entry: TimelineEntry;
  /** Draws the line down to the next entry's tile. */
  hasConnector?: boolean;
  maxSubtitleLineCount?: number;
}

/** An entry's time, numbered tile and text. */
export function EntrySummary({
  entry,
  hasConnector = false,
  maxSubtitleLineCount,
}: EntrySummaryProps): ReactNode {
  const { timeZone } = useProfile().operator;
  const { outlineStrong } = usePalette();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { title, subtitle, plate, badges = [] } = entry;

  return (
    <Row align="stretch" style={styles.summary}>
      <Text
        variant="detail"
        colour="foregroundMuted"
        style={[styles.time, { minWidth: TIME_WIDTH * fontScale }]}
      >
        {formatTime(entry.at, timeZone)}
      </Text>
      <Column align="center">
        <EntryTile entry={entry} />
        {hasConnector && <View style={[styles.connector, { backgroundColor: outlineStrong }]} />}
      </Column>
      <Column isFlexible style={styles.text}>
        <Row canWrap justify="space-between" style={styles.titleRow}>
          <Text variant="bodyStrong">{title}</Text>
          {plate !== undefined && <PlateBadge plate={plate} size="small" />}
        </Row>
        <Text variant="detail" colour="foregroundMuted" numberOfLines={maxSubtitleLineCount}>
          {subtitle}
        </Text>
        {badges.length > 0 && (
          <Row canWrap gap="xs" style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 52, paddingVertical: VERTICAL_PADDING },
  time: { flexShrink: 0, paddingTop: 6 },
  connector: { flex: 1, width: 2, marginBottom: -2 * VERTICAL_PADDING },
  numberBadge: {
    position: "absolute",
    top: -4,
    end: -6,
    minWidth: 16,
    paddingHorizontal: 3,
    borderRadius: RADIUS.pill,
  },
  number: { fontFamily: FONT_FAMILIES.bold },
  text: { marginStart: SPACE.xs },
  titleRow: { rowGap: SPACE.xxs },
  badges: { marginTop: SPACE.xs },
});
