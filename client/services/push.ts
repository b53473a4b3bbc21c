import type { ApiClient } from "@/lib/api/apiClient";
import type { DeviceRegistration } from "@shared/schemas/devices";
import type { ChangeMessage } from "@shared/schemas/events";
import type { Flag } from "@shared/schemas/queue";

import type { TokenStorage } from "./storage";
import type { DeviceClock, Unsubscribe } from "./system";

export interface PushChannel {
  /**
   * Registers the phone and connects, unless the connection is healthy. It never rejects: after a
   * failure, the channel tries again by itself.
   */
  registerDevice: () => Promise<void>;
  /** Whether changes are arriving now. */
  isConnected: () => boolean;
  /** Reports the items that were flagged, edited or resolved in the user's zones. */
  onFlag: (handler: (items: Flag[]) => Promise<void>) => Unsubscribe;
  /** Reports every other change in the user's scope. */
  onChange: (handler: (message: ChangeMessage) => Promise<void>) => Unsubscribe;
  /** Reports each connection. The channel does not repeat the events from before it. */
  onConnect: (handler: () => Promise<void>) => Unsubscribe;
  /** Reports that the user's session, role or zones may have changed. */
  onAccessChange: (handler: () => Promise<void>) => Unsubscribe;
}

export interface PushChannelOptions {
  api: ApiClient;
  /** The address of the WebSocket. */
  eventsUrl: string;
  device: DeviceRegistration;
  readToken: TokenStorage["readToken"];
  deviceClock: DeviceClock;
  /** Closes the channel permanently. */
  signal: AbortSignal;
  reportError: (error: unknown) => void;
}

/** Each session creates its own channel. */
export type CreatePushChannel = (options: PushChannelOptions) => PushChannel;
