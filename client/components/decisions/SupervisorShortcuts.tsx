import type { ReactNode } from "react";

export function SupervisorShortcuts(): ReactNode {
  return null;
}
