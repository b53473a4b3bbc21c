import { and, desc, eq, isNull } from "drizzle-orm";

import {
  createApiKeyEndpoint,
  listApiKeysEndpoint,
  revokeApiKeyEndpoint,
} from "@shared/schemas/console/apiKeys";

import { insertRow } from "../../db/rows";
import { apiKeys } from "../../db/schema";
import { CURRENT_TIME } from "../../db/schema/columns";
import { generateToken, hashSecret } from "../../features/accounts/secrets";
import { selectUserName } from "../../features/accounts/userFields";
import { recordChange } from "../../features/changeLog/auditLog";
import { type ConsoleContext, runChange } from "../../features/changeLog/changes";
import { defineRoute } from "../../http/defineRoute";
import { createTableReader, matchText } from "../tables";

const KEY_PREFIX_LENGTH = 8;

const reader = createTableReader({
  table: apiKeys,
  fields: {
    id: apiKeys.id,
    name: apiKeys.name,
    keyPrefix: apiKeys.keyPrefix,
    createdByName: selectUserName(apiKeys.createdBy),
    createdAt: apiKeys.createdAt,
    revokedAt: apiKeys.revokedAt,
  },
  matchSearch: (search) => [matchText(apiKeys.name, search), matchText(apiKeys.keyPrefix, search)],
  order: [desc(apiKeys.revokedAt), desc(apiKeys.createdAt)],
});

async function insertApiKey(context: ConsoleContext, name: string, key: string): Promise<string> {
  const entityId = await insertRow(context.db, apiKeys, {
    name,
    keyPrefix: key.slice(0, KEY_PREFIX_LENGTH),
    keyHash: hashSecret(key),
    createdBy: context.principal.userId,
  });
  await recordChange(context, { entity: "api_key", entityId, action: "created", summary: name });
  return entityId;
}

async function revokeApiKey(context: ConsoleContext, entityId: string): Promise<void> {
  const { name } = await reader.getItem(context.db, entityId);
  const isActiveKey = and(eq(apiKeys.id, entityId), isNull(apiKeys.revokedAt));
  const { rowCount } = await context.db.update(apiKeys, { revokedAt: CURRENT_TIME }, isActiveKey);
  if (rowCount === 0) return;
  await recordChange(context, { entity: "api_key", entityId, action: "archived", summary: name });
}

export const apiKeyRoutes = [
  defineRoute(listApiKeysEndpoint, ({ db, query }) => reader.listItems(db, query)),

  defineRoute(createApiKeyEndpoint, async ({ body, response, ...context }) => {
    const key = `kl_${generateToken()}`;
    const id = await runChange(context, (changeContext) =>
      insertApiKey(changeContext, body.name, key),
    );
    response.status(201);
    return { ...(await reader.getItem(context.db, id)), key };
  }),

  defineRoute(revokeApiKeyEndpoint, ({ params, ...context }) =>
    runChange(context, (changeContext) => revokeApiKey(changeContext, params.id)),
  ),
];
