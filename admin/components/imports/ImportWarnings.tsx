import { Alert, Stack, Text } from "@mantine/core";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { AlertTriangle } from "react-feather";

import type { ImportResult } from "@shared/schemas/console/imports";

export function ImportWarnings({ preview }: { preview: ImportResult }): ReactNode {
  const { warnings, ignoredColumns } = preview;
  const messages = compact([
    ...warnings,
    ignoredColumns.length > 0 &&
      `Every row is imported, whatever these unused columns say: ${ignoredColumns.join(", ")}.`,
  ]);
  if (messages.length === 0) return null;

  return (
    <Alert color="warning" icon={<AlertTriangle aria-hidden />} title="Check before you import">
      <Stack gap={6}>
        {messages.map((message) => (
          <Text key={message} size="sm">
            {message}
          </Text>
        ))}
      </Stack>
    </Alert>
  );
}
