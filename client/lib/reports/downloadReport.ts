import { NetworkError } from "@/lib/api/errors";
import type { Dependencies } from "@/lib/dependencies";
import type { DownloadOptions } from "@/services/files";
import { getReportFileName, type ReportName } from "@shared/rules/reportRange";
import { SECOND_MS } from "@shared/rules/time";
import { exportCoverageEndpoint, exportTeamReportEndpoint } from "@shared/schemas/patrolReports";
import { exportChargesEndpoint, type ReportFilter } from "@shared/schemas/reports";

const EXPORT_ENDPOINTS = {
  charges: exportChargesEndpoint,
  coverage: exportCoverageEndpoint,
  team: exportTeamReportEndpoint,
};

/** Followed by the report's name in the key of each report query. */
export const REPORTS_QUERY_KEY = "reports";

/** Longer than a request's timeout, because the server can queue an export behind others. */
export const DOWNLOAD_IDLE_TIMEOUT_MS = 45 * SECOND_MS;

/**
 * Downloads the CSV of `filter`. Resolves to the file's URI, or to null when `signal` cancels it.
 * The timeout restarts whenever data arrives, so a large file gets through on a slow link.
 */
export async function downloadReport(
  { api, services }: Dependencies<"api" | "services">,
  name: ReportName,
  filter: ReportFilter,
  { signal, onProgress }: Omit<DownloadOptions, "fileName">,
): Promise<string | null> {
  const controller = new AbortController();
  const abortDownload = (): void => controller.abort();
  const startTimeout = (): (() => void) =>
    services.deviceClock.startTimer(abortDownload, DOWNLOAD_IDLE_TIMEOUT_MS);
  let cancelTimeout = startTimeout();
  signal.addEventListener("abort", abortDownload);

  try {
    const source = api.getDownloadSource(EXPORT_ENDPOINTS[name], { query: filter });
    const fileUri = await services.fileSharing.downloadFile(source, {
      fileName: getReportFileName(name, filter),
      signal: controller.signal,
      onProgress: (receivedByteCount) => {
        cancelTimeout();
        cancelTimeout = startTimeout();
        onProgress(receivedByteCount);
      },
    });
    return signal.aborted ? null : fileUri;
  } catch (cause) {
    if (signal.aborted) return null;
    const reason = controller.signal.aborted
      ? `received no data for ${DOWNLOAD_IDLE_TIMEOUT_MS} ms`
      : "failed";
    throw new NetworkError(`The report download ${reason}`, { cause });
  } finally {
    cancelTimeout();
  }
}
