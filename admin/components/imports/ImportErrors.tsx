import { Alert, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { AlertCircle } from "react-feather";

import { getFieldErrors } from "../../lib/errors";
import { ErrorAlert } from "../ui/ErrorAlert";

/** An error's key names either a part of the request or a position in the file. */
function isFilePosition(key: string): boolean {
  return /^(Row|Feature|Zone) /.test(key);
}

export function ImportErrors({ error }: { error: Error | null }): ReactNode {
  const problems = Object.entries(getFieldErrors(error));
  if (problems.length === 0) return <ErrorAlert error={error} />;

  return (
    <Alert color="danger" icon={<AlertCircle aria-hidden />} title="Nothing has been imported">
      <Stack gap={6}>
        {problems.filter(([key]) => isFilePosition(key)).length > 1 && (
          <Text size="sm">
            Correct these errors, and any like them in later rows. Then choose the file again.
          </Text>
        )}
        {problems.map(([key, message]) => (
          <Text key={key} size="sm">
            {isFilePosition(key) && <strong>{key} · </strong>}
            {message}
          </Text>
        ))}
      </Stack>
    </Alert>
  );
}
