import type { IncomingMessage } from "node:http";

import { parseCookie } from "cookie";
import type { Request } from "express";

import type { Endpoint } from "@shared/schemas/endpoint";

import { HttpError } from "./HttpError";
import type { AccessScope } from "../db/accessScope";
import type { Dependencies } from "../dependencies";
import {
  type ApiKeyPrincipal,
  findApiKeyPrincipal,
  findUserPrincipal,
  getAgentScope,
  type UserPrincipal,
} from "../features/accounts/principals";

export const CONSOLE_COOKIE_NAME = "kerbline_console";

interface Authentication {
  principal: UserPrincipal | ApiKeyPrincipal;
  scope: AccessScope;
}

function getBearerToken(request: IncomingMessage): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

export function getConsoleToken(request: IncomingMessage): string | undefined {
  return parseCookie(request.headers.cookie ?? "")[CONSOLE_COOKIE_NAME];
}

function createUnauthenticatedError(credentialName: string): HttpError {
  return new HttpError(401, "unauthenticated", `The ${credentialName} is missing or not valid`);
}

/** The cookie is SameSite=Strict; this also refuses a page on a sibling subdomain. */
function rejectCrossOriginRequest(request: Request, publicUrl: string): void {
  const { origin } = request.headers;
  if (origin === undefined || origin === publicUrl) return;
  if (request.headers["sec-fetch-site"] === "same-origin") return;
  throw new HttpError(403, "cross_origin_request", `Origin ${origin} differs from ${publicUrl}`);
}

/** Checks the credential that `access` requires, or throws 401 or 403. */
export async function authenticateRequest(
  request: Request,
  { access, apiKeyScope = "records" }: Pick<Endpoint, "access" | "apiKeyScope">,
  { database, config }: Dependencies,
): Promise<Authentication> {
  if (access === "apiKey") {
    const apiKey = getBearerToken(request);
    const principal = apiKey && (await findApiKeyPrincipal(database, apiKey));
    if (!principal) throw createUnauthenticatedError("API key");
    if (!principal.scopes.includes(apiKeyScope)) {
      throw new HttpError(
        403,
        "forbidden",
        `This route requires a key with the scope ${apiKeyScope}`,
      );
    }
    return { principal, scope: { operatorId: principal.operatorId, officer: null } };
  }

  if (access === "administrator") {
    rejectCrossOriginRequest(request, config.PUBLIC_URL);
    const token = getConsoleToken(request);
    const principal = token && (await findUserPrincipal(database, token, "console"));
    if (!principal) throw createUnauthenticatedError("session cookie");
    return { principal, scope: { operatorId: principal.operatorId, officer: null } };
  }

  const token = getBearerToken(request);
  const principal = token && (await findUserPrincipal(database, token, "phone"));
  if (!principal) throw createUnauthenticatedError("session token");
  if (access === "supervisor" && principal.role !== "supervisor") {
    throw new HttpError(403, "forbidden", "This route requires the supervisor role");
  }
  return { principal, scope: getAgentScope(principal) };
}
