import type { z } from "zod";

/**
 * The credential that an endpoint requires. `agent` is the bearer token of an officer or a
 * supervisor, and `administrator` is the console's cookie.
 */
export type Access = "public" | "agent" | "supervisor" | "administrator" | "apiKey";

export const API_KEY_SCOPES = ["records", "charges"] as const;
export type ApiKeyScope = (typeof API_KEY_SCOPES)[number];

/** The console's cookie is sent only under its own path, and feeds have theirs. */
export const PATH_PREFIXES = { administrator: "/admin/api", apiKey: "/ingest" } as const;
type PrefixedAccess = keyof typeof PATH_PREFIXES;

/** One HTTP operation. The server's routes, the API clients and the OpenAPI document read it. */
export interface Endpoint {
  method: "get" | "post" | "patch" | "delete";
  /** An Express path, such as `/charges/:id`. */
  path: string;
  summary: string;
  access: Access;
  /** Further kinds of caller that the same handler serves, each through `getCallerEndpoint`. */
  additionalAccess?: readonly PrefixedAccess[];
  /** The scope that an API key needs. By default, `records`. */
  apiKeyScope?: ApiKeyScope;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Set when the request is multipart: the fields of `body`, and one part named `file`. */
  isMultipart?: true;
  /** The JSON response. Without this or `responseMediaType`, the endpoint answers 204. */
  response?: z.ZodType;
  /** The media type of a response that is not JSON. */
  responseMediaType?: string;
}

type RequestPart = "params" | "query" | "body";

/** What a client passes to call the endpoint. */
export type EndpointInput<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.input<E[Part]>;
};

/** What the server's handler receives after validation. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E extends { response: infer Schema }
  ? z.output<Schema>
  : void;

/** Checks an endpoint definition and preserves its exact type. */
export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export type AdditionalAccess<E extends Endpoint> = E extends {
  additionalAccess: readonly (infer A extends PrefixedAccess)[];
}
  ? A
  : never;

/** Returns `endpoint` as a caller in its `additionalAccess` reaches it. */
export function getCallerEndpoint<E extends Endpoint, A extends PrefixedAccess>(
  endpoint: E,
  access: A,
): Omit<E, "path" | "access"> & { path: string; access: A } {
  return { ...endpoint, path: PATH_PREFIXES[access] + endpoint.path, access };
}

/** Replaces each `:name` in the endpoint's path with the URL-encoded value of `params[name]`. */
export function buildPath(endpoint: Endpoint, params: Record<string, unknown> = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
