import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { CalendarSheet } from "@/components/ui/CalendarSheet";
import { HeroCard, HeroFigure } from "@/components/ui/HeroCard";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Layout";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";
import { useIsShortWindow } from "@/hooks/ui/useIsShortWindow";
import { useToday } from "@/hooks/ui/useToday";
import { formatCount, formatDistance, joinDetails } from "@shared/format/text";
import { formatDuration, formatRelativeDay } from "@shared/format/time";
import { addCalendarDays, HOUR_MS, MINUTE_MS } from "@shared/rules/time";
import type { DaySummary } from "@shared/schemas/timeline";

const METRES_PER_KILOMETRE = 1000;

/** `3:44` */
function formatHoursAndMinutes(durationMs: number): string {
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return `${Math.floor(durationMs / HOUR_MS)}:${String(minutes).padStart(2, "0")}`;
}

/** `3h 44m · 12 charges · 6.2 km` */
function formatDayTotals({ onDutyMs, chargeCount, distanceM }: DaySummary): string {
  return joinDetails(
    formatDuration(onDutyMs),
    formatCount(chargeCount, "charge"),
    formatDistance(distanceM),
  );
}

function DayFigures({ summary }: Pick<DayHeroProps, "summary">): ReactNode {
  const figures = [
    { label: "On duty", value: summary && formatHoursAndMinutes(summary.onDutyMs) },
    { label: "Checked", value: summary?.checkCount },
    { label: "Charges", value: summary?.chargeCount },
    { label: "km", value: summary && (summary.distanceM / METRES_PER_KILOMETRE).toFixed(1) },
  ];
  return (
    <Row canWrap gap="xs" style={styles.figures}>
      {figures.map(({ label, value = "–" }) => (
        <HeroFigure key={label} label={label} value={value} align="center" />
      ))}
    </Row>
  );
}

interface DayHeroProps {
  day: string;
  /** Undefined while the day loads. */
  summary: DaySummary | undefined;
  onDayChange: (day: string) => void;
}

/** The day and its totals. In a short window the totals are one line, to leave room for entries. */
export function DayHero({ day, summary, onDayChange }: DayHeroProps): ReactNode {
  const today = useToday();
  const isShortWindow = useIsShortWindow();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dayLabel = formatRelativeDay(day, today);

  return (
    <HeroCard style={styles.card}>
      <Row gap="xxs">
        <IconButton
          icon="chevron-left"
          colour="onHero"
          accessibilityLabel="Previous day"
          isRepeatable
          onPress={() => onDayChange(addCalendarDays(day, -1))}
        />
        <SpringPressable
          accessibilityHint="Opens the calendar"
          onPress={() => setIsCalendarOpen(true)}
          style={styles.dayButton}
        >
          <Row>
            <Text variant="bodyStrong" colour="onHero" align="center">
              {dayLabel}
            </Text>
            <Icon name="calendar" size={15} colour="onHeroMuted" />
          </Row>
          {isShortWindow && (
            <Text variant="caption" colour="onHeroMuted" align="center">
              {summary ? formatDayTotals(summary) : "–"}
            </Text>
          )}
        </SpringPressable>
        <IconButton
          icon="chevron-right"
          colour="onHero"
          accessibilityLabel="Next day"
          isRepeatable
          isDisabled={day >= today}
          onPress={() => onDayChange(addCalendarDays(day, 1))}
        />
      </Row>
      {!isShortWindow && <DayFigures summary={summary} />}
      {isCalendarOpen && (
        <CalendarSheet
          title="Choose a day"
          selectedDay={day}
          maxDay={today}
          onSelect={onDayChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: SPACE.xs },
  dayButton: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACE.sm,
  },
  figures: { paddingBottom: SPACE.md },
});
