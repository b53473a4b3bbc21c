import { type ReactNode, useState } from "react";

import { ExportBar } from "@/components/reports/ExportBar";
import { ReportContent } from "@/components/reports/ReportContent";
import { ReportFilters } from "@/components/reports/ReportFilters";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useReportSummary } from "@/hooks/reports/useReport";
import { useToday } from "@/hooks/ui/useToday";
import { DEFAULT_RANGE_PRESET } from "@/lib/reports/rangePresets";
import type { ReportFilter } from "@shared/schemas/reports";

export default function ReportsScreen(): ReactNode {
  const today = useToday();
  const [filter, setFilter] = useState<ReportFilter>(DEFAULT_RANGE_PRESET.getRange(today));
  const summaryQuery = useReportSummary(filter);

  return (
    <Screen
      header={<StackHeader title="Reports" />}
      footer={<ExportBar filter={filter} />}
      onRefresh={summaryQuery.refetch}
    >
      <ReportFilters
        filter={filter}
        archivedZones={summaryQuery.data?.archivedZones}
        onChange={setFilter}
      />
      <ReportContent range={filter} summaryQuery={summaryQuery} />
    </Screen>
  );
}
