import type { ReactNode } from "react";

import { formatViolation } from "@shared/format/charge";
import { formatCount } from "@shared/format/text";
import { formatDay } from "@shared/format/time";
import type { ReportSummary } from "@shared/schemas/reports";

import { BarChart } from "../ui/BarChart";
import { Card } from "../ui/Card";
import { Section } from "../ui/Section";
import { ShareBars } from "../ui/ShareBars";

const CHART_HEIGHT = 96;
const DAYS_PER_WEEK = 7;

export function ReportCharts({ summary }: { summary: ReportSummary }): ReactNode {
  const { days, violations } = summary;
  const dayPattern = days.length <= DAYS_PER_WEEK ? "EEE" : "d MMM";
  const bars = days.map(({ day, chargeCount }) => ({
    key: day,
    value: chargeCount,
    label: formatDay(day, dayPattern),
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
            <BarChart bars={bars} height={CHART_HEIGHT} />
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
