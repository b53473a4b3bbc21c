import { Alert, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { AlertCircle } from "react-feather";

import { getFieldErrors } from "../../lib/errors";
import { ErrorAlert } from "../ui/ErrorAlert";

/** Keys that name a part of the request. Every other key is a position in the file. */
const REQUEST_FIELD = /^(file|columnMapping)/;

export function ImportErrors({ error }: { error: Error | null }): ReactNode {
  const problems = Object.entries(getFieldErrors(error));
  if (problems.length === 0) return <ErrorAlert error={error} />;

  return (
    <Alert color="danger" icon={<AlertCircle aria-hidden />} title="Nothing has been imported">
      <Stack gap={6}>
        {problems.map(([position, message]) => (
          <Text key={position} size="sm">
            {!REQUEST_FIELD.test(position) && <strong>{position} · </strong>}
            {message}
          </Text>
        ))}
      </Stack>
    </Alert>
  );
}
