import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { useSession } from "@/context/SessionContext";
import { useAction } from "@/hooks/ui/useAction";
import { downloadReport, REPORTS_QUERY_KEY } from "@/lib/reports/downloadReport";
import { getReportRangeError, type ReportName } from "@shared/rules/reportRange";
import type { EndpointResponse } from "@shared/schemas/endpoint";
import {
  type Coverage,
  getCoverageEndpoint,
  getTeamReportEndpoint,
  listZoneVisitsEndpoint,
  type TeamMember,
} from "@shared/schemas/patrolReports";
import {
  getReportSummaryEndpoint,
  type ReportFilter,
  type ReportSummary,
} from "@shared/schemas/reports";

/** Requests nothing while the range of `filter` is invalid. */
export function useReportSummary(filter: ReportFilter): UseQueryResult<ReportSummary> {
  const { api } = useSession();
  return useQuery({
    queryKey: [REPORTS_QUERY_KEY, "charges", filter],
    queryFn: () => api.callEndpoint(getReportSummaryEndpoint, { query: filter }),
    enabled: getReportRangeError(filter) === null,
  });
}

export function useCoverage(query: ReportFilter): UseQueryResult<Coverage> {
  const { api } = useSession();
  return useQuery({
    queryKey: [REPORTS_QUERY_KEY, "coverage", query],
    queryFn: () => api.callEndpoint(getCoverageEndpoint, { query }),
  });
}

export function useTeamReport(query: ReportFilter): UseQueryResult<{ items: TeamMember[] }> {
  const { api } = useSession();
  return useQuery({
    queryKey: [REPORTS_QUERY_KEY, "team", query],
    queryFn: () => api.callEndpoint(getTeamReportEndpoint, { query }),
  });
}

export function useZoneVisits(
  zoneId: string,
  day: string,
): UseQueryResult<EndpointResponse<typeof listZoneVisitsEndpoint>> {
  const { api } = useSession();
  return useQuery({
    queryKey: [REPORTS_QUERY_KEY, "coverage", zoneId, day],
    queryFn: () =>
      api.callEndpoint(listZoneVisitsEndpoint, { params: { id: zoneId }, query: { day } }),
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
export function useReportExport(name: ReportName): ReportExport {
  const session = useSession();
  const [receivedByteCount, setReceivedByteCount] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const [startExport, isExporting] = useAction(async (filter: ReportFilter) => {
    controllerRef.current = new AbortController();
    setReceivedByteCount(0);
    const fileUri = await downloadReport(session, name, filter, {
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
