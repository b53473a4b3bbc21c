import { ApiError } from "@/lib/api/errors";
import type { ChangePage } from "@shared/schemas/cachedLists";

/** A page has records of nearly every shard, so many pages are stored together. */
const MAX_BATCH_ITEM_COUNT = 25_000;

export type FetchChangePage<Item> = (cursor: string | undefined) => Promise<ChangePage<Item>>;

/** Consecutive pages of a cached list, merged. */
export interface ChangeBatch<Item> extends Omit<ChangePage<Item>, "items" | "deletedIds"> {
  /** The last version of each changed record by id, or null for a removed record. */
  itemsById: Map<string, Item | null>;
  /** Set when a failed request ended the batch early. The pages before it are valid. */
  failure?: { error: unknown };
}

function addPage<Item extends { id: string }>(
  batch: ChangeBatch<Item> | null,
  { items, deletedIds, isReset, ...page }: ChangePage<Item>,
): ChangeBatch<Item> {
  const earlierBatch = isReset ? null : batch;
  const itemsById = earlierBatch?.itemsById ?? new Map<string, Item | null>();
  for (const id of deletedIds) itemsById.set(id, null);
  for (const item of items) itemsById.set(item.id, item);
  return { ...page, itemsById, isReset: earlierBatch?.isReset ?? isReset };
}

/** A cursor that the server refuses would fail for ever, so the download starts again. */
export async function fetchFromCursor<Page>(
  fetchPage: (cursor: string | undefined) => Promise<Page>,
  cursor: string | undefined,
): Promise<Page> {
  try {
    return await fetchPage(cursor);
  } catch (error) {
    if (error instanceof ApiError && error.details.fields?.cursor) return fetchPage(undefined);
    throw error;
  }
}

export async function fetchChangeBatch<Item extends { id: string }>(
  fetchPage: FetchChangePage<Item>,
  cursor: string | undefined,
): Promise<ChangeBatch<Item>> {
  let batch = addPage(null, await fetchFromCursor(fetchPage, cursor));
  try {
    while (batch.hasMore && batch.itemsById.size < MAX_BATCH_ITEM_COUNT) {
      batch = addPage(batch, await fetchPage(batch.cursor));
    }
    return batch;
  } catch (error) {
    return { ...batch, failure: { error } };
  }
}
