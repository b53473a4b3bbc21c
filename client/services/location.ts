import type { Coordinates } from "@shared/schemas/common";

import type { Unsubscribe } from "./system";

export interface DeviceFix extends Coordinates {
  accuracyM: number;
  /** The time of the fix by the phone's wall clock, or on Android possibly by satellite time. */
  deviceEpochMs: number;
}

/** Every method requires the location permission. */
export interface LocationService {
  /** The system's Location switch. On Android the permission stays granted while it is off. */
  isSwitchedOn: () => Promise<boolean>;
  /** The system's most recent fix, of any age. */
  getLastKnownFix: () => Promise<DeviceFix | null>;
  /** Reports a fix every few seconds while the app is in the foreground and has a signal. */
  watchPosition: (listener: (fix: DeviceFix) => void) => Promise<Unsubscribe>;
  /** Starts updates that continue while the screen is locked. Does nothing in the background. */
  startBackgroundUpdates: () => Promise<void>;
  stopBackgroundUpdates: () => Promise<void>;
  /** The system keeps the app awake until the promise of `listener` settles, so keep it short. */
  onBackgroundFixes: (listener: (fixes: DeviceFix[]) => Promise<void>) => Unsubscribe;
}
