import type { QueueStore } from "@/stores/queueStore";
import type { QueueItem } from "@shared/schemas/queue";

import type { SessionCore } from "../session/sessionCore";

export interface FlagAlerts {
  /** Adds the open flags of a `POST /locations` response to the queue, and alerts for new ones. */
  receiveOpenItems: (items: QueueItem[]) => Promise<void>;
}

export function startFlagAlerts(_core: SessionCore, queue: QueueStore): Promise<FlagAlerts> {
  return Promise.resolve({ receiveOpenItems: queue.upsertItems });
}
