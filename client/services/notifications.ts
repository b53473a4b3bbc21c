import type { Unsubscribe } from "./system";

export interface LocalNotification {
  /** Identifies the notification to `dismissNotification` and `onPress`. */
  id: string;
  channel: "flags" | "observations" | "shift";
  title: string;
  body: string;
  /** The system shows it after this time, even if the app is closed. */
  delayMs?: number;
}

export interface Notifications {
  /** Does nothing without the notifications permission. */
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** Also cancels a notification that is still waiting for its `delayMs`. */
  dismissNotification: (id: string) => Promise<void>;
  /** The press that launched the app is delivered, once, to the first listener. */
  onPress: (listener: (notificationId: string) => void) => Unsubscribe;
}
