import { Skeleton, Stack } from "@mantine/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { range } from "es-toolkit";
import type { ReactNode } from "react";

import { LoadError } from "./LoadError";

const SKELETON_ROW_COUNT = 6;

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or else its error or a skeleton. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <LoadError query={query} />;

  return (
    <Stack p="md" gap="sm" role="status" aria-label="Loading">
      {range(SKELETON_ROW_COUNT).map((index) => (
        <Skeleton key={index} height={44} />
      ))}
    </Stack>
  );
}
