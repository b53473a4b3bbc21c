import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { SessionCore } from "@/lib/session/sessionCore";
import type { ShiftStore } from "@/lib/shifts/shiftStore";

/** `isSharing` is false on duty if the permission was withdrawn or the updates failed to start. */
export type SharingStatus = StoreApi<{ isSharing: boolean }>;

/** Keeps the system's background location updates running on duty, and stopped at other times. */
export function manageBackgroundUpdates(core: SessionCore, shift: ShiftStore): SharingStatus {
  const { location, appLifecycle } = core.services;
  const status = createStore(() => ({ isSharing: false }));
  const limitChanges = pLimit(1);

  async function applyDutyState(): Promise<void> {
    const isOnDuty = shift.getState().shift !== null && !core.signal.aborted;
    const shouldShare = isOnDuty && core.permissions.getState().location === "granted";
    try {
      await (shouldShare ? location.startBackgroundUpdates() : location.stopBackgroundUpdates());
      status.setState({ isSharing: shouldShare });
    } catch (error) {
      status.setState({ isSharing: false });
      core.reportError(error);
    }
  }

  function scheduleUpdate(): void {
    void limitChanges(applyDutyState);
  }

  shift.subscribe(scheduleUpdate);
  core.onClose(
    core.permissions.subscribe((state, previousState) => {
      if (state.location !== previousState.location) scheduleUpdate();
    }),
  );
  // Android refuses to start the updates while the app is in the background, and restores a killed
  // task without its foreground service.
  core.onClose(appLifecycle.onForeground(scheduleUpdate));
  core.onClose(scheduleUpdate);
  scheduleUpdate();

  return status;
}
