import { createStore } from "zustand/vanilla";

import { coalesceRuns } from "@/lib/coalesceRuns";
import type { ReadonlyStore } from "@/lib/derivedStore";
import { createEmitter } from "@/lib/emitter";
import type { Services } from "@/services";
import type { Unsubscribe } from "@/services/system";
import { SECOND_MS } from "@shared/rules/time";
import { getHealthEndpoint, SERVER_TIME_HEADER } from "@shared/schemas/health";

const PROBE_TIMEOUT_MS = 10 * SECOND_MS;
export const OFFLINE_PROBE_INTERVAL_MS = 10 * SECOND_MS;

/** Whether our server answers. It is for labels: requests are attempted whatever it says. */
export interface ConnectivityStore extends ReadonlyStore<{ isOnline: boolean }> {
  recordResponse: () => void;
  /** Probes the server, because one request, such as an upload, can fail on a usable connection. */
  recordFailure: () => void;
  /** Reports the first response after an outage, or after a change of network. */
  onReconnect: (listener: () => void) => Unsubscribe;
}

export function createConnectivityStore({
  connectivity,
  deviceClock,
  httpClient,
}: Pick<Services, "connectivity" | "deviceClock" | "httpClient">): ConnectivityStore {
  const { setState, ...store } = createStore(() => ({ isOnline: true }));
  const reconnectEmitter = createEmitter();
  let responseCount = 0;
  let isReconnecting = false;
  let cancelNextProbe: (() => void) | undefined;

  function recordResponse(): void {
    responseCount++;
    if (!isReconnecting) return;
    isReconnecting = false;
    cancelNextProbe?.();
    setState({ isOnline: true });
    void reconnectEmitter.emitEvent();
  }

  const probeServer = coalesceRuns(async (): Promise<void> => {
    cancelNextProbe?.();
    const responseCountAtStart = responseCount;
    const response = await httpClient
      .get(getHealthEndpoint.path, { timeout: PROBE_TIMEOUT_MS, validateStatus: null })
      .catch(() => null);
    if (response?.headers[SERVER_TIME_HEADER]) recordResponse();
    if (responseCount > responseCountAtStart) return;

    isReconnecting = true;
    setState({ isOnline: false });
    cancelNextProbe = deviceClock.startTimer(() => void probeServer(), OFFLINE_PROBE_INTERVAL_MS);
  });

  connectivity.onChange(() => {
    isReconnecting = true;
    void probeServer();
  });

  return {
    ...store,
    recordResponse,
    recordFailure: () => {
      if (store.getState().isOnline) void probeServer();
    },
    onReconnect: reconnectEmitter.addListener,
  };
}
