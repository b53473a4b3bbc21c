import {
  Divider,
  Group,
  Pagination,
  Paper,
  SegmentedControl,
  Text,
  TextInput,
} from "@mantine/core";
import type { ReactNode } from "react";
import { Archive, Search } from "react-feather";

import { formatCount } from "@shared/format/text";
import {
  type ItemState,
  MAX_SEARCH_LENGTH,
  type TableEndpoint,
} from "@shared/schemas/console/collection";

import { ItemTable, type ItemTableProps } from "./ItemTable";
import { SelectionBar } from "./SelectionBar";
import { useTablePage } from "../../hooks/useTablePage";
import { fetchBulkItems } from "../../lib/collection";
import { EmptyState, type EmptyStateProps } from "../ui/EmptyState";
import { QueryContent } from "../ui/QueryContent";

const NO_MATCHES: EmptyStateProps = {
  icon: Search,
  tone: "muted",
  title: "No matches",
  message: "Check the spelling, or search for fewer characters.",
};

const NO_ARCHIVED_ITEMS: EmptyStateProps = {
  icon: Archive,
  tone: "muted",
  title: "Nothing is archived",
  message: "Records that you archive are kept here, where you can restore them.",
};

const STATE_OPTIONS: { value: ItemState; label: string }[] = [
  { value: "current", label: "Current" },
  { value: "archived", label: "Archived" },
];

export interface ServerTableProps<Item> extends Omit<ItemTableProps<Item>, "items"> {
  endpoint: TableEndpoint<Item>;
  searchLabel: string;
  emptyState: EmptyStateProps;
  stateFilter?: { state: ItemState; onChange: (state: ItemState) => void };
}

/** A table that searches and pages on the server. */
export function ServerTable<Item extends { id: string }>({
  endpoint,
  searchLabel,
  emptyState,
  stateFilter,
  columns,
  selection,
  ...tableProps
}: ServerTableProps<Item>): ReactNode {
  const { pageQuery, searchText, changeSearchText, pageNumber, pageCount, setPageNumber } =
    useTablePage(endpoint, stateFilter?.state);
  const page = pageQuery.data;
  const isArchiveShown = stateFilter?.state === "archived";
  const shownColumns = columns.filter(({ isCurrentOnly }) => !(isArchiveShown && isCurrentOnly));
  const unfilteredEmptyState = isArchiveShown ? NO_ARCHIVED_ITEMS : emptyState;
  const isCollectionEmpty = page?.filter.search === "" && page.totalCount === 0;
  const hasFirstLoadFailed = pageQuery.isLoadingError && searchText === "";

  function openPage(nextPageNumber: number): void {
    setPageNumber(nextPageNumber);
    window.scrollTo({ top: 0 });
  }

  function changeSearch(text: string): void {
    changeSearchText(text);
    selection?.onChange([]);
  }

  function changeState(state: ItemState): void {
    stateFilter?.onChange(state);
    setPageNumber(1);
    selection?.onChange([]);
  }

  return (
    <>
      <Paper style={{ overflow: "clip" }}>
        {(stateFilter || !(isCollectionEmpty || hasFirstLoadFailed)) && (
          <Group p="md" pb={4} gap="xs">
            <TextInput
              type="search"
              size="md"
              radius="xl"
              flex="0 1 22rem"
              aria-label={searchLabel}
              placeholder={searchLabel}
              leftSection={<Search size={18} aria-hidden />}
              maxLength={MAX_SEARCH_LENGTH}
              value={searchText}
              onChange={(event) => changeSearch(event.target.value)}
            />
            {stateFilter && (
              <SegmentedControl
                aria-label="Records to show"
                data={STATE_OPTIONS}
                value={stateFilter.state}
                onChange={changeState}
              />
            )}
            <Text size="sm" c="dimmed" ml="auto" role="status">
              {page && formatCount(page.totalCount, "record")}
            </Text>
          </Group>
        )}
        <QueryContent query={pageQuery}>
          {({ items, filter }) =>
            items.length > 0 ? (
              <ItemTable
                {...tableProps}
                columns={shownColumns}
                items={items}
                selection={selection}
              />
            ) : (
              <EmptyState {...(filter.search ? NO_MATCHES : unfilteredEmptyState)} />
            )
          }
        </QueryContent>
        {pageCount > 1 && (
          <>
            <Divider color="var(--outline)" />
            <Pagination
              m="md"
              layout="responsive"
              display="grid"
              style={{ justifyItems: "center" }}
              total={pageCount}
              value={pageNumber}
              onChange={openPage}
              getControlProps={(control) => ({ "aria-label": `Go to the ${control} page` })}
            />
          </>
        )}
      </Paper>
      {page && selection && selection.items.length > 0 && (
        <SelectionBar
          selection={selection}
          totalCount={page.totalCount}
          fetchAllItems={() => fetchBulkItems(endpoint, page.filter)}
        />
      )}
    </>
  );
}
