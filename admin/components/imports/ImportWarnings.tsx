import { Alert, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { AlertTriangle } from "react-feather";

export function ImportWarnings({ messages }: { messages: string[] }): ReactNode {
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
