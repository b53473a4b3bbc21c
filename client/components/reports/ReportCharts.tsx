import type { ReactNode } from "react";

import { BarChart } from "@/components/ui/BarChart";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { ShareBars } from "@/components/ui/ShareBars";
import { formatViolation } from "@shared/format/charge";
import { formatCount } from "@shared/format/text";
import { formatDay } from "@shared/format/time";
import type { ReportSummary } from "@shared/schemas/reports";

const CHART_HEIGHT = 96;
const DAYS_PER_WEEK = 7;

/** `Mon` within a week; otherwise `31`, or `1 Jan` where a month starts. */
function formatBarLabel(day: string, dayCount: number): string {
  if (dayCount <= DAYS_PER_WEEK) return formatDay(day, "EEE");
  return formatDay(day, day.endsWith("-01") ? "d MMM" : "d");
}

export function ReportCharts({ summary }: { summary: ReportSummary }): ReactNode {
  const { days, violations } = summary;
  const bars = days.map(({ day, chargeCount }) => ({
    key: day,
    value: chargeCount,
    label: formatBarLabel(day, days.length),
    accessibilityLabel: `${formatDay(day)}: ${formatCount(chargeCount, "charge")}`,
  }));
  const shares = violations.map((violation) => ({
    key: violation.violationCode,
    label: formatViolation(violation),
    value: violation.chargeCount,
    valueLabel: violation.chargeCount.toLocaleString("en"),
  }));

  return (
    <>
      {days.length > 1 && (
        <Section title="By day">
          <Card>
            <BarChart
              bars={bars}
              height={CHART_HEIGHT}
              startsAtEnd
              overflowHint="Swipe the chart for earlier days"
            />
          </Card>
        </Section>
      )}
      <Section title="By violation">
        <Card>
          <ShareBars shares={shares} />
        </Card>
      </Section>
    </>
  );
}
