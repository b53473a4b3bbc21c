import { Button } from "@mantine/core";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { AlertTriangle } from "react-feather";

import { EmptyState } from "./EmptyState";
import { getErrorMessage } from "../../lib/errors";

export function LoadError({ query }: { query: UseQueryResult }): ReactNode {
  return (
    <EmptyState
      icon={AlertTriangle}
      tone="danger"
      title="This didn't load"
      message={getErrorMessage(query.error)}
      action={<Button onClick={() => void query.refetch()}>Try again</Button>}
    />
  );
}
