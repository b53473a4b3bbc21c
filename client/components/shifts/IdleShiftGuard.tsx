import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Column } from "@/components/ui/Layout";
import { useSession } from "@/context/SessionContext";

import { IdleShiftPrompt } from "./IdleShiftPrompt";

/** Records each touch in `children` as a user action, and covers them while the monitor asks. */
export function IdleShiftGuard({ children }: { children: ReactNode }): ReactNode {
  const { idleShiftMonitor } = useSession();
  const deadlineMs = useStore(idleShiftMonitor, (state) => state.deadlineMs);

  return (
    <>
      <Column
        isFlexible
        collapsable={false}
        aria-hidden={deadlineMs !== null}
        onTouchStart={idleShiftMonitor.recordUserAction}
      >
        {children}
      </Column>
      {deadlineMs !== null && <IdleShiftPrompt deadlineMs={deadlineMs} />}
    </>
  );
}
