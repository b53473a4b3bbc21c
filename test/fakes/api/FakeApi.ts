import axios, {
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";

import { HttpError } from "@server/http/HttpError";
import { parseInput } from "@server/http/parseInput";
import type { Endpoint, EndpointRequest, EndpointResponse } from "@shared/schemas/endpoint";
import { SERVER_TIME_HEADER } from "@shared/schemas/health";

import { createFakeData, type FakeData } from "./fakeData";
import { addReadHandlers } from "./readHandlers";
import { addWriteHandlers } from "./writeHandlers";

type Fault =
  /** The request does not reach the API. */
  | { type: "unreachable" }
  /** The API handles the request, and its response does not arrive. */
  | { type: "lostResponse" }
  /** A Wi-Fi sign-in page answers 200 with HTML. */
  | { type: "captivePortal" }
  /** The API handles the request at once, and its response arrives when `until` resolves. */
  | { type: "delay"; until: Promise<unknown> }
  | { type: "errorResponse"; status: number; code: string };

type FakeResponse = Pick<AxiosResponse<unknown>, "status" | "data" | "headers">;
type Handler = (request: never) => unknown;

function matchPath(endpoint: Endpoint, pathname: string): Record<string, string> | undefined {
  const pattern = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
  const match = pattern.exec(decodeURIComponent(pathname));
  return match ? { ...match.groups } : undefined;
}

function parseBody(data: unknown): unknown {
  if (data instanceof FormData) return Object.fromEntries(data.entries());
  return typeof data === "string" ? JSON.parse(data) : undefined;
}

function waitForAbort(config: InternalAxiosRequestConfig): Promise<unknown> {
  return new Promise((resolve) => config.signal?.addEventListener?.("abort", resolve));
}

/** The phone's API in memory, for one operator and one user. It can delay, fail or reject. */
export class FakeApi {
  readonly data: FakeData = createFakeData();
  /** Every request that reached the API or a fault, in order. */
  readonly requests: { endpoint: Endpoint; body: unknown }[] = [];
  readonly httpClient: AxiosInstance = axios.create({
    baseURL: "http://api.test",
    adapter: async (config) => ({ config, statusText: "", ...(await this.handleRequest(config)) }),
  });
  getEpochMs: () => number = Date.now;

  private readonly handlers = new Map<Endpoint, Handler>();
  private readonly faults = new Map<Endpoint, Fault>();

  constructor() {
    addReadHandlers(this);
    addWriteHandlers(this);
  }

  /** Implements `endpoint`, or replaces its implementation. A handler can throw `HttpError`. */
  setHandler<E extends Endpoint>(
    endpoint: E,
    handler: (request: EndpointRequest<E>) => EndpointResponse<E> | string,
  ): void {
    this.handlers.set(endpoint, handler);
  }

  setFault(endpoint: Endpoint, fault: Fault): void {
    this.faults.set(endpoint, fault);
  }

  clearFaults(): void {
    this.faults.clear();
  }

  countRequests(endpoint: Endpoint): number {
    return this.requests.filter((request) => request.endpoint === endpoint).length;
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<FakeResponse> {
    const url = new URL(axios.getUri(config));
    const [endpoint, handler] =
      [...this.handlers].find(
        ([candidate]) => candidate.method === config.method && matchPath(candidate, url.pathname),
      ) ?? [];
    if (!endpoint || !handler) {
      return this.buildErrorResponse(new HttpError(404, "route_not_found", url.pathname));
    }

    const body = parseBody(config.data);
    this.requests.push({ endpoint, body });

    const fault = this.faults.get(endpoint);
    if (fault?.type === "unreachable") throw new Error("Network Error");
    if (fault?.type === "captivePortal") {
      return { status: 200, data: "<h1>Wi-Fi</h1>", headers: {} };
    }
    if (fault?.type === "errorResponse") {
      return this.buildErrorResponse(new HttpError(fault.status, fault.code, "Injected fault"));
    }

    const response = this.runHandler(endpoint, () =>
      handler({
        params:
          endpoint.params && parseInput(endpoint.params, matchPath(endpoint, url.pathname), "path"),
        query:
          endpoint.query &&
          parseInput(endpoint.query, Object.fromEntries(url.searchParams), "query"),
        body: endpoint.body && parseInput(endpoint.body, body, "body"),
      } as never),
    );
    if (fault?.type === "lostResponse") throw new Error("Network Error");
    if (fault?.type === "delay") await Promise.race([fault.until, waitForAbort(config)]);
    return response;
  }

  private runHandler(endpoint: Endpoint, callHandler: () => unknown): FakeResponse {
    try {
      const data = callHandler();
      return this.buildResponse(endpoint.response || endpoint.responseMediaType ? 200 : 204, data);
    } catch (error) {
      if (error instanceof HttpError) return this.buildErrorResponse(error);
      throw error;
    }
  }

  private buildErrorResponse({ status, code, message, details }: HttpError): FakeResponse {
    return this.buildResponse(status, { error: { code, message, ...details } });
  }

  private buildResponse(status: number, data: unknown): FakeResponse {
    const text = typeof data === "string" ? data : JSON.stringify(data);
    return { status, data: text, headers: { [SERVER_TIME_HEADER]: String(this.getEpochMs()) } };
  }
}
