import type { ReactNode } from "react";

export function IdleShiftGuard({ children }: { children: ReactNode }): ReactNode {
  return children;
}
