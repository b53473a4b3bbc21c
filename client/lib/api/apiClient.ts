import type { AxiosRequestConfig, AxiosResponse } from "axios";

import type { Services } from "@/services";
import type { DownloadSource } from "@/services/files";
import type { DeviceClock } from "@/services/system";
import { SECOND_MS } from "@shared/rules/time";
import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from "@shared/schemas/endpoint";
import { errorResponseSchema } from "@shared/schemas/errors";
import { SERVER_TIME_HEADER } from "@shared/schemas/health";

import type { ConnectivityStore } from "./connectivity";
import { ApiError, NetworkError, UnreadableResponseError } from "./errors";
import type { ServerClock } from "./serverClock";

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Progress counts the bytes in the socket's buffer, which can hold a whole photo. */
export const UPLOAD_TIMEOUT_MS = 60 * SECOND_MS;

interface CallOptions {
  timeoutMs?: number;
  /** Adds the `file` part of a multipart endpoint. */
  appendFile?: (form: FormData) => Promise<void>;
}

export interface ApiClient {
  /** Resolves to the validated response. Rejects with one of the errors of `errors.ts`. */
  callEndpoint: <E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options?: CallOptions,
  ) => Promise<EndpointResponse<E>>;
  /** The address and headers with which an image view or a download requests `endpoint`. */
  getDownloadSource: <E extends Endpoint>(endpoint: E, input: EndpointInput<E>) => DownloadSource;
}

export interface ApiCredentials {
  token: string;
  /** Aborts every request when the session closes. */
  signal: AbortSignal;
  onUnauthenticated: () => void;
}

interface RequestInput {
  params?: Record<string, unknown>;
  query?: object;
  body?: object;
}

function parseResponse(
  endpoint: Endpoint,
  { status, data, headers }: AxiosResponse<unknown>,
): unknown {
  if (status >= 400) {
    const errorResponse = errorResponseSchema.safeParse(data);
    if (errorResponse.success) throw new ApiError(status, errorResponse.data.error);
  } else if (endpoint.response) {
    const response = endpoint.response.safeParse(data);
    if (response.success) return response.data;
    // A truncated body is not JSON, and stays a string.
    if (headers[SERVER_TIME_HEADER] && typeof data === "object") {
      const message = `The response to ${endpoint.path} does not match its schema`;
      throw new UnreadableResponseError(message, { cause: response.error });
    }
  } else if (status === 204) {
    return undefined;
  }
  throw new NetworkError(
    `The ${status} response to ${endpoint.path} is truncated or not the API's`,
  );
}

/** Uses both clocks: the monotonic one omits the time for which a response waited during sleep. */
function startElapsedTimer({ getEpochMs, getMonotonicMs }: DeviceClock): () => number {
  const [startEpochMs, startMonotonicMs] = [getEpochMs(), getMonotonicMs()];
  return () => Math.max(getEpochMs() - startEpochMs, getMonotonicMs() - startMonotonicMs);
}

interface ApiClientDependencies {
  services: Pick<Services, "httpClient" | "deviceClock">;
  clock: ServerClock;
  connectivity: ConnectivityStore;
}

export function createApiClient(
  { services: { httpClient, deviceClock }, clock, connectivity }: ApiClientDependencies,
  credentials?: ApiCredentials,
): ApiClient {
  const headers: Record<string, string> = credentials
    ? { Authorization: `Bearer ${credentials.token}` }
    : {};

  const activeControllers = new Set<AbortController>();
  credentials?.signal.addEventListener("abort", () => {
    for (const controller of activeControllers) controller.abort();
  });

  function buildRequest(endpoint: Endpoint, input: RequestInput): AxiosRequestConfig {
    const url = buildPath(endpoint, input.params);
    return { method: endpoint.method, url, params: input.query, data: input.body, headers };
  }

  /** The timeout restarts while an upload progresses, so a photo gets through on a slow link. */
  async function sendRequest(
    request: AxiosRequestConfig,
    initialTimeoutMs: number,
  ): Promise<AxiosResponse<unknown>> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let timeoutMs = initialTimeoutMs;
    let cancelTimeout = deviceClock.startTimer(abortRequest, timeoutMs);
    function restartTimeout(): void {
      cancelTimeout();
      timeoutMs = UPLOAD_TIMEOUT_MS;
      cancelTimeout = deviceClock.startTimer(abortRequest, timeoutMs);
    }

    if (credentials?.signal.aborted) abortRequest();
    activeControllers.add(controller);
    try {
      return await httpClient.request({
        ...request,
        signal: controller.signal,
        validateStatus: null,
        // Android pauses timers in the background, but not this timeout, which is native.
        timeout: request.data instanceof FormData ? undefined : initialTimeoutMs,
        onUploadProgress: request.data instanceof FormData ? restartTimeout : undefined,
      });
    } catch (cause) {
      if (!credentials?.signal.aborted) connectivity.recordFailure();
      const reason = controller.signal.aborted ? `timed out after ${timeoutMs} ms` : "failed";
      throw new NetworkError(`The request ${reason}`, { cause });
    } finally {
      cancelTimeout();
      activeControllers.delete(controller);
    }
  }

  async function callEndpoint(
    endpoint: Endpoint,
    input: RequestInput,
    { timeoutMs = REQUEST_TIMEOUT_MS, appendFile }: CallOptions = {},
  ): Promise<unknown> {
    const request = buildRequest(endpoint, input);
    if (appendFile) {
      const form = new FormData();
      for (const [name, value] of Object.entries(input.body ?? {})) {
        form.append(name, String(value));
      }
      await appendFile(form);
      request.data = form;
      // Without this header, axios can fall back to a form-urlencoded type, which Android refuses.
      request.headers = { ...headers, "Content-Type": "multipart/form-data" };
    }

    const getRoundTripMs = startElapsedTimer(deviceClock);
    const response = await sendRequest(request, timeoutMs);

    // A response without the header came from a proxy or a captive portal.
    const serverEpochMs = Number(response.headers[SERVER_TIME_HEADER]);
    if (serverEpochMs) {
      clock.recordServerTime(serverEpochMs, getRoundTripMs());
      if (response.status === 401) credentials?.onUnauthenticated();
      connectivity.recordResponse();
    } else {
      connectivity.recordFailure();
    }
    return parseResponse(endpoint, response);
  }

  return {
    callEndpoint: callEndpoint as ApiClient["callEndpoint"],
    getDownloadSource: (endpoint, input) => ({
      uri: httpClient.getUri(buildRequest(endpoint, input as RequestInput)),
      headers,
    }),
  };
}
