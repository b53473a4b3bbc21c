import type { QueueItem } from "@shared/schemas/queue";

import type { Unsubscribe } from "./system";

export interface PushChannel {
  registerDevice: () => Promise<void>;
  onFlag: (handler: (item: QueueItem) => void) => Unsubscribe;
}

export type CreatePushChannel = () => PushChannel;
