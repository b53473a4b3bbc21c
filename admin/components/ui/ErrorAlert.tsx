import { Alert } from "@mantine/core";
import type { ReactNode } from "react";
import { AlertCircle } from "react-feather";

import { getErrorMessage } from "../../lib/errors";

export function ErrorAlert({ error }: { error: Error | null }): ReactNode {
  if (!error) return null;
  return (
    <Alert color="danger" icon={<AlertCircle aria-hidden />}>
      {getErrorMessage(error)}
    </Alert>
  );
}
