import { and, desc, eq, isNull, sql } from "drizzle-orm";
import { pick } from "es-toolkit";

import {
  createApiKeyEndpoint,
  listApiKeysEndpoint,
  listRejectedItemsEndpoint,
  REJECTED_ITEM_DAY_COUNT,
  revokeApiKeyEndpoint,
} from "@shared/schemas/console/apiKeys";

import { insertRow } from "../../db/rows";
import { apiKeys, rejectedItems } from "../../db/schema";
import { CURRENT_TIME } from "../../db/schema/columns";
import { generateToken, hashSecret } from "../../features/accounts/secrets";
import { selectUserName } from "../../features/accounts/userFields";
import { recordChange } from "../../features/changeLog/auditLog";
import { type ConsoleContext, runChange } from "../../features/changeLog/changes";
import { defineRoute } from "../../http/defineRoute";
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
