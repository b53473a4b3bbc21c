import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/ui/IconTile";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { FONT_FAMILIES, RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useProfile } from "@/context/SessionContext";
import { useFontScale } from "@/hooks/ui/useFontScale";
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

interface EntryLayoutProps {
  entry: TimelineEntry;
  /** Draws the line down to the next entry's tile. */
  hasConnector?: boolean;
  children: ReactNode;
}

/** An entry's time and numbered tile, beside its text. */
export function EntryLayout({
  entry,
  hasConnector = false,
  children,
}: EntryLayoutProps): ReactNode {
  const { timeZone } = useProfile().operator;
  const { outlineStrong } = usePalette();
  const fontScale = useFontScale();

  return (
    <Row align="stretch" style={styles.layout}>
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
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  layout: { minHeight: 52, paddingVertical: VERTICAL_PADDING },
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
});
