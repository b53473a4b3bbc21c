import { Group } from "@mantine/core";
import type { ReactNode } from "react";

import classes from "./ButtonRow.module.css";

/** The buttons of a dialog, with the main action last. On a phone they fill its width. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Group justify="flex-end" gap="xs" className={classes.row}>
      {children}
    </Group>
  );
}
