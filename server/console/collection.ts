import { json } from "express";

import type { AuditEntity } from "@shared/schemas/console/auditEntries";
import type { CollectionEndpoints } from "@shared/schemas/console/collection";

import type { TableReader } from "./tables";
import { getChangedFields, recordChange } from "../features/changeLog/auditLog";
import { type ConsoleContext, lockCollection, runChange } from "../features/changeLog/changes";
import { defineRoute, type Route } from "../http/defineRoute";
import { parseInput } from "../http/parseInput";

/** Large enough for the most detailed zone shape. */
const ROUTE_OPTIONS = { bodyParser: json({ limit: "2mb" }) };

/** The three writes each run in a transaction, together with their audit entry. */
interface Collection<Item, Values> {
  entity: AuditEntity;
  endpoints: CollectionEndpoints<Item, Values>;
  reader: TableReader<NoInfer<Item>>;
  describeItem: (item: Item) => string;
  /** Returns the id of the new item. */
  insertItem: (context: ConsoleContext, values: Values) => Promise<string>;
  /** `values` is the stored `item` with the request's changes applied. */
  updateItem: (context: ConsoleContext, item: Item, values: Values) => Promise<void>;
  archiveItem: (context: ConsoleContext, item: Item) => Promise<void>;
}

/** Implements GET, POST, PATCH and DELETE for one of the console's collections. */
export function defineCollectionRoutes<Item extends { id: string }, Values>(
  collection: Collection<Item, Values>,
): Route[] {
  const { entity, endpoints, reader, describeItem } = collection;

  async function createItem(context: ConsoleContext, values: Values): Promise<Item> {
    const entityId = await collection.insertItem(context, values);
    const item = await reader.getItem(context.db, entityId);
    await recordChange(context, {
      entity,
      entityId,
      action: "created",
      summary: describeItem(item),
    });
    return item;
  }

  async function updateItem(context: ConsoleContext, id: string, changes: object): Promise<Item> {
    await lockCollection(context.db, entity);
    const storedItem = await reader.getItem(context.db, id);
    const values = parseInput(endpoints.create.body, { ...storedItem, ...changes }, "body");
    await collection.updateItem(context, storedItem, values);

    const item = await reader.getItem(context.db, id);
    await recordChange(context, {
      entity,
      entityId: id,
      action: "updated",
      summary: describeItem(item),
      changedFields: getChangedFields(storedItem, item),
    });
    return item;
  }

  async function archiveItem(context: ConsoleContext, entityId: string): Promise<void> {
    await lockCollection(context.db, entity);
    const item = await reader.getItem(context.db, entityId);
    await collection.archiveItem(context, item);
    await recordChange(context, {
      entity,
      entityId,
      action: "archived",
      summary: describeItem(item),
    });
  }

  return [
    defineRoute(endpoints.list, ({ db, query }) => reader.listItems(db, query)),

    defineRoute(
      endpoints.create,
      ({ body, response, ...context }) => {
        response.status(201);
        return runChange(context, (changeContext) => createItem(changeContext, body));
      },
      ROUTE_OPTIONS,
    ),

    defineRoute(
      endpoints.update,
      ({ params, body, ...context }) =>
        runChange(context, (changeContext) => updateItem(changeContext, params.id, body)),
      ROUTE_OPTIONS,
    ),

    defineRoute(endpoints.archive, ({ params, ...context }) =>
      runChange(context, (changeContext) => archiveItem(changeContext, params.id)),
    ),
  ];
}
