import type { ReactNode } from "react";

import { getErrorMessage, isRefusal, NetworkError } from "@/lib/api/errors";

import { Button } from "./Button";
import { EmptyState, type EmptyStateProps } from "./EmptyState";

interface ErrorStateProps extends Pick<EmptyStateProps, "isCompact"> {
  /** Such as "Couldn't load disputes". */
  title: string;
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry, ...stateProps }: ErrorStateProps): ReactNode {
  const icon = error instanceof NetworkError ? "wifi-off" : "alert-triangle";
  return (
    <EmptyState icon={icon} tone="warning" message={getErrorMessage(error)} {...stateProps}>
      {!isRefusal(error) && (
        <Button label="Try again" icon="refresh-cw" variant="secondary" onPress={onRetry} />
      )}
    </EmptyState>
  );
}
