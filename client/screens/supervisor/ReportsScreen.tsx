import { type ReactNode, useState } from "react";

import { ExportBar } from "@/components/reports/ExportBar";
import { ReportContent } from "@/components/reports/ReportContent";
import { ReportFilters } from "@/components/reports/ReportFilters";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useReportSummary } from "@/hooks/useReport";
import { useToday } from "@/hooks/useToday";
import { getRecentDays } from "@/lib/reports/rangePresets";
import type { ReportFilter } from "@shared/schemas/reports";

const DEFAULT_DAY_COUNT = 7;

export default function ReportsScreen(): ReactNode {
  const today = useToday();
  const [filter, setFilter] = useState<ReportFilter>(getRecentDays(today, DEFAULT_DAY_COUNT));
  const summaryQuery = useReportSummary(filter);

  return (
    <Screen
      header={<StackHeader title="Reports" />}
      footer={<ExportBar filter={filter} />}
      onRefresh={summaryQuery.refetch}
    >
      <ReportFilters filter={filter} onChange={setFilter} />
      <ReportContent range={filter} summaryQuery={summaryQuery} />
    </Screen>
  );
}
