import assert from "node:assert";

import { and, desc, eq, isNull, sql } from "drizzle-orm";
import { pick } from "es-toolkit";
import type { Request } from "express";

import {
  createApiKeyEndpoint,
  listApiKeysEndpoint,
  listRejectedItemsEndpoint,
  REJECTED_ITEM_DAY_COUNT,
  revokeApiKeyEndpoint,
} from "@shared/schemas/console/apiKeys";
import type { ApiKeyScope } from "@shared/schemas/endpoint";

import { apiKeys, rejectedItems } from "../../db/schema";
import { CURRENT_TIME } from "../../db/schema/columns";
import { deriveToken, hashSecret } from "../../features/accounts/secrets";
import { selectUserName } from "../../features/accounts/userFields";
import { recordChange } from "../../features/changeLog/auditLog";
import { type ConsoleContext, runChange } from "../../features/changeLog/changes";
import { getConsoleToken } from "../../http/authentication";
import { defineRoute, getWriteStatus } from "../../http/defineRoute";
import { createOnce } from "../creations";
import { createTableReader, matchText } from "../tables";

const KEY_PREFIX_LENGTH = 8;

const rejectedItemFields = pick(rejectedItems, [
  "id",
  "receivedAt",
  "entity",
  "externalId",
  "plate",
  "field",
  "message",
]);
const isRecentlyRejected = sql`${rejectedItems.receivedAt} > now() - make_interval(days => ${REJECTED_ITEM_DAY_COUNT})`;

const reader = createTableReader({
  table: apiKeys,
  fields: {
    id: apiKeys.id,
    name: apiKeys.name,
    scopes: apiKeys.scopes,
    keyPrefix: apiKeys.keyPrefix,
    createdByName: selectUserName(apiKeys.createdBy),
    createdAt: apiKeys.createdAt,
    revokedAt: apiKeys.revokedAt,
    lastDelivery: apiKeys.lastDelivery,
    rejectedItemCount: sql<number>`(select count(*)::int from ${rejectedItems}
      where ${eq(rejectedItems.apiKeyId, apiKeys.id)} and ${isRecentlyRejected})`,
  },
  matchSearch: (search) => [matchText(apiKeys.name, search), matchText(apiKeys.keyPrefix, search)],
  order: [desc(apiKeys.revokedAt), desc(apiKeys.createdAt)],
});

/**
 * A replay must return the key, which is stored only as a digest. It is therefore derived from the
 * session's token, which only the browser has, and the session's id, which only the server has.
 */
function deriveApiKey(request: Request, sessionId: string, apiKeyId: string): string {
  const sessionToken = getConsoleToken(request);
  assert(sessionToken, "An administrator's request has no session cookie");
  return `kl_${deriveToken(sessionToken, sessionId + apiKeyId)}`;
}

async function insertApiKey(
  context: ConsoleContext,
  {
    id,
    name,
    key,
    scopes = ["records"],
  }: { id: string; name: string; key: string; scopes?: ApiKeyScope[] },
): Promise<void> {
  const values = { name, scopes, keyPrefix: key.slice(0, KEY_PREFIX_LENGTH) };
  await context.db.insert(apiKeys, {
    ...values,
    id,
    keyHash: hashSecret(key),
    createdBy: context.principal.userId,
  });
  await recordChange(context, {
    entity: "api_key",
    entityId: id,
    action: "created",
    summary: name,
    newValues: values,
  });
}

async function revokeApiKey(context: ConsoleContext, entityId: string): Promise<void> {
  const { name, keyPrefix } = await reader.getItem(context.db, entityId);
  const isActiveKey = and(eq(apiKeys.id, entityId), isNull(apiKeys.revokedAt));
  const { rowCount } = await context.db.update(apiKeys, { revokedAt: CURRENT_TIME }, isActiveKey);
  if (rowCount === 0) return;
  await recordChange(context, {
    entity: "api_key",
    entityId,
    action: "archived",
    summary: name,
    oldValues: { name, keyPrefix },
  });
}

export const apiKeyRoutes = [
  defineRoute(listApiKeysEndpoint, ({ db, query }) => reader.listItems(db, query)),

  defineRoute(createApiKeyEndpoint, async ({ body, request, response, ...context }) => {
    const { sessionId } = context.principal;
    const deriveKey = (apiKeyId: string): string => deriveApiKey(request, sessionId, apiKeyId);
    // Another session would derive another key, so its replay is a conflict.
    const payload = { ...body, entity: "api_key", sessionId } as const;
    const { id, isFirstWrite } = await createOnce(context, payload, (changeContext, apiKeyId) =>
      insertApiKey(changeContext, { ...body, id: apiKeyId, key: deriveKey(apiKeyId) }),
    );
    response.status(getWriteStatus(isFirstWrite));
    return { ...(await reader.getItem(context.db, id)), key: deriveKey(id) };
  }),

  defineRoute(listRejectedItemsEndpoint, async ({ db, params }) => {
    const { id } = await reader.getItem(db, params.id);
    const items = await db
      .select(
        rejectedItemFields,
        rejectedItems,
        and(eq(rejectedItems.apiKeyId, id), isRecentlyRejected),
      )
      .orderBy(desc(rejectedItems.receivedAt), rejectedItems.externalId);
    return { items };
  }),

  defineRoute(revokeApiKeyEndpoint, ({ params, ...context }) =>
    runChange(context, (changeContext) => revokeApiKey(changeContext, params.id)),
  ),
];
