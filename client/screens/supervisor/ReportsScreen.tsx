import { capitalize } from "es-toolkit";
import { type ReactNode, useState } from "react";

import { ChargeReport } from "@/components/reports/ChargeReport";
import { CoverageReport } from "@/components/reports/CoverageReport";
import { ExportBar } from "@/components/reports/ExportBar";
import { ReportFilters } from "@/components/reports/ReportFilters";
import { TeamReport } from "@/components/reports/TeamReport";
import { Banner } from "@/components/ui/Banner";
import { FilterChips } from "@/components/ui/FilterChips";
import { Column } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { useSession } from "@/context/SessionContext";
import { useReportSummary } from "@/hooks/reports/useReport";
import { useToday } from "@/hooks/ui/useToday";
import { REPORTS_QUERY_KEY } from "@/lib/reports/downloadReport";
import { DEFAULT_RANGE_PRESET } from "@/lib/reports/rangePresets";
import { getReportRangeError, REPORT_NAMES, type ReportName } from "@shared/rules/reportRange";
import type { ReportFilter } from "@shared/schemas/reports";

const REPORTS = { charges: ChargeReport, coverage: CoverageReport, team: TeamReport };
const REPORT_OPTIONS = REPORT_NAMES.map((value) => ({ value, label: capitalize(value) }));

export default function ReportsScreen(): ReactNode {
  const { queryClient } = useSession();
  const today = useToday();
  const [name, setName] = useState<ReportName>("charges");
  const [filter, setFilter] = useState<ReportFilter>(DEFAULT_RANGE_PRESET.getRange(today));
  const { data: summary } = useReportSummary(filter);
  const rangeError = getReportRangeError(filter);
  const Report = REPORTS[name];

  return (
    <Screen
      header={<StackHeader title="Reports" />}
      footer={<ExportBar name={name} filter={filter} />}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: [REPORTS_QUERY_KEY] })}
    >
      <Column>
        <FilterChips options={REPORT_OPTIONS} selectedValue={name} onSelect={setName} />
        <ReportFilters
          filter={filter}
          archivedZones={summary?.archivedZones}
          onChange={setFilter}
        />
      </Column>
      {rangeError ? (
        <Banner
          tone="danger"
          icon="calendar"
          title="This range is too long"
          message={rangeError}
          isBlocking
        />
      ) : (
        <Report filter={filter} />
      )}
    </Screen>
  );
}
