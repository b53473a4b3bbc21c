import type { Unsubscribe } from "./system";

export interface LocalNotification {
  /** Identifies the notification to `dismissNotification` and `onPress`. */
  id: string;
  channel: "flags" | "shift";
  title: string;
  body: string;
}

export interface Notifications {
  /** Does nothing without the notifications permission. */
  showNotification: (notification: LocalNotification) => Promise<void>;
  dismissNotification: (id: string) => Promise<void>;
  /** The press that launched the app is delivered, once, to the first listener. */
  onPress: (listener: (notificationId: string) => void) => Unsubscribe;
}
