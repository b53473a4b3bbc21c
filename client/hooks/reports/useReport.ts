import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { useSession } from "@/context/SessionContext";
import { useAction } from "@/hooks/ui/useAction";
import { downloadReport, REPORTS_QUERY_KEY } from "@/lib/reports/downloadReport";
import { getReportRangeError } from "@shared/rules/reportRange";
import {
  getReportSummaryEndpoint,
  type ReportFilter,
  type ReportSummary,
} from "@shared/schemas/reports";

/** Requests nothing while the range of `filter` is invalid. */
export function useReportSummary(filter: ReportFilter): UseQueryResult<ReportSummary> {
  const { api } = useSession();
  return useQuery({
    queryKey: [REPORTS_QUERY_KEY, "summary", filter],
    queryFn: () => api.callEndpoint(getReportSummaryEndpoint, { query: filter }),
    enabled: getReportRangeError(filter) === null,
  });
}

interface ReportExport {
  isExporting: boolean;
  receivedByteCount: number;
  /** Downloads the CSV and opens the share sheet. */
  startExport: (filter: ReportFilter) => void;
  cancelExport: () => void;
}

/** Leaving the screen cancels the export. */
export function useReportExport(): ReportExport {
  const session = useSession();
  const [receivedByteCount, setReceivedByteCount] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const [startExport, isExporting] = useAction(async (filter: ReportFilter) => {
    controllerRef.current = new AbortController();
    setReceivedByteCount(0);
    const fileUri = await downloadReport(session, filter, {
      signal: controllerRef.current.signal,
      onProgress: setReceivedByteCount,
    });
    if (fileUri !== null) await session.services.fileSharing.shareCsvFile(fileUri);
  }, "Couldn't export the report. Check your connection and try again.");

  return {
    isExporting,
    receivedByteCount,
    startExport,
    cancelExport: () => controllerRef.current?.abort(),
  };
}
