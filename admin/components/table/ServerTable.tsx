import { Divider, Group, Pagination, Paper, Text, TextInput } from "@mantine/core";
import type { ReactNode } from "react";
import { Search } from "react-feather";

import { formatCount } from "@shared/format/text";
import { MAX_SEARCH_LENGTH, type TableEndpoint } from "@shared/schemas/console/collection";

import { ItemTable, type ItemTableProps } from "./ItemTable";
import { useTablePage } from "../../hooks/useTablePage";
import { EmptyState, type EmptyStateProps } from "../ui/EmptyState";
import { QueryContent } from "../ui/QueryContent";

const NO_MATCHES: EmptyStateProps = {
  icon: Search,
  tone: "muted",
  title: "No matches",
  message: "Check the spelling, or search for fewer characters.",
};

export interface ServerTableProps<Item> extends Omit<ItemTableProps<Item>, "items"> {
  endpoint: TableEndpoint<Item>;
  searchLabel: string;
  emptyState: EmptyStateProps;
}

/** A table that searches and pages on the server. */
export function ServerTable<Item extends { id: string }>({
  endpoint,
  searchLabel,
  emptyState,
  ...tableProps
}: ServerTableProps<Item>): ReactNode {
  const { pageQuery, searchText, changeSearchText, pageNumber, pageCount, setPageNumber } =
    useTablePage(endpoint);
  const isCollectionEmpty = pageQuery.data?.search === "" && pageQuery.data.totalCount === 0;
  const hasFirstLoadFailed = pageQuery.isLoadingError && searchText === "";

  function openPage(nextPageNumber: number): void {
    setPageNumber(nextPageNumber);
    window.scrollTo({ top: 0 });
  }

  return (
    <Paper style={{ overflow: "clip" }}>
      {!isCollectionEmpty && !hasFirstLoadFailed && (
        <Group p="md" pb={4} gap="xs" justify="space-between">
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
            onChange={(event) => changeSearchText(event.target.value)}
          />
          <Text size="sm" c="dimmed" role="status">
            {pageQuery.data && formatCount(pageQuery.data.totalCount, "record")}
          </Text>
        </Group>
      )}
      <QueryContent query={pageQuery}>
        {({ items, search }) =>
          items.length > 0 ? (
            <ItemTable {...tableProps} items={items} />
          ) : (
            <EmptyState {...(search ? NO_MATCHES : emptyState)} />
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
  );
}
