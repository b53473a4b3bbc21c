import { and, eq, isNull, type SQL, sql } from "drizzle-orm";

import type { Role } from "@shared/schemas/accounts";

import { hashSecret } from "./secrets";
import { assignedZoneIds } from "./userFields";
import type { AccessScope } from "../../db/accessScope";
import type { Database } from "../../db/database";
import { apiKeys, type Audience, operators, sessions, users } from "../../db/schema";
import { defineStatement, type Statement } from "../../db/statements";

export interface UserPrincipal {
  sessionId: string;
  userId: string;
  userName: string;
  role: Role | null;
  zoneIds: string[];
  operatorId: string;
  timeZone: string;
}

export interface ApiKeyPrincipal {
  apiKeyId: string;
  operatorId: string;
  timeZone: string;
}

/** Selects the users who may use the phone app, or the console. */
export function canUseClient(audience: Audience): SQL {
  const hasAccess = audience === "phone" ? sql`${users.role} is not null` : users.isAdministrator;
  return sql`${users.active} and ${hasAccess}`;
}

function definePrincipalStatement(audience: Audience): Statement<UserPrincipal> {
  return defineStatement(
    `select_${audience}_principal`,
    sql`select ${sessions.id} as "sessionId", ${users.id} as "userId", ${users.name} as "userName",
        ${users.role}, ${assignedZoneIds} as "zoneIds",
        ${operators.id} as "operatorId", ${operators.timeZone} as "timeZone"
      from ${sessions}
      join ${users} on ${users.id} = ${sessions.userId}
      join ${operators} on ${operators.id} = ${users.operatorId}
      where ${sessions.tokenHash} = ${sql.placeholder("tokenHash")}
        and ${sessions.audience} = ${audience}
        and ${sessions.expiresAt} > now()
        and ${canUseClient(audience)}`,
  );
}

const principalStatements = {
  phone: definePrincipalStatement("phone"),
  console: definePrincipalStatement("console"),
};

/** Runs on every request, so that deactivation and zone changes apply to the next one. */
export async function findUserPrincipal(
  database: Database,
  token: string,
  audience: Audience,
): Promise<UserPrincipal | undefined> {
  const selectPrincipal = principalStatements[audience];
  const [principal] = await selectPrincipal(database.$client, { tokenHash: hashSecret(token) });
  return principal;
}

export async function findApiKeyPrincipal(
  database: Database,
  apiKey: string,
): Promise<ApiKeyPrincipal | undefined> {
  const [principal] = await database
    .select({ apiKeyId: apiKeys.id, operatorId: operators.id, timeZone: operators.timeZone })
    .from(apiKeys)
    .innerJoin(operators, eq(operators.id, apiKeys.operatorId))
    .where(and(eq(apiKeys.keyHash, hashSecret(apiKey)), isNull(apiKeys.revokedAt)));
  return principal;
}

export function getAgentScope({ operatorId, role, userId, zoneIds }: UserPrincipal): AccessScope {
  return role === "supervisor"
    ? { operatorId, officer: null }
    : { operatorId, officer: { userId, zoneIds } };
}
