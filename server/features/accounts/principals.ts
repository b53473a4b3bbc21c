import { and, eq, isNull, type SQL, sql } from "drizzle-orm";
import { memoize } from "es-toolkit";

import type { Role } from "@shared/schemas/accounts";
import type { ApiKeyScope } from "@shared/schemas/endpoint";

import { hashSecret } from "./secrets";
import { assignedZoneIds } from "./userFields";
import type { AccessScope } from "../../db/accessScope";
import type { Database } from "../../db/database";
import { apiKeys, type Audience, operators, sessions, users } from "../../db/schema";

export interface UserPrincipal {
  sessionId: string;
  audience: Audience;
  userId: string;
  userName: string;
  role: Role | null;
  zoneIds: string[];
  operatorId: string;
  timeZone: string;
}

export interface ApiKeyPrincipal {
  apiKeyId: string;
  scopes: ApiKeyScope[];
  operatorId: string;
  timeZone: string;
}

/** Selects the users who may use the phone app, or the console. */
export function canUseClient(audience: Audience): SQL {
  const hasAccess = audience === "phone" ? sql`${users.role} is not null` : users.isAdministrator;
  return sql`${users.active} and ${hasAccess}`;
}

/** Not a `defineStatement`, because its result is what determines the scope. */
const preparePrincipalQuery = memoize((database: Database) =>
  database
    .select({
      sessionId: sessions.id,
      audience: sessions.audience,
      userId: users.id,
      userName: users.name,
      role: users.role,
      zoneIds: assignedZoneIds,
      operatorId: operators.id,
      timeZone: operators.timeZone,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(operators, eq(operators.id, users.operatorId))
    .where(
      sql`${sessions.tokenHash} = ${sql.placeholder("tokenHash")}
        and ${sessions.audience} = ${sql.placeholder("audience")} and ${sessions.expiresAt} > now()
        and case ${sessions.audience}
          when 'phone' then ${canUseClient("phone")} else ${canUseClient("console")} end`,
    )
    .prepare("select_principal"),
);

/** Runs on every request, so that deactivation and zone changes apply to the next one. */
export async function findUserPrincipal(
  database: Database,
  token: string,
  audience: Audience,
): Promise<UserPrincipal | undefined> {
  const tokenHash = hashSecret(token);
  const [principal] = await preparePrincipalQuery(database).execute({ tokenHash, audience });
  return principal;
}

const prepareApiKeyQuery = memoize((database: Database) =>
  database
    .select({
      apiKeyId: apiKeys.id,
      scopes: apiKeys.scopes,
      operatorId: operators.id,
      timeZone: operators.timeZone,
    })
    .from(apiKeys)
    .innerJoin(operators, eq(operators.id, apiKeys.operatorId))
    .where(and(eq(apiKeys.keyHash, sql.placeholder("keyHash")), isNull(apiKeys.revokedAt)))
    .prepare("select_api_key_principal"),
);

export async function findApiKeyPrincipal(
  database: Database,
  apiKey: string,
): Promise<ApiKeyPrincipal | undefined> {
  const [principal] = await prepareApiKeyQuery(database).execute({ keyHash: hashSecret(apiKey) });
  return principal;
}

export function getAgentScope({ operatorId, role, userId, zoneIds }: UserPrincipal): AccessScope {
  return role === "supervisor"
    ? { operatorId, officer: null }
    : { operatorId, officer: { userId, zoneIds } };
}
