import { and, desc, eq, inArray, notInArray } from "drizzle-orm";
import { z } from "zod";

import { toTimestamp } from "@shared/rules/time";
import { createTextSchema } from "@shared/schemas/common";
import { MAX_REJECTED_ITEM_COUNT } from "@shared/schemas/console/apiKeys";

import type { BatchContext, ItemError } from "./batch";
import { apiKeys, rejectedItems } from "../db/schema";

const labelSchema = createTextSchema(200).min(1).nullable().catch(null);

/** Reads what identifies an invalid item, as far as it has a usable value. */
const itemLabelsSchema = z
  .object({ externalId: labelSchema, plate: labelSchema })
  .catch({ externalId: null, plate: null });

async function saveRejectedItems(
  { db, apiKeyId, entity }: BatchContext,
  items: unknown[],
  errors: ItemError[],
): Promise<void> {
  const rows = errors.slice(0, MAX_REJECTED_ITEM_COUNT).map(({ index, field, message }) => ({
    ...itemLabelsSchema.parse(items[index]),
    apiKeyId,
    entity,
    field,
    message,
  }));
  const isOfKey = eq(rejectedItems.apiKeyId, apiKeyId);

  // Otherwise the retries of one item would displace every other row.
  const externalIds = rows.flatMap(({ externalId }) => externalId ?? []);
  const isRetried = and(
    eq(rejectedItems.entity, entity),
    inArray(rejectedItems.externalId, externalIds),
  );
  await db.delete(rejectedItems, and(isOfKey, isRetried));
  await db.insert(rejectedItems, rows);

  const newestIds = db
    .select({ id: rejectedItems.id }, rejectedItems, isOfKey)
    .orderBy(desc(rejectedItems.receivedAt))
    .limit(MAX_REJECTED_ITEM_COUNT);
  await db.delete(rejectedItems, and(isOfKey, notInArray(rejectedItems.id, newestIds)));
}

/** Stores what the console shows about a key. `errors` has one entry for each rejected item. */
export async function recordDelivery(
  context: BatchContext,
  items: unknown[],
  errors: ItemError[],
): Promise<void> {
  const { db, apiKeyId, entity } = context;
  const lastDelivery = {
    at: toTimestamp(Date.now()),
    entity,
    storedCount: items.length - errors.length,
    rejectedCount: errors.length,
  };
  await db.update(apiKeys, { lastDelivery }, eq(apiKeys.id, apiKeyId));
  if (errors.length > 0) await saveRejectedItems(context, items, errors);
}
