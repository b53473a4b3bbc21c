import { sortBy, uniqBy } from "es-toolkit";
import { json } from "express";
import type { z } from "zod";

import {
  type BatchEndpoint,
  type IngestEntity,
  type IngestResult,
  unparsedBatchSchema,
} from "@shared/schemas/ingest";

import { recordDelivery } from "./deliveries";
import { acquireExclusiveLock } from "../db/advisoryLocks";
import type { ScopedDatabase } from "../db/ScopedDatabase";
import { defineRoute, type Route } from "../http/defineRoute";
import { HttpError } from "../http/HttpError";
import { OperatorQueue } from "../http/OperatorQueue";

/** Bounds the response to an item with a long invalid array. */
const MAX_ITEM_ERROR_COUNT = 10;
const MAX_MESSAGE_ERROR_COUNT = 50;

/** An item with its index in the request, by which errors name it. */
export interface BatchEntry<Item> {
  index: number;
  item: Item;
}

export interface ItemError {
  index: number;
  /** Empty if the error concerns the whole item. */
  field: string;
  message: string;
  /** Set for a valid item that conflicts with stored data. */
  conflictCode?: "id_conflict" | "not_disputable";
}

export interface BatchContext {
  /** The batch's transaction. */
  db: ScopedDatabase;
  apiKeyId: string;
  entity: IngestEntity;
  rejectItem: (error: ItemError) => void;
}

export type ChangeCounts = Omit<IngestResult, "unchangedCount">;

function parseItems<Item>(
  items: unknown[],
  itemSchema: z.ZodType<Item>,
  rejectItem: BatchContext["rejectItem"],
): BatchEntry<Item>[] {
  return items.flatMap((item, index) => {
    const result = itemSchema.safeParse(item);
    if (result.success) return { index, item: result.data };
    for (const { path, message } of result.error.issues.slice(0, MAX_ITEM_ERROR_COUNT)) {
      rejectItem({ index, field: path.join("."), message });
    }
    return [];
  });
}

/** Returns the first of `errors` for each item. */
function listRejectedItems(errors: ItemError[]): ItemError[] {
  return uniqBy(errors, ({ index }) => index);
}

/** The status is 409 if every error is a conflict, and otherwise 400. */
function createBatchError(errors: ItemError[], storedCount: number): HttpError {
  const fields: Record<string, string> = {};
  for (const { index, field, message } of sortBy(errors, ["index"])) {
    fields[field ? `items.${index}.${field}` : `items.${index}`] ??= message;
  }
  const message = Object.entries(fields)
    .slice(0, MAX_MESSAGE_ERROR_COUNT)
    .map(([path, fieldMessage]) => `${path}: ${fieldMessage}`)
    .join("; ");

  const conflictCode = errors.every((error) => error.conflictCode) && errors[0]?.conflictCode;
  return conflictCode
    ? new HttpError(409, conflictCode, message, { fields, storedCount })
    : new HttpError(400, "invalid_input", message, { fields, storedCount });
}

/** Implements a batch endpoint. It commits the valid items, and then reports the others. */
export function defineBatchRoute<Item>(
  endpoint: BatchEndpoint<Item>,
  entity: IngestEntity,
  storeEntries: (context: BatchContext, entries: BatchEntry<Item>[]) => Promise<ChangeCounts>,
): Route {
  const route = defineRoute(
    { ...endpoint, body: unparsedBatchSchema },
    async ({ db, principal: { apiKeyId }, body: { items } }) => {
      const errors: ItemError[] = [];
      const rejectItem = (error: ItemError): void => void errors.push(error);
      const entries = parseItems(items, endpoint.body.shape.items.element, rejectItem);

      const { createdCount, updatedCount } = await db.runTransaction(async (transaction) => {
        // Concurrent batches would each treat an item that they share as new.
        await acquireExclusiveLock(transaction, `ingest:${entity}`);
        const context = { db: transaction, apiKeyId, entity, rejectItem };
        const counts = await storeEntries(context, entries);
        await recordDelivery(context, items, listRejectedItems(errors));
        return counts;
      });

      const storedCount = items.length - listRejectedItems(errors).length;
      if (errors.length > 0) throw createBatchError(errors, storedCount);
      return {
        createdCount,
        updatedCount,
        unchangedCount: storedCount - createdCount - updatedCount,
      };
    },
    // Fits a full batch of long statements, or of permits for many zones.
    {
      bodyParser: json({ limit: "10mb" }),
      queue: new OperatorQueue({ maxRunningCount: 2, maxWaitingCount: 500 }),
    },
  );
  return { ...route, endpoint };
}
