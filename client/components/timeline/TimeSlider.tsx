import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useProfile } from "@/context/SessionContext";
import type { TimelineEntry } from "@/lib/timeline/timelineEntry";
import { formatTime } from "@shared/format/time";
import { MINUTE_MS, type TimeRange, toTimestamp } from "@shared/rules/time";

function toEpochMinute(timestamp: string): number {
  return Math.floor(Date.parse(timestamp) / MINUTE_MS);
}

interface TimeSliderProps {
  range: TimeRange;
  at: string;
  /** A minute that has one of these selects its exact time. */
  entries: TimelineEntry[];
  onTimeChange: (at: string) => void;
}

export function TimeSlider({ range, at, entries, onTimeChange }: TimeSliderProps): ReactNode {
  const palette = usePalette();
  const { timeZone } = useProfile().operator;
  // The native sliders hold 32-bit floats, which are too coarse for an epoch time.
  const firstMinute = toEpochMinute(range.start);

  function handleValueChange(minuteOffset: number): void {
    const minute = firstMinute + minuteOffset;
    if (minute === toEpochMinute(at)) return;
    const firstEntry = entries.find((entry) => toEpochMinute(entry.at) === minute);
    onTimeChange(firstEntry?.at ?? toTimestamp(minute * MINUTE_MS));
  }

  return (
    <Row>
      <Text variant="caption" colour="foregroundMuted">
        {formatTime(range.start, timeZone)}
      </Text>
      <Slider
        aria-label="Time of day"
        aria-valuetext={formatTime(at, timeZone)}
        step={1}
        tapToSeek
        maximumValue={Math.max(1, toEpochMinute(range.end) - firstMinute)}
        value={toEpochMinute(at) - firstMinute}
        onValueChange={handleValueChange}
        minimumTrackTintColor={palette.primary}
        maximumTrackTintColor={palette.switchTrackOff}
        thumbTintColor={palette.primary}
        style={styles.slider}
      />
      <Text variant="caption" colour="foregroundMuted">
        {formatTime(range.end, timeZone)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: MIN_TOUCH_SIZE } });
