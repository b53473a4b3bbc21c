import * as Location from "expo-location";
import { defineTask, type TaskManagerError } from "expo-task-manager";
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";

import type { AuthState } from "@/lib/session/authStore";

import { defineLocationTask, deviceLocation } from "./location";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => {
  const { AppState: appState } = jest.requireActual("react-native");
  let isTaskRunning = false;
  return {
    Accuracy: { High: 4 },
    getLastKnownPositionAsync: jest.fn(),
    hasStartedLocationUpdatesAsync: async () => isTaskRunning,
    startLocationUpdatesAsync: jest.fn(async () => {
      if (appState.currentState !== "active") throw new Error("The app is in the background");
      isTaskRunning = true;
    }),
    stopLocationUpdatesAsync: async () => {
      if (!isTaskRunning) throw new Error("The task was not found");
      isTaskRunning = false;
    },
  };
});

const FIX = { lat: 51.45, lng: -2.59, accuracyM: 8, deviceEpochMs: 1_800_000_000_000 };

function buildLocation(accuracy: number | null = FIX.accuracyM): Location.LocationObject {
  const coords = { latitude: FIX.lat, longitude: FIX.lng, accuracy };
  return { coords, timestamp: FIX.deviceEpochMs } as Location.LocationObject;
}

function setUpTask(status: AuthState["status"]) {
  const auth = createStore(() => ({ status }));
  const reportError = jest.fn();
  defineLocationTask({ auth, reportError });
  return { auth, reportError };
}

async function runTask(error: TaskManagerError | null = null): Promise<void> {
  await jest.mocked(defineTask).mock.lastCall?.[1]({
    data: { locations: [buildLocation()] },
    error,
    executionInfo: { eventId: "1", taskName: "shift-location" },
  });
}

function isTaskRunning(): Promise<boolean> {
  return Location.hasStartedLocationUpdatesAsync("shift-location");
}

beforeEach(async () => {
  AppState.currentState = "active";
  await deviceLocation.stopBackgroundUpdates();
});

describe("background updates", () => {
  it("keeps reporting while the officer stands still", async () => {
    await deviceLocation.startBackgroundUpdates();

    expect(Location.startLocationUpdatesAsync).toHaveBeenLastCalledWith(
      "shift-location",
      expect.objectContaining({ distanceInterval: 0, pausesUpdatesAutomatically: false }),
    );
  });

  it("batches the fixes of 30 seconds into one run of the task", async () => {
    await deviceLocation.startBackgroundUpdates();

    expect(Location.startLocationUpdatesAsync).toHaveBeenLastCalledWith(
      "shift-location",
      expect.objectContaining({ deferredUpdatesInterval: 30_000 }),
    );
  });

  it("ignores a start from the background, which Android would refuse", async () => {
    AppState.currentState = "background";

    await expect(deviceLocation.startBackgroundUpdates()).resolves.toBeUndefined();
  });

  it("ignores a stop when the task is not running", async () => {
    await expect(deviceLocation.stopBackgroundUpdates()).resolves.toBeUndefined();
  });
});

describe("the location task", () => {
  it("delivers fixes that arrived before the stored session opened", async () => {
    const { auth } = setUpTask("starting");
    const listener = jest.fn();
    const taskRun = runTask();

    deviceLocation.onBackgroundFixes(listener);
    auth.setState({ status: "signedIn" });
    await taskRun;

    expect(listener).toHaveBeenCalledWith([FIX]);
  });

  it("stops the updates when nobody is signed in", async () => {
    setUpTask("signedOut");
    await deviceLocation.startBackgroundUpdates();

    await runTask();

    expect(await isTaskRunning()).toBe(false);
  });

  it("does not report a temporary loss of signal", async () => {
    const { reportError } = setUpTask("signedIn");

    await runTask({ code: 0, message: "location unknown" });

    expect(reportError).not.toHaveBeenCalled();
  });

  it("reports an error from the system", async () => {
    const { reportError } = setUpTask("signedIn");

    await runTask({ code: 1, message: "denied" });

    expect(reportError).toHaveBeenCalledWith(new Error("The location task failed: denied"));
  });
});

describe("getLastKnownFix", () => {
  it.each([null, -1])("treats an accuracy of %s as imprecise", async (accuracy) => {
    jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(buildLocation(accuracy));

    expect(await deviceLocation.getLastKnownFix()).toEqual({ ...FIX, accuracyM: 1000 });
  });
});
