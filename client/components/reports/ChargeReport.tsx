import type { ReactNode } from "react";

import { useReportSummary } from "@/hooks/reports/useReport";

import { ReportCharts } from "./ReportCharts";
import { EmptyReport, ReportContent, type ReportProps } from "./ReportContent";
import { ReportTotals } from "./ReportTotals";

export function ChargeReport({ filter }: ReportProps): ReactNode {
  return (
    <ReportContent query={useReportSummary(filter)}>
      {(summary) =>
        summary.chargeCount + summary.warningCount === 0 ? (
          <EmptyReport title="No charges found" filter={filter} />
        ) : (
          <>
            <ReportTotals range={filter} summary={summary} />
            {summary.chargeCount > 0 && <ReportCharts summary={summary} />}
          </>
        )
      }
    </ReportContent>
  );
}
