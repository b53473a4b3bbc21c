import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Dependencies } from "@/lib/dependencies";
import type { ShiftStore } from "@/lib/shifts/shiftStore";

/** `isSharing` is false on duty if the permission was withdrawn or the updates failed to start. */
export type SharingStatus = StoreApi<{ isSharing: boolean }>;

export interface BackgroundUpdateDependencies extends Dependencies<
  "onClose" | "permissions" | "reportError" | "services" | "signal"
> {
  shift: ShiftStore;
}

/** Keeps the system's background location updates running on duty, and stopped at other times. */
export function manageBackgroundUpdates(dependencies: BackgroundUpdateDependencies): SharingStatus {
  const { onClose, permissions, reportError, services, shift, signal } = dependencies;
  const { location, appLifecycle } = services;
  const status = createStore(() => ({ isSharing: false }));
  const limitChanges = pLimit(1);

  async function applyDutyState(): Promise<void> {
    const isOnDuty = shift.getState().shift !== null && !signal.aborted;
    const shouldShare = isOnDuty && permissions.getState().location === "granted";
    try {
      await (shouldShare ? location.startBackgroundUpdates() : location.stopBackgroundUpdates());
      status.setState({ isSharing: shouldShare });
    } catch (error) {
      status.setState({ isSharing: false });
      reportError(error);
    }
  }

  function scheduleUpdate(): void {
    void limitChanges(applyDutyState);
  }

  shift.subscribe(scheduleUpdate);
  onClose(
    permissions.subscribe((state, previousState) => {
      if (state.location !== previousState.location) scheduleUpdate();
    }),
  );
  // Android refuses to start the updates while the app is in the background, and restores a killed
  // task without its foreground service.
  onClose(appLifecycle.onForeground(scheduleUpdate));
  onClose(scheduleUpdate);
  scheduleUpdate();

  return status;
}
