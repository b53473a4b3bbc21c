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
import { useToday } from "@/hooks/useToday";
import { formatRelativeDay } from "@shared/format/time";
import { addCalendarDays, HOUR_MS, MINUTE_MS } from "@shared/rules/time";
import type { DaySummary } from "@shared/schemas/timeline";

const METRES_PER_KILOMETRE = 1000;

/** `3:44` */
function formatHoursAndMinutes(durationMs: number): string {
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return `${Math.floor(durationMs / HOUR_MS)}:${String(minutes).padStart(2, "0")}`;
}

interface DayHeroProps {
  day: string;
  /** Undefined while the day loads. */
  summary: DaySummary | undefined;
  onDayChange: (day: string) => void;
}

export function DayHero({ day, summary, onDayChange }: DayHeroProps): ReactNode {
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dayLabel = formatRelativeDay(day, today);
  const figures = [
    { label: "On duty", value: summary && formatHoursAndMinutes(summary.onDutyMs) },
    { label: "Charges", value: summary?.chargeCount },
    { label: "Resolved", value: summary?.resolutionCount },
    { label: "km", value: summary && (summary.distanceM / METRES_PER_KILOMETRE).toFixed(1) },
  ];

  return (
    <HeroCard style={styles.card}>
      <Row gap="xxs">
        <IconButton
          icon="chevron-left"
          colour="onHero"
          accessibilityLabel="Previous day"
          onPress={() => onDayChange(addCalendarDays(day, -1))}
        />
        <SpringPressable
          aria-label={`${dayLabel}, choose a day`}
          onPress={() => setIsCalendarOpen(true)}
          style={styles.dayButton}
        >
          <Text variant="bodyStrong" colour="onHero" align="center">
            {dayLabel}
          </Text>
          <Icon name="calendar" size={15} colour="onHeroMuted" />
        </SpringPressable>
        <IconButton
          icon="chevron-right"
          colour="onHero"
          accessibilityLabel="Next day"
          isDisabled={day >= today}
          onPress={() => onDayChange(addCalendarDays(day, 1))}
        />
      </Row>
      <Row canWrap gap="xs">
        {figures.map(({ label, value = "–" }) => (
          <HeroFigure key={label} label={label} value={value} align="center" />
        ))}
      </Row>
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
  card: { gap: 0, paddingTop: 0, paddingHorizontal: SPACE.xs, paddingBottom: SPACE.md },
  dayButton: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACE.sm,
  },
});
