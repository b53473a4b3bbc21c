import { promisify } from "node:util";

import { omit } from "es-toolkit";
import { json, type Request, type RequestHandler, type Response } from "express";

import {
  type Access,
  type AdditionalAccess,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  getCallerEndpoint,
} from "@shared/schemas/endpoint";

import { authenticateRequest } from "./authentication";
import type { OperatorQueue } from "./OperatorQueue";
import { parseBodyInput, parseInput } from "./parseInput";
import type { Database } from "../db/database";
import { ScopedDatabase } from "../db/ScopedDatabase";
import type { Dependencies } from "../dependencies";
import type { ApiKeyPrincipal, UserPrincipal } from "../features/accounts/principals";

/** Only a public route receives the unscoped database. */
type AccessContext<A extends Access> = [A] extends ["public"]
  ? { unscopedDatabase: Database }
  : { db: ScopedDatabase; principal: A extends "apiKey" ? ApiKeyPrincipal : UserPrincipal };

export type RouteContext<E extends Endpoint> = EndpointRequest<E> &
  AccessContext<E["access"] | AdditionalAccess<E>> &
  Omit<Dependencies, "database"> & { request: Request; response: Response };

export interface Route {
  endpoint: Endpoint;
  createHandler: (dependencies: Dependencies, access: Access) => RequestHandler;
}

interface RouteOptions {
  /** Replaces the default, which is JSON of at most 100 KB. It runs after authentication. */
  bodyParser?: RequestHandler;
  /** An array of the body. Its valid items are handled before the 400 that names the others. */
  batchField?: string;
  /** For heavy work. A request waits here, before its body is read. */
  queue?: OperatorQueue;
}

const parseDefaultBody = json({ limit: "100kb" });

async function getAccessContext(
  request: Request,
  requirement: Pick<Endpoint, "access" | "apiKeyScope">,
  dependencies: Dependencies,
): Promise<{ unscopedDatabase?: Database; db?: ScopedDatabase; principal?: object }> {
  if (requirement.access === "public") return { unscopedDatabase: dependencies.database };
  const { principal, scope } = await authenticateRequest(request, requirement, dependencies);
  return { principal, db: new ScopedDatabase(dependencies.database, scope) };
}

/**
 * Implements `endpoint`. The route authenticates the request, validates it against the endpoint's
 * schemas, calls `handleRequest`, and sends its result as JSON. A handler whose endpoint has a
 * `responseMediaType` writes to `response` itself.
 */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handleRequest: (context: RouteContext<E>) => Promise<EndpointResponse<E>>,
  { bodyParser = parseDefaultBody, batchField, queue }: RouteOptions = {},
): Route {
  const parseBody = promisify(bodyParser);

  function createHandler(dependencies: Dependencies, access: Access): RequestHandler {
    const otherDependencies = omit(dependencies, ["database"]);

    async function sendResponse(
      request: Request,
      response: Response,
      accessContext: object,
    ): Promise<void> {
      // The client can disconnect while the request waits.
      if (response.destroyed) return;
      const params = endpoint.params && parseInput(endpoint.params, request.params, "path");
      const query = endpoint.query && parseInput(endpoint.query, request.query, "query");
      if (endpoint.body) await parseBody(request, response);
      const { body, itemError } = parseBodyInput(endpoint.body, request.body, batchField);

      const context = {
        ...otherDependencies,
        ...accessContext,
        params,
        query,
        body,
        request,
        response,
      };
      const result = await handleRequest(context as unknown as RouteContext<E>);
      if (itemError) throw itemError;

      if (endpoint.response) response.json(result);
      else if (!endpoint.responseMediaType) response.status(204).end();
    }

    return async (request, response) => {
      const accessContext = await getAccessContext(
        request,
        { access, apiKeyScope: endpoint.apiKeyScope },
        dependencies,
      );
      const task = (): Promise<void> => sendResponse(request, response, accessContext);
      await (queue && accessContext.db
        ? queue.runTask(accessContext.db.scope.operatorId, task)
        : task());
    };
  }

  return { endpoint, createHandler };
}

/** Returns `route`, and a copy of it for each caller in its endpoint's `additionalAccess`. */
export function listCallerRoutes(route: Route): Route[] {
  const { endpoint } = route;
  const additionalRoutes = (endpoint.additionalAccess ?? []).map((access) => ({
    ...route,
    endpoint: getCallerEndpoint(endpoint, access),
  }));
  return [route, ...additionalRoutes];
}

/** 201 for the first write of a client id, and 200 for its replay. */
export function getWriteStatus(isFirstWrite: boolean): number {
  return isFirstWrite ? 201 : 200;
}
