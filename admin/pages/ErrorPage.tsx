import { Button } from "@mantine/core";
import type { ReactNode } from "react";
import { AlertTriangle } from "react-feather";

import { EmptyState } from "../components/ui/EmptyState";

export function ErrorPage(): ReactNode {
  return (
    <EmptyState
      icon={AlertTriangle}
      tone="danger"
      title="Something went wrong"
      message="This page could not be shown. Changes that you had saved are safe."
      action={<Button onClick={() => location.reload()}>Reload</Button>}
    />
  );
}
