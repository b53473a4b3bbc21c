import { Button, Code, CopyButton, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";

import { ButtonRow } from "../ui/ButtonRow";
import { Dialog } from "../ui/Dialog";

export function NewKeyModal({
  apiKey,
  onClose,
}: {
  apiKey: string;
  onClose: () => void;
}): ReactNode {
  return (
    <Dialog title="Copy your new key" size={520} closeOnClickOutside={false} onClose={onClose}>
      <Stack>
        <Text c="dimmed">
          This is the only time it is shown. The other system sends it as a bearer token to{" "}
          {location.origin}/ingest.
        </Text>
        <Code
          p="md"
          fz="sm"
          bdrs="md"
          bg="var(--surface-raised)"
          style={{ userSelect: "all", overflowWrap: "anywhere" }}
        >
          {apiKey}
        </Code>
        <ButtonRow>
          <Button variant="default" onClick={onClose}>
            Done
          </Button>
          <CopyButton value={apiKey}>
            {({ copied, copy }) => (
              <Button onClick={copy} data-autofocus>
                {copied ? "Copied" : "Copy key"}
              </Button>
            )}
          </CopyButton>
        </ButtonRow>
      </Stack>
    </Dialog>
  );
}
