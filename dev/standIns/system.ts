import { createEmitter } from "@/lib/emitter";
import { appStateEvents } from "@/services/appStateEvents";
import type { Notifications } from "@/services/notifications";
import type { Permissions } from "@/services/permissions";
import type { AppLifecycle, Dialogs } from "@/services/system";
import { SECOND_MS } from "@shared/rules/time";

import { controlsStore, outputsStore } from "./controls";
import { version } from "../../package.json";

const NOTIFICATION_DISPLAY_MS = 8 * SECOND_MS;

export const appLifecycle: AppLifecycle = {
  appVersion: version,
  platform: "android",
  ...appStateEvents,
  setScreenAwake: () => Promise.resolve(),
  restartApp: () => Promise.resolve(window.location.reload()),
};

export const dialogs: Dialogs = {
  askConfirmation: (request) =>
    new Promise((resolve) => {
      function onAnswer(isConfirmed: boolean): void {
        outputsStore.setState({ dialog: null });
        resolve(isConfirmed);
      }
      outputsStore.setState({ dialog: { ...request, onAnswer } });
    }),
};

export const permissions: Permissions = {
  getStatus: (name) => Promise.resolve(controlsStore.getState()[name]),

  requestPermission: async (name) => {
    if (controlsStore.getState()[name] === "undetermined") {
      const isAllowed = await dialogs.askConfirmation({
        title: `Allow ${name}?`,
        message: "This stands in for the system's prompt.",
        confirmLabel: "Allow",
        cancelLabel: "Don't allow",
      });
      controlsStore.setState({ [name]: isAllowed ? "granted" : "denied" });
    }
    return controlsStore.getState()[name];
  },

  openSystemSettings: async () => {
    const isAllowed = await dialogs.askConfirmation({
      title: "System settings",
      message: "This stands in for the app's page in the system settings.",
      confirmLabel: "Allow all",
      cancelLabel: "Back",
    });
    if (isAllowed) {
      controlsStore.setState({ location: "granted", camera: "granted", notifications: "granted" });
    }
  },
};

const notificationPressEmitter = createEmitter<string>();

const timersByNotificationId = new Map<string, ReturnType<typeof setTimeout>>();

function hideNotification(id: string): void {
  clearTimeout(timersByNotificationId.get(id));
  if (outputsStore.getState().notification?.id === id) {
    outputsStore.setState({ notification: null });
  }
}

export const notifications: Notifications = {
  showNotification: (notification) => {
    function onPress(): void {
      hideNotification(notification.id);
      void notificationPressEmitter.emitEvent(notification.id);
    }
    function displayNotification(): void {
      if (controlsStore.getState().notifications !== "granted") return;
      outputsStore.setState({ notification: { ...notification, onPress } });
      setTimeout(() => hideNotification(notification.id), NOTIFICATION_DISPLAY_MS);
    }
    hideNotification(notification.id);
    timersByNotificationId.set(
      notification.id,
      setTimeout(displayNotification, notification.delayMs),
    );
    return Promise.resolve();
  },
  dismissNotification: (id) => Promise.resolve(hideNotification(id)),
  onPress: notificationPressEmitter.addListener,
};
