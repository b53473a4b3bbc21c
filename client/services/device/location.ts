import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";
import type { StoreApi } from "zustand/vanilla";

import { PALETTES } from "@/constants/theme";
import { createEmitter } from "@/lib/emitter";
import type { AuthState } from "@/lib/session/authStore";
import type { DeviceFix, LocationService } from "@/services/location";
import { SECOND_MS } from "@shared/rules/time";

/** The system stores this name with the running task, so an app update must not change it. */
const TASK_NAME = "shift-location";

/** Reported for a fix that has no accuracy, so that it counts as imprecise. */
const UNKNOWN_ACCURACY_M = 1000;

/** Core Location's `kCLErrorLocationUnknown`, which is routine indoors. Updates continue. */
const NO_SIGNAL_ERROR_CODE = 0;

/** Android requires both intervals to pass, so any distance would silence a stationary phone. */
const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5 * SECOND_MS,
  distanceInterval: 0,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...WATCH_OPTIONS,
  // In the background, one run of the task takes all fixes of this interval. Android limits its runs.
  deferredUpdatesInterval: 30 * SECOND_MS,
  // The native default on iOS is true, although the library documents false.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "On duty",
    notificationBody: "Your location is shared until your shift ends.",
    notificationColor: PALETTES.light.primary,
  },
};

const backgroundEmitter = createEmitter<DeviceFix[]>();

function toDeviceFix({ coords, timestamp }: Location.LocationObject): DeviceFix {
  const { latitude: lat, longitude: lng, accuracy } = coords;
  const accuracyM = accuracy !== null && accuracy >= 0 ? accuracy : UNKNOWN_ACCURACY_M;
  return { lat, lng, accuracyM, deviceEpochMs: Math.round(timestamp) };
}

async function startBackgroundUpdates(): Promise<void> {
  // Android throws for a start from the background. The session starts again on foregrounding.
  if (AppState.currentState === "active") {
    await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
  }
}

async function stopBackgroundUpdates(): Promise<void> {
  try {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  } catch (error) {
    // The library also rejects when the task is not running.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) throw error;
  }
}

export const deviceLocation: LocationService = {
  isSwitchedOn: () => Location.hasServicesEnabledAsync(),
  getLastKnownFix: async () => {
    const location = await Location.getLastKnownPositionAsync();
    return location && toDeviceFix(location);
  },
  watchPosition: async (listener) => {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      listener(toDeviceFix(location)),
    );
    return () => subscription.remove();
  },
  startBackgroundUpdates,
  stopBackgroundUpdates,
  onBackgroundFixes: backgroundEmitter.addListener,
};

interface LocationTaskDependencies {
  auth: Pick<StoreApi<Pick<AuthState, "status">>, "getState" | "subscribe">;
  reportError: (error: unknown) => void;
}

function waitForAppStart(auth: LocationTaskDependencies["auth"]): Promise<void> {
  if (auth.getState().status !== "starting") return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = auth.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Call at the entry point's module scope: the system can launch the app only to run this task. */
export function defineLocationTask({ auth, reportError }: LocationTaskDependencies): void {
  async function handleLocations(locations: Location.LocationObject[]): Promise<void> {
    // The stored session attaches its listener as it opens, which is after the first fixes arrive.
    await waitForAppStart(auth);
    if (auth.getState().status !== "signedIn") return stopBackgroundUpdates();
    await backgroundEmitter.emitEvent(locations.map(toDeviceFix));
  }

  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    if (!error) {
      await handleLocations(data.locations).catch(reportError);
    } else if (error.code !== NO_SIGNAL_ERROR_CODE) {
      reportError(new Error(`The location task failed: ${error.message}`));
    }
  });
}
