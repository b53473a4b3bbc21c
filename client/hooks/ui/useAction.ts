import { use, useRef, useState } from "react";

import { useSession } from "@/context/SessionContext";
import { TapGuardContext } from "@/context/TapGuardContext";
import { getErrorMessage } from "@/lib/api/errors";

type Action<Arguments extends unknown[]> = [
  runAction: (...args: Arguments) => void,
  isRunning: boolean,
];

/**
 * Turns an asynchronous `action` into a press handler. A press during a run is ignored, and a
 * failure shows `failureMessage`, or else the error's own user text, in a toast.
 */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  failureMessage?: string,
): Action<Arguments> {
  const { toasts, reportError } = useSession();
  const tapGuard = use(TapGuardContext);
  const [isRunning, setIsRunning] = useState(false);
  // State changes only with the next render, which is too late for a double tap.
  const isRunningRef = useRef(false);

  function updateIsRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runAction(...args: Arguments): void {
    if (isRunningRef.current) return;
    updateIsRunning(true);
    const { point } = tapGuard.getState();
    action(...args)
      .catch((error: unknown) => {
        reportError(error);
        toasts.showToast({ tone: "danger", message: failureMessage ?? getErrorMessage(error) });
      })
      .finally(() => {
        // The result can put a new control under the finger long after the press.
        if (point) tapGuard.guardPoint(point);
        updateIsRunning(false);
      });
  }

  return [runAction, isRunning];
}
