import { Paper } from "@mantine/core";
import type { ReactNode } from "react";

import { useToastDismissal } from "../../hooks/useToastDismissal";

/** Keeps the actions on a form or a selection visible at the bottom of the window. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  useToastDismissal();
  return (
    <Paper
      pos="sticky"
      bottom={16}
      p="sm"
      shadow="lg"
      bd="1px solid var(--primary)"
      style={{ zIndex: 2 }}
    >
      {children}
    </Paper>
  );
}
