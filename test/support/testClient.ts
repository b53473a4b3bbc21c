import { randomBytes } from "node:crypto";

import axios, { type AxiosInstance, type AxiosResponse } from "axios";

import { buildPath, type Endpoint, type EndpointResponse } from "@shared/schemas/endpoint";
import { type ErrorDetails, errorResponseSchema } from "@shared/schemas/errors";

/** Untyped, so that a test can send invalid input. */
interface TestInput {
  params?: Record<string, unknown>;
  query?: object;
  body?: unknown;
}

export interface TestResponse<Body> {
  status: number;
  headers: AxiosResponse["headers"];
  /** Set on success. */
  body: Body;
  /** Set on failure. */
  error?: ErrorDetails;
}

export interface TestClient {
  /** Sends the client's credentials, and resolves for every status. */
  http: AxiosInstance;
  /** Resolves for every status, and throws if the response does not match its schema. */
  callEndpoint: <E extends Endpoint>(
    endpoint: E,
    input?: TestInput,
  ) => Promise<TestResponse<EndpointResponse<E>>>;
}

/** An address from the IPv6 documentation range, so that clients do not share rate limits. */
function generateForwardedAddress(): string {
  const [first, second] = [randomBytes(2), randomBytes(2)];
  return `2001:db8:${first.toString("hex")}:${second.toString("hex")}::1`;
}

export function createTestClient(
  baseURL: string,
  headers: Record<string, string> = {},
): TestClient {
  return wrapHttpClient(
    axios.create({
      baseURL,
      proxy: false,
      headers: { "X-Forwarded-For": generateForwardedAddress(), ...headers },
    }),
  );
}

export function wrapHttpClient(httpClient: AxiosInstance): TestClient {
  const http = httpClient.create({ validateStatus: null });
  return {
    http,
    callEndpoint: async (endpoint, { params, query, body } = {}) => {
      const { status, headers, data } = await http.request<unknown>({
        method: endpoint.method,
        url: buildPath(endpoint, params),
        params: query,
        data: body,
        maxRedirects: 0,
      });
      const error = status >= 400 ? errorResponseSchema.parse(data).error : undefined;
      const parsedBody = error ? undefined : (endpoint.response?.parse(data) ?? data);
      return { status, headers, error, body: parsedBody as EndpointResponse<typeof endpoint> };
    },
  };
}
