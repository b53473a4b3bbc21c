import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Dependencies } from "@/lib/dependencies";
import type { ShiftStore } from "@/lib/shifts/shiftStore";
import { getBreakStart } from "@shared/rules/shiftBreaks";
import { SECOND_MS } from "@shared/rules/time";

/** The system has no event for its Location switch, which Quick Settings changes over the open app. */
export const SWITCH_POLL_INTERVAL_MS = 5 * SECOND_MS;

export type SharingStatus = StoreApi<{
  /** Whether the background updates are running. */
  isSharing: boolean;
  /** True if only the system's Location switch prevents them. */
  isSwitchedOff: boolean;
}>;

export interface BackgroundUpdateDependencies extends Dependencies<
  "onClose" | "permissions" | "reportError" | "services" | "signal"
> {
  shift: ShiftStore;
}

/** Keeps the system's background location updates running on duty, except during a break. */
export function manageBackgroundUpdates(dependencies: BackgroundUpdateDependencies): SharingStatus {
  const { onClose, permissions, reportError, services, shift, signal } = dependencies;
  const { location, appLifecycle, deviceClock } = services;
  const status = createStore(() => ({ isSharing: false, isSwitchedOff: false }));
  const limitChanges = pLimit(1);
  let cancelPoll: (() => void) | undefined;

  async function applyDutyState(): Promise<void> {
    const currentShift = shift.getState().shift;
    const isWorking =
      currentShift !== null && !getBreakStart(currentShift.breaks) && !signal.aborted;
    const shouldShare = isWorking && permissions.getState().location === "granted";
    cancelPoll?.();
    if (shouldShare) scheduleSwitchPoll();
    try {
      // With the switch off this resolves without starting, so it is repeated when the switch changes.
      await (shouldShare ? location.startBackgroundUpdates() : location.stopBackgroundUpdates());
      const isSwitchedOff = shouldShare && !(await location.isSwitchedOn());
      status.setState({ isSharing: shouldShare && !isSwitchedOff, isSwitchedOff });
    } catch (error) {
      status.setState({ isSharing: false, isSwitchedOff: false });
      reportError(error);
    }
  }

  async function pollSwitch(): Promise<void> {
    scheduleSwitchPoll();
    const isSwitchedOff = !(await location.isSwitchedOn());
    if (isSwitchedOff !== status.getState().isSwitchedOff) scheduleUpdate();
  }

  function scheduleSwitchPoll(): void {
    cancelPoll = deviceClock.startTimer(
      () => void pollSwitch().catch(reportError),
      SWITCH_POLL_INTERVAL_MS,
    );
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
