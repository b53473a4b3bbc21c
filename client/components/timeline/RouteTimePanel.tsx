import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Layout";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useProfile } from "@/context/SessionContext";
import { useBottomInset } from "@/hooks/useBottomInset";
import type { RouteMoment } from "@/lib/timeline/routeMoment";
import type { TimelineEntry } from "@/lib/timeline/timelineEntry";
import { formatTime } from "@shared/format/time";
import { type TimeRange } from "@shared/rules/time";

import { EntrySummary } from "./EntrySummary";
import { TimeSlider } from "./TimeSlider";

/** Without the bottom safe area, and with an entry of two lines. */
export const ROUTE_PANEL_HEIGHT = 196;

function LatestEntry({ entry }: { entry: TimelineEntry | undefined }): ReactNode {
  const navigation = useNavigation();
  if (!entry) {
    return (
      <Text colour="foregroundMuted" align="center">
        None up to this time
      </Text>
    );
  }
  const { chargeId } = entry;
  if (chargeId === undefined) return <EntrySummary entry={entry} maxSubtitleLineCount={2} />;
  return (
    <SpringPressable
      accessibilityHint="Opens the charge"
      onPress={() => navigation.navigate("ChargeDetail", { chargeId })}
    >
      <EntrySummary entry={entry} maxSubtitleLineCount={2} />
    </SpringPressable>
  );
}

interface RouteTimePanelProps {
  range: TimeRange;
  at: string;
  moment: RouteMoment;
  entries: TimelineEntry[];
  onTimeChange: (at: string) => void;
}

/** The time slider, with where the agent was at that time and what they had last done. */
export function RouteTimePanel({
  range,
  at,
  moment,
  entries,
  onTimeChange,
}: RouteTimePanelProps): ReactNode {
  const palette = usePalette();
  const { timeZone } = useProfile().operator;
  const paddingBottom = useBottomInset() + SPACE.xs;
  const previousEntry = entries.findLast((entry) => entry.at < at);
  const nextEntry = entries.find((entry) => entry.at > at);

  return (
    <Column style={[styles.panel, { backgroundColor: palette.surface, paddingBottom }]}>
      <Column justify="center" style={[styles.entry, { borderColor: palette.outline }]}>
        <LatestEntry entry={entries.findLast((entry) => entry.at <= at)} />
      </Column>
      <Row>
        <IconButton
          icon="skip-back"
          variant="tile"
          accessibilityLabel="Previous event"
          isDisabled={!previousEntry}
          onPress={() => onTimeChange(previousEntry?.at ?? at)}
        />
        <Column isFlexible align="center">
          <Text role="heading" variant="display">
            {formatTime(at, timeZone)}
          </Text>
          <Text
            variant="detailStrong"
            colour={moment.isLocated ? "primary" : "warning"}
            numberOfLines={1}
          >
            {moment.label}
          </Text>
        </Column>
        <IconButton
          icon="skip-forward"
          variant="tile"
          accessibilityLabel="Next event"
          isDisabled={!nextEntry}
          onPress={() => onTimeChange(nextEntry?.at ?? at)}
        />
      </Row>
      <TimeSlider range={range} at={at} entries={entries} onTimeChange={onTimeChange} />
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  entry: { minHeight: 68, marginBottom: SPACE.md, borderBottomWidth: 1 },
});
