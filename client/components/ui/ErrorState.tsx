import type { ReactNode } from "react";

import { getErrorMessage, NetworkError } from "@/lib/api/errors";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  /** Such as "Couldn't load disputes". */
  title: string;
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactNode {
  const icon = error instanceof NetworkError ? "wifi-off" : "alert-triangle";
  return (
    <EmptyState icon={icon} tone="warning" title={title} message={getErrorMessage(error)}>
      <Button label="Try again" icon="refresh-cw" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
