import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from "@shared/schemas/endpoint";
import { type ErrorDetails, errorResponseSchema } from "@shared/schemas/errors";

export class ApiError extends Error {
  constructor(
    readonly details: ErrorDetails,
    readonly retryAfterSeconds = 0,
  ) {
    super(details.message);
  }
}

interface RequestInput {
  params?: Record<string, unknown>;
  query?: Record<string, string | undefined>;
  body?: object;
}

function buildBody(body: object | undefined, file: File | undefined): RequestInit {
  if (!file) return { body: JSON.stringify(body), headers: { "Content-Type": "application/json" } };
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) form.append(name, String(value));
  form.append("file", file);
  return { body: form };
}

export function buildUrl<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): string {
  const { params, query = {} } = input as RequestInput;
  const entries = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, value]],
  );
  return (
    buildPath(endpoint, params) + (entries.length > 0 ? `?${new URLSearchParams(entries)}` : "")
  );
}

/** Resolves to a successful response, and rejects with `ApiError` when the server refuses. */
export async function sendRequest<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  file?: File,
): Promise<Response> {
  const { body } = input as RequestInput;
  const response = await fetch(buildUrl(endpoint, input), {
    method: endpoint.method.toUpperCase(),
    ...buildBody(body, file),
  });
  if (response.ok) return response;
  const { error } = errorResponseSchema.parse(await response.json());
  throw new ApiError(error, Number(response.headers.get("Retry-After")));
}

export async function callEndpoint<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  file?: File,
): Promise<EndpointResponse<E>> {
  const response = await sendRequest(endpoint, input, file);
  return endpoint.response?.parse(await response.json()) as EndpointResponse<E>;
}
