import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Skeleton } from "@/components/ui/Skeleton";
import { type DayRange, formatDayRange } from "@shared/format/dayRange";
import { getReportRangeError } from "@shared/rules/reportRange";
import type { ReportSummary } from "@shared/schemas/reports";

import { ReportCharts } from "./ReportCharts";
import { ReportTotals } from "./ReportTotals";

interface ReportContentProps {
  range: DayRange;
  summaryQuery: UseQueryResult<ReportSummary>;
}

export function ReportContent({ range, summaryQuery }: ReportContentProps): ReactNode {
  const { data: summary, error, refetch } = summaryQuery;
  const rangeError = getReportRangeError(range);

  if (rangeError) {
    return (
      <Banner
        tone="danger"
        icon="calendar"
        title="This range is too long"
        message={rangeError}
        isBlocking
      />
    );
  }
  if (error) return <ErrorState title="Couldn't load the report" error={error} onRetry={refetch} />;
  if (!summary) return <Skeleton height={180} count={3} />;
  if (summary.chargeCount === 0) {
    return (
      <EmptyState
        icon="bar-chart-2"
        title="No charges found"
        message={`Nothing matches for ${formatDayRange(range)}. Try other dates, another zone or another agent.`}
      />
    );
  }
  return (
    <>
      <ReportTotals range={range} summary={summary} />
      <ReportCharts summary={summary} />
    </>
  );
}
