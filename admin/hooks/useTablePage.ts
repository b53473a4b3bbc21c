import { useDebouncedValue } from "@mantine/hooks";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import {
  type ItemState,
  TABLE_PAGE_SIZE,
  type TableEndpoint,
  type TablePage,
  type TableQuery,
} from "@shared/schemas/console/collection";

import { callEndpoint } from "../lib/api";
import { REFRESH_INTERVAL_MS } from "../lib/queryClient";

export const SEARCH_DELAY_MS = 250;

interface TableState<Item> {
  /** Its data includes the filter that it answers, whose search lags behind `searchText`. */
  pageQuery: UseQueryResult<TablePage<Item> & { filter: Omit<TableQuery, "cursor"> }>;
  searchText: string;
  changeSearchText: (text: string) => void;
  pageNumber: number;
  pageCount: number;
  setPageNumber: (pageNumber: number) => void;
}

export function useTablePage<Item>(
  endpoint: TableEndpoint<Item>,
  state?: ItemState,
): TableState<Item> {
  const [searchText, setSearchText] = useState("");
  const [search] = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const [pageNumber, setPageNumber] = useState(1);

  const filter = { search, ...(state && { state }) };
  const query = { ...filter, cursor: String((pageNumber - 1) * TABLE_PAGE_SIZE) };
  const pageQuery = useQuery({
    queryKey: [endpoint.path, query],
    queryFn: async () => ({ ...(await callEndpoint(endpoint, { query })), filter }),
    // Rows of the other state would be shown with the wrong actions.
    placeholderData: (page) => (page?.filter.state === state ? page : undefined),
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  const pageCount = Math.max(1, Math.ceil((pageQuery.data?.totalCount ?? 0) / TABLE_PAGE_SIZE));
  // Archiving the only row of the last page removes that page.
  if (pageQuery.data && pageNumber > pageCount) setPageNumber(pageCount);

  function changeSearchText(text: string): void {
    setSearchText(text);
    setPageNumber(1);
  }

  return { pageQuery, searchText, changeSearchText, pageNumber, pageCount, setPageNumber };
}
