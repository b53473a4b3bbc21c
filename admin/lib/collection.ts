import { uniqBy } from "es-toolkit";

import {
  type CollectionEndpoints,
  MAX_BULK_ITEM_COUNT,
  type TableEndpoint,
  type TableQuery,
} from "@shared/schemas/console/collection";

import { ApiError, callEndpoint } from "./api";

/** Creates the item `id`. However often it is repeated, one item exists, with the latest `values`. */
export async function createItem<Item, Values extends object>(
  endpoints: CollectionEndpoints<Item, Values>,
  id: string,
  values: Values,
): Promise<Item> {
  try {
    return await callEndpoint(endpoints.create, { body: { ...values, id } });
  } catch (error) {
    if (!(error instanceof ApiError && error.details.code === "id_conflict")) throw error;
    // An earlier attempt was stored but its response was lost, and the values were edited since.
    return callEndpoint(endpoints.update, { params: { id }, body: values });
  }
}

/** Fetches as many of the items that match `filter` as one bulk request can name. */
export async function fetchBulkItems<Item extends { id: string }>(
  endpoint: TableEndpoint<Item>,
  filter: Omit<TableQuery, "cursor">,
): Promise<Item[]> {
  let page = await callEndpoint(endpoint, { query: filter });
  const items = [...page.items];
  while (page.cursor && items.length < MAX_BULK_ITEM_COUNT) {
    page = await callEndpoint(endpoint, { query: { ...filter, cursor: page.cursor } });
    items.push(...page.items);
  }
  // A record that is added between two requests moves another onto the next page.
  return uniqBy(items, ({ id }) => id);
}
