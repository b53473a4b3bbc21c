import type { AxiosInstance } from "axios";

import { createEmitter } from "@/lib/emitter";
import type { LocalNotification, Notifications } from "@/services/notifications";
import type { PermissionName, Permissions, PermissionStatus } from "@/services/permissions";
import type {
  AppLifecycle,
  ConfirmationRequest,
  Connectivity,
  Dialogs,
  Unsubscribe,
} from "@/services/system";

export class FakeConnectivity implements Connectivity {
  isOnline = true;
  private readonly emitter = createEmitter();

  onChange = this.emitter.addListener;
  emitChange = this.emitter.emitEvent;

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    void this.emitChange();
  }

  /** Returns a copy of `httpClient` whose requests fail while the phone is offline. */
  wrapHttpClient(httpClient: AxiosInstance): AxiosInstance {
    const wrappedClient = httpClient.create();
    wrappedClient.interceptors.request.use((config) => {
      if (!this.isOnline) throw new Error("Network Error");
      return config;
    });
    return wrappedClient;
  }
}

export class FakeAppLifecycle implements AppLifecycle {
  readonly appVersion = "1.0.0";
  readonly platform = "android";
  restartCount = 0;
  isScreenAwake = false;
  private readonly foregroundEmitter = createEmitter();
  private readonly backgroundEmitter = createEmitter();

  onForeground = this.foregroundEmitter.addListener;
  enterForeground = this.foregroundEmitter.emitEvent;
  onBackground = this.backgroundEmitter.addListener;
  enterBackground = this.backgroundEmitter.emitEvent;

  setScreenAwake = async (isAwake: boolean): Promise<void> => {
    this.isScreenAwake = isAwake;
  };

  restartApp = async (): Promise<void> => {
    this.restartCount++;
  };
}

export class FakeDialogs implements Dialogs {
  readonly requests: ConfirmationRequest[] = [];
  /** The user's answer to every confirmation. */
  answer = true;

  askConfirmation = async (request: ConfirmationRequest): Promise<boolean> => {
    this.requests.push(request);
    return this.answer;
  };
}

export class FakePermissions implements Permissions {
  /** The user grants an `undetermined` permission when asked. */
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    location: "granted",
    camera: "granted",
    notifications: "granted",
  };
  settingsOpenCount = 0;

  getStatus = async (name: PermissionName): Promise<PermissionStatus> => this.statuses[name];

  requestPermission = async (name: PermissionName): Promise<PermissionStatus> => {
    if (this.statuses[name] === "undetermined") this.statuses[name] = "granted";
    return this.statuses[name];
  };

  openSystemSettings = async (): Promise<void> => {
    this.settingsOpenCount++;
  };
}

export class FakeNotifications implements Notifications {
  readonly shownNotifications: LocalNotification[] = [];
  readonly dismissedIds: string[] = [];
  /** The notification whose press launched the app. */
  launchNotificationId: string | null = null;
  private readonly emitter = createEmitter<string>();

  pressNotification = this.emitter.emitEvent;

  showNotification = async (notification: LocalNotification): Promise<void> => {
    this.shownNotifications.push(notification);
  };

  dismissNotification = async (id: string): Promise<void> => {
    this.dismissedIds.push(id);
  };

  onPress = (listener: (notificationId: string) => void): Unsubscribe => {
    if (this.launchNotificationId) listener(this.launchNotificationId);
    this.launchNotificationId = null;
    return this.emitter.addListener(listener);
  };
}
