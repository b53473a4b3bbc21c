import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import type { LocalNotification } from "@/services/notifications";

import { createDeviceNotifications } from "./notifications";

let mockLastResponse: ExpoNotifications.NotificationResponse | null = null;

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => {
    mockLastResponse = null;
  },
}));

const NOTIFICATION: LocalNotification = {
  id: "flag-1",
  channel: "flags",
  title: "YE19KPD flagged",
  body: "Blocking the loading bay",
};

function pressNotification(identifier: string): void {
  const response = {
    notification: { request: { identifier } },
  } as ExpoNotifications.NotificationResponse;
  mockLastResponse = response;
  jest
    .mocked(ExpoNotifications.addNotificationResponseReceivedListener)
    .mock.lastCall?.[0](response);
}

beforeEach(() => jest.clearAllMocks());

it("posts a notification on its channel, under its own id", async () => {
  await createDeviceNotifications().showNotification(NOTIFICATION);

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ identifier: "flag-1", trigger: { channelId: "flags" } }),
  );
});

it("leaves a delayed notification to the system's scheduler", async () => {
  await createDeviceNotifications().showNotification({ ...NOTIFICATION, delayMs: 90_500 });

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: { channelId: "flags", type: "timeInterval", seconds: 91 } }),
  );
});

it("creates the channels on Android only", async () => {
  await createDeviceNotifications().showNotification(NOTIFICATION);

  const { calls } = jest.mocked(ExpoNotifications.setNotificationChannelAsync).mock;
  const expectedChannelIds = Platform.OS === "android" ? ["flags", "observations", "shift"] : [];
  expect(calls.map(([channelId]) => channelId)).toEqual(expectedChannelIds);
});

it("posts nothing without the permission", async () => {
  jest
    .mocked(ExpoNotifications.getPermissionsAsync)
    .mockResolvedValueOnce({ granted: false } as ExpoNotifications.NotificationPermissionsStatus);

  await createDeviceNotifications().showNotification(NOTIFICATION);

  expect(ExpoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it("shows a banner while the app is in the foreground", async () => {
  createDeviceNotifications();
  const handler = jest.mocked(ExpoNotifications.setNotificationHandler).mock.lastCall?.[0];

  const behaviour = await handler?.handleNotification({} as ExpoNotifications.Notification);

  expect(behaviour).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

it("reports the id of a pressed notification", () => {
  const listener = jest.fn();
  createDeviceNotifications().onPress(listener);

  pressNotification("flag-1");

  expect(listener.mock.calls).toEqual([["flag-1"]]);
});

it("delivers the press that launched the app to the first listener only", () => {
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  pressNotification("flag-1");
  const notifications = createDeviceNotifications();

  notifications.onPress(firstListener);
  notifications.onPress(secondListener);

  expect(firstListener.mock.calls).toEqual([["flag-1"]]);
  expect(secondListener).not.toHaveBeenCalled();
});
