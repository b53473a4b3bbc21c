import { noop } from "es-toolkit";

import type { DownloadOptions } from "@/services/files";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";

import { DOWNLOAD_IDLE_TIMEOUT_MS, downloadReport } from "./downloadReport";

const FILTER = { from: "2026-07-01", to: "2026-07-03" };

function rejectOnAbort({ signal }: DownloadOptions): Promise<string> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () => reject(new Error("The download was aborted")));
  });
}

/** Starts a download that ends only when it is aborted. */
async function startStalledDownload() {
  const { services } = createFakeApiDevice();
  const downloadFile = vi
    .spyOn(services.fileSharing, "downloadFile")
    .mockImplementation((_source, options) => rejectOnAbort(options));
  const session = await startTestSession(services);
  const controller = new AbortController();
  const download = downloadReport(session, "charges", FILTER, {
    signal: controller.signal,
    onProgress: noop,
  });
  return {
    download,
    controller,
    clock: services.deviceClock,
    options: downloadFile.mock.lastCall?.[1],
  };
}

describe("downloadReport", () => {
  it("rejects when no data arrives before the timeout", async () => {
    const { download, clock } = await startStalledDownload();

    clock.advanceTime(DOWNLOAD_IDLE_TIMEOUT_MS);

    await expect(download).rejects.toThrow("received no data");
  });

  it("restarts the timeout when data arrives", async () => {
    const { clock, options } = await startStalledDownload();

    clock.advanceTime(0.6 * DOWNLOAD_IDLE_TIMEOUT_MS);
    options?.onProgress(1000);
    clock.advanceTime(0.6 * DOWNLOAD_IDLE_TIMEOUT_MS);

    expect(options?.signal.aborted).toBe(false);
  });

  it("resolves to null when it is cancelled", async () => {
    const { download, controller } = await startStalledDownload();

    controller.abort();

    expect(await download).toBeNull();
  });
});
