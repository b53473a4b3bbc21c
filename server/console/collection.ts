import assert from "node:assert";

import { pick } from "es-toolkit";
import { json } from "express";

import type { AuditEntity, LoggedValues } from "@shared/schemas/console/auditEntries";
import type { BulkEndpoint, CollectionEndpoints } from "@shared/schemas/console/collection";

import { createOnce } from "./creations";
import type { TableReader } from "./tables";
import { getIds } from "../db/rows";
import { type Change, getChangedFields, recordChange } from "../features/changeLog/auditLog";
import { type ConsoleContext, lockCollection, runChange } from "../features/changeLog/changes";
import { defineRoute, getWriteStatus, type Route } from "../http/defineRoute";
import { parseInput } from "../http/parseInput";

/** Large enough for the most detailed zone shape. */
const ROUTE_OPTIONS = { bodyParser: json({ limit: "2mb" }) };

type StateAction = "archived" | "restored";

export interface ArchiveHandlers {
  archiveItems: (context: ConsoleContext, ids: string[]) => Promise<void>;
  /** Required if the collection has a `restore` endpoint. */
  restoreItems?: (context: ConsoleContext, ids: string[]) => Promise<void>;
}

/** Each write runs in a transaction, together with its audit entries. */
interface Collection<Item, Values> extends ArchiveHandlers {
  entity: AuditEntity;
  endpoints: CollectionEndpoints<Item, Values>;
  reader: TableReader<NoInfer<Item>>;
  describeItem: (item: Item) => string;
  /** Returns the text that the change log stores in place of some fields' values. */
  describeValues?: (item: Item) => Record<string, string>;
  insertItem: (context: ConsoleContext, values: Values & { id: string }) => Promise<void>;
  /** `values` is the stored `item` with the request's changes applied. */
  updateItem: (context: ConsoleContext, item: Item, values: Values) => Promise<void>;
}

/** Implements the endpoints of one of the console's collections. */
export function defineCollectionRoutes<Item extends { id: string }, Values>(
  collection: Collection<Item, Values>,
): Route[] {
  const { entity, endpoints, reader } = collection;
  const valueFields = Object.keys(endpoints.valuesSchema.shape);

  function getLoggedValues(item: Item, fields = valueFields): LoggedValues {
    const values: LoggedValues = { ...item, ...collection.describeValues?.(item) };
    return pick(values, fields);
  }

  function buildChange(action: Change["action"], item: Item): Change {
    const values = getLoggedValues(item);
    return {
      entity,
      entityId: item.id,
      action,
      summary: collection.describeItem(item),
      ...(action === "archived" ? { oldValues: values } : { newValues: values }),
    };
  }

  async function createItem(context: ConsoleContext, id: string, values: Values): Promise<void> {
    await collection.insertItem(context, { ...values, id });
    await recordChange(context, buildChange("created", await reader.getItem(context.db, id)));
  }

  async function updateItem(context: ConsoleContext, id: string, changes: object): Promise<Item> {
    await lockCollection(context.db, entity);
    const storedItem = await reader.getItem(context.db, id);
    const values = parseInput(endpoints.valuesSchema, { ...storedItem, ...changes }, "body");
    await collection.updateItem(context, storedItem, values);

    const item = await reader.getItem(context.db, id);
    const changedFields = getChangedFields(storedItem, item, valueFields);
    await recordChange(context, {
      ...buildChange("updated", item),
      changedFields,
      oldValues: getLoggedValues(storedItem, changedFields),
      newValues: getLoggedValues(item, changedFields),
    });
    return item;
  }

  async function changeState(
    context: ConsoleContext,
    action: StateAction,
    items: Item[],
  ): Promise<void> {
    const changeItems = action === "archived" ? collection.archiveItems : collection.restoreItems;
    assert(changeItems, `The ${entity} collection has no restoreItems`);
    await changeItems(context, getIds(items));
    await recordChange(context, ...items.map((item) => buildChange(action, item)));
  }

  /** The route skips items that are already in the new state, so a repeated request changes nothing. */
  function defineBulkRoute(endpoint: BulkEndpoint, action: StateAction): Route {
    const previousState = action === "archived" ? "current" : "archived";
    return defineRoute(endpoint, ({ body, ...routeContext }) =>
      runChange(routeContext, async (context) => {
        await lockCollection(context.db, entity);
        const items = await reader.getItems(context.db, body.ids, previousState);
        if (items.length > 0) await changeState(context, action, items);
        return { changedCount: items.length };
      }),
    );
  }

  return [
    defineRoute(endpoints.list, ({ db, query }) => reader.listItems(db, query)),

    defineRoute(
      endpoints.create,
      async ({ body, response, ...context }) => {
        const { id, isFirstWrite } = await createOnce(
          context,
          { ...body, entity },
          (changeContext, itemId) => createItem(changeContext, itemId, body),
        );
        response.status(getWriteStatus(isFirstWrite));
        return reader.getItem(context.db, id, "any");
      },
      ROUTE_OPTIONS,
    ),

    defineRoute(
      endpoints.update,
      ({ params, body, ...context }) =>
        runChange(context, (changeContext) => updateItem(changeContext, params.id, body)),
      ROUTE_OPTIONS,
    ),

    defineRoute(endpoints.archive, ({ params, ...routeContext }) =>
      runChange(routeContext, async (context) => {
        await lockCollection(context.db, entity);
        await changeState(context, "archived", [await reader.getItem(context.db, params.id)]);
      }),
    ),

    defineBulkRoute(endpoints.bulkArchive, "archived"),
    ...(endpoints.restore ? [defineBulkRoute(endpoints.restore, "restored")] : []),
  ];
}
