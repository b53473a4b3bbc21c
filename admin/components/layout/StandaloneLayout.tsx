import { Stack } from "@mantine/core";
import type { ReactNode } from "react";

import { Brand } from "../ui/Brand";

/** Fills the window when there is no session to draw the navigation for. */
export function StandaloneLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <Stack component="main" mih="100dvh" align="center" justify="center">
      <Brand />
      {children}
    </Stack>
  );
}
