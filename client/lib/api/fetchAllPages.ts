import type { Page } from "@shared/schemas/common";

/** Fetches pages until the list ends, or until `isComplete` accepts the items so far. */
export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  isComplete: (items: Item[]) => boolean = () => false,
): Promise<Item[]> {
  let page = await fetchPage(undefined);
  const items = [...page.items];
  while (page.hasMore && page.cursor !== null && !isComplete(items)) {
    page = await fetchPage(page.cursor);
    items.push(...page.items);
  }
  return items;
}
