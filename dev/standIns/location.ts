import { createEmitter } from "@/lib/emitter";
import type { DeviceFix, LocationService } from "@/services/location";
import { SECOND_MS } from "@shared/rules/time";

import { controlsStore, POSITIONS } from "./controls";
import { toCoordinates } from "../town";

const FIX_INTERVAL_MS = 5 * SECOND_MS;

export function createLocationService(): LocationService {
  const foregroundEmitter = createEmitter<DeviceFix>();
  const backgroundEmitter = createEmitter<DeviceFix[]>();
  let lastKnownFix: DeviceFix | null = null;
  let hasBackgroundUpdates = false;

  function emitFix(): void {
    const gridPoint = POSITIONS[controlsStore.getState().position];
    if (!gridPoint) return;
    lastKnownFix = { ...toCoordinates(gridPoint), accuracyM: 6, deviceEpochMs: Date.now() };
    void foregroundEmitter.emitEvent(lastKnownFix);
    if (hasBackgroundUpdates) void backgroundEmitter.emitEvent([lastKnownFix]);
  }

  function setBackgroundUpdates(isEnabled: boolean): Promise<void> {
    hasBackgroundUpdates = isEnabled;
    return Promise.resolve();
  }

  emitFix();
  setInterval(emitFix, FIX_INTERVAL_MS);
  controlsStore.subscribe(emitFix);

  return {
    isSwitchedOn: () =>
      Promise.resolve(controlsStore.getState().position !== "Location switched off"),
    getLastKnownFix: () => Promise.resolve(lastKnownFix),
    watchPosition: (listener) => Promise.resolve(foregroundEmitter.addListener(listener)),
    startBackgroundUpdates: () => setBackgroundUpdates(true),
    stopBackgroundUpdates: () => setBackgroundUpdates(false),
    onBackgroundFixes: backgroundEmitter.addListener,
  };
}
