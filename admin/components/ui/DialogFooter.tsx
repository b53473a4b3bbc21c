import { Stack } from "@mantine/core";
import type { ReactNode } from "react";

import { useToastDismissal } from "../../hooks/useToastDismissal";

/** Keeps the buttons of a drawer or a modal visible while its content scrolls. */
export function DialogFooter({ children }: { children: ReactNode }): ReactNode {
  useToastDismissal();
  return (
    <Stack
      pos="sticky"
      bottom={0}
      px="lg"
      py="sm"
      mx="-lg"
      mb="-lg"
      gap="sm"
      bg="var(--surface)"
      style={{ zIndex: 2, borderTop: "1px solid var(--outline)" }}
    >
      {children}
    </Stack>
  );
}
