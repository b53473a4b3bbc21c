import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import type { LocalNotification, Notifications } from "@/services/notifications";
import { SECOND_MS } from "@shared/rules/time";

const CHANNEL_NAMES: Record<LocalNotification["channel"], string> = {
  flags: "Flagged vehicles",
  observations: "Observations that are due",
  shift: "Shift reminders",
};

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await ExpoNotifications.setNotificationChannelAsync(channelId, {
      name,
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
}

export function createDeviceNotifications(): Notifications {
  // Without a handler, a notification is discarded while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  const channelCreation = createAndroidChannels();

  return {
    showNotification: async ({ id, channel, title, body, delayMs }) => {
      const { granted } = await ExpoNotifications.getPermissionsAsync();
      if (!granted) return;
      await channelCreation;
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        // A trigger with only a channel delivers at once.
        trigger: delayMs
          ? {
              channelId: channel,
              type: ExpoNotifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
              seconds: Math.ceil(delayMs / SECOND_MS),
            }
          : { channelId: channel },
      });
    },

    dismissNotification: async (id) => {
      await ExpoNotifications.cancelScheduledNotificationAsync(id);
      await ExpoNotifications.dismissNotificationAsync(id);
    },

    onPress: (listener) => {
      function deliverPress(response: ExpoNotifications.NotificationResponse): void {
        // Otherwise the next listener would receive the same press as its launch press.
        ExpoNotifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }

      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(deliverPress);
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) deliverPress(launchResponse);
      return () => subscription.remove();
    },
  };
}
