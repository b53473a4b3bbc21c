import { groupBy, mapValues } from "es-toolkit";
import { z } from "zod";

import type { Access, Endpoint } from "@shared/schemas/endpoint";
import { errorResponseSchema } from "@shared/schemas/errors";

import { CONSOLE_COOKIE_NAME } from "./authentication";
import { version } from "../../package.json";

const SECURITY_SCHEMES: Record<Exclude<Access, "public">, object> = {
  agent: { type: "http", scheme: "bearer", description: "An officer's or a supervisor's token" },
  supervisor: { type: "http", scheme: "bearer", description: "A supervisor's token" },
  administrator: { type: "apiKey", in: "cookie", name: CONSOLE_COOKIE_NAME },
  apiKey: { type: "http", scheme: "bearer", description: "An API key from the console" },
};

function toJsonSchema(schema: z.ZodType, io: "input" | "output"): z.core.JSONSchema.BaseSchema {
  return z.toJSONSchema(schema, { io });
}

function describeParameters(schema: z.ZodObject | undefined, location: "path" | "query"): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = toJsonSchema(schema, "input");
  return Object.entries(properties).map(([name, parameterSchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: parameterSchema,
  }));
}

function describeRequestBody({ body, isMultipart }: Endpoint): object | undefined {
  if (!body) return undefined;
  const schema = toJsonSchema(body, "input");
  if (!isMultipart) return { required: true, content: { "application/json": { schema } } };

  const multipartSchema = {
    ...schema,
    properties: { ...schema.properties, file: { contentMediaType: "application/octet-stream" } },
    required: [...(schema.required ?? []), "file"],
  };
  return { required: true, content: { "multipart/form-data": { schema: multipartSchema } } };
}

function describeJsonResponse(description: string, schema: z.ZodType): object {
  return {
    description,
    content: { "application/json": { schema: toJsonSchema(schema, "output") } },
  };
}

function describeSuccess({ response, responseMediaType }: Endpoint): object {
  if (response) return { "2XX": describeJsonResponse("Success", response) };
  if (responseMediaType) {
    return { 200: { description: "Success", content: { [responseMediaType]: {} } } };
  }
  return { 204: { description: "Success" } };
}

function describeOperation(endpoint: Endpoint): object {
  return {
    summary: endpoint.summary,
    tags: [endpoint.access],
    security: endpoint.access === "public" ? [] : [{ [endpoint.access]: [] }],
    parameters: [
      ...describeParameters(endpoint.params, "path"),
      ...describeParameters(endpoint.query, "query"),
    ],
    requestBody: describeRequestBody(endpoint),
    responses: { ...describeSuccess(endpoint), default: { $ref: "#/components/responses/Error" } },
  };
}

export function buildOpenApiDocument(endpoints: Endpoint[], publicUrl: string): object {
  const endpointsByPath = groupBy(endpoints, ({ path }) => path.replace(/:(\w+)/g, "{$1}"));
  return {
    openapi: "3.1.0",
    info: { title: "Kerbline API", version },
    servers: [{ url: publicUrl }],
    paths: mapValues(endpointsByPath, (pathEndpoints) =>
      Object.fromEntries(
        pathEndpoints.map((endpoint) => [endpoint.method, describeOperation(endpoint)]),
      ),
    ),
    components: {
      securitySchemes: SECURITY_SCHEMES,
      responses: { Error: describeJsonResponse("Error", errorResponseSchema) },
    },
  };
}
