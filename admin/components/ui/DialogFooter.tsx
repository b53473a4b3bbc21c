import { Stack } from "@mantine/core";
import type { ReactNode } from "react";

/** Keeps the buttons of a drawer or a modal visible while its content scrolls. */
export function DialogFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <Stack pos="sticky" bottom={0} py="md" mb="-lg" bg="var(--surface)" style={{ zIndex: 2 }}>
      {children}
    </Stack>
  );
}
