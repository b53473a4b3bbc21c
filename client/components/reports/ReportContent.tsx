import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Skeleton } from "@/components/ui/Skeleton";
import { formatDayRange } from "@shared/format/dayRange";
import type { ReportFilter } from "@shared/schemas/reports";

export interface ReportProps {
  filter: ReportFilter;
}

interface ReportContentProps<Report> {
  query: UseQueryResult<Report>;
  children: (report: Report) => ReactNode;
}

/** Renders the report of `query`, or else its error or a skeleton. */
export function ReportContent<Report>({
  query: { data, error, refetch },
  children,
}: ReportContentProps<Report>): ReactNode {
  if (error) return <ErrorState title="Couldn't load the report" error={error} onRetry={refetch} />;
  return data ? children(data) : <Skeleton height={180} count={3} />;
}

export function EmptyReport({ title, filter }: ReportProps & { title: string }): ReactNode {
  return (
    <EmptyState
      icon="bar-chart-2"
      title={title}
      message={`Nothing matches for ${formatDayRange(filter)}. Try other dates, another zone or another agent.`}
    />
  );
}
