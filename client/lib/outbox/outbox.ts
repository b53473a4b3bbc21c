import pLimit from "p-limit";
import type { StoreApi } from "zustand/vanilla";

import { isRefusal } from "@/lib/api/errors";
import type { ServerClock } from "@/lib/api/serverClock";
import { coalesceRuns } from "@/lib/coalesceRuns";
import { createEmitter } from "@/lib/emitter";
import type { KeyValueStorage, StorageEntry } from "@/services/storage";
import type { DeviceClock, Unsubscribe } from "@/services/system";

import {
  getDependencyId,
  type OutboxEntity,
  type OutboxItem,
  type OutboxPayloads,
  type OutboxWrite,
} from "./outboxItem";
import { getRefusalCode, type OutboxConfirmations, type OutboxSenders } from "./outboxSenders";
import { createOutboxStore, type OutboxState } from "./outboxStore";
import { createItemDelays, getRetryDelayMs } from "./retrySchedule";

export const MAX_CONCURRENT_UPLOAD_COUNT = 2;

export interface ResolutionConflict {
  resolution: OutboxPayloads["resolution"];
  resolvedByName: string | undefined;
}

interface EnqueueOptions {
  /** Postpones sending, for an undo. */
  holdMs?: number;
  /** Stored in the same write as the items, so that a kill cannot separate them. */
  relatedEntries?: StorageEntry[];
}

/** Every write goes through the outbox, online or not, and stays until the server confirms it. */
export interface Outbox extends StoreApi<OutboxState> {
  /**
   * Resolves once all of `writes` are in storage; sending continues in the background. A write whose
   * id is already queued is ignored.
   */
  enqueueWrites: (writes: OutboxWrite[], options?: EnqueueOptions) => Promise<void>;
  /** Removes an item that is held or refused. Returns false if the server may have it. */
  withdrawItem: (id: string) => Promise<boolean>;
  /** Sends at once, whatever the backoff, and resolves when each item has had an attempt. */
  flushOutbox: () => Promise<void>;
  /** Sends the items whose backoff has ended. */
  sendDueItems: () => Promise<void>;
  retryRefusedItems: () => Promise<void>;
  /** The item leaves the outbox after `listener` finishes, so a screen never misses the record. */
  onConfirmed: <Entity extends OutboxEntity>(
    entity: Entity,
    listener: (record: OutboxConfirmations[Entity]) => void | Promise<void>,
  ) => Unsubscribe;
  /** Another user resolved the flag first. The resolution then leaves the outbox. */
  onResolutionConflict: (
    listener: (conflict: ResolutionConflict) => void | Promise<void>,
  ) => Unsubscribe;
}

interface OutboxDependencies {
  storage: KeyValueStorage;
  senders: OutboxSenders;
  clock: Pick<ServerClock, "getTimestamp">;
  deviceClock: DeviceClock;
  /** Stops the outbox. Its items stay in storage. */
  signal: AbortSignal;
  reportError: (error: unknown) => void;
}

export async function createOutbox(dependencies: OutboxDependencies): Promise<Outbox> {
  const { storage, senders, clock, deviceClock, signal, reportError } = dependencies;
  const { addItems, updateItem, removeItem, ...store } = await createOutboxStore(storage);
  const confirmationEmitter = createEmitter<{ entity: OutboxEntity; record: unknown }>();
  const conflictEmitter = createEmitter<ResolutionConflict>();

  // Photos have their own queue, so that a slow upload never delays a record.
  const runRecordPass = coalesceRuns(sendDueRecords);
  const runPhotoPass = coalesceRuns(sendDuePhotos);
  const operationsById = new Map<string, Promise<void>>();
  const holds = createItemDelays(deviceClock, () => void sendDueItems());
  const backoffs = createItemDelays(deviceClock, () => void sendDueItems());
  let flushCount = 0;

  signal.addEventListener("abort", () => {
    holds.clearDelays();
    backoffs.clearDelays();
  });

  function findItem(id: string | undefined): OutboxItem | undefined {
    return store.getState().items.find((item) => item.id === id);
  }

  function isDue(item: OutboxItem): boolean {
    const isDelayed = holds.isDelayed(item.id) || backoffs.isDelayed(item.id);
    return !isDelayed && item.refusalCode === null && !findItem(getDependencyId(item));
  }

  function sendPayload<Entity extends OutboxEntity>(
    entity: Entity,
    payload: OutboxPayloads[Entity],
  ): Promise<unknown> {
    return senders[entity](payload);
  }

  /** Resolves when the server has given its final answer to `item`, and otherwise rejects. */
  async function deliverItem(item: OutboxItem): Promise<void> {
    try {
      const record = await sendPayload(item.entity, item.payload);
      await confirmationEmitter.emitEvent({ entity: item.entity, record }).catch(reportError);
    } catch (error) {
      const isConflict = isRefusal(error) && error.code === "already_resolved";
      if (!isConflict || item.entity !== "resolution") throw error;
      const conflict = { resolution: item.payload, resolvedByName: error.details.resolvedByName };
      await conflictEmitter.emitEvent(conflict).catch(reportError);
    }
  }

  async function attemptDelivery(item: OutboxItem): Promise<void> {
    const flushCountAtStart = flushCount;
    try {
      await deliverItem(item);
      await removeItem(item.id);
    } catch (error) {
      if (signal.aborted) return;
      const attempts = item.attempts + 1;
      const refusalCode = getRefusalCode(error);
      // A flush that began during this attempt, as on reconnection, repeats it without a backoff.
      if (refusalCode === null && flushCount === flushCountAtStart) {
        backoffs.delayItem(item.id, getRetryDelayMs(attempts));
      }
      const lastError = error instanceof Error ? error.message : String(error);
      await updateItem({ ...item, attempts, lastError, refusalCode }).catch(reportError);
    }
  }

  /** Records `operation` as the one in progress for the item, so that no other overlaps it. */
  function trackOperation(id: string, operation: Promise<void>): Promise<void> {
    const trackedOperation = operation.finally(() => operationsById.delete(id));
    operationsById.set(id, trackedOperation);
    return trackedOperation;
  }

  async function sendItemIfDue(id: string): Promise<void> {
    while (operationsById.has(id)) await Promise.allSettled([operationsById.get(id)]);
    const item = findItem(id);
    if (item && isDue(item) && !signal.aborted) await trackOperation(id, attemptDelivery(item));
  }

  async function sendDueRecords(): Promise<void> {
    const records = store.getState().items.filter((item) => item.entity !== "photo");
    for (const { id } of records) await sendItemIfDue(id);
  }

  async function sendDuePhotos(): Promise<void> {
    const photos = store.getState().items.filter((item) => item.entity === "photo");
    await pLimit(MAX_CONCURRENT_UPLOAD_COUNT).map(photos, ({ id }) => sendItemIfDue(id));
  }

  async function sendDueItems(): Promise<void> {
    await runRecordPass();
    await runPhotoPass();
  }

  function flushOutbox(): Promise<void> {
    flushCount++;
    backoffs.clearDelays();
    return sendDueItems();
  }

  return {
    ...store,
    flushOutbox,
    sendDueItems,
    onResolutionConflict: conflictEmitter.addListener,

    onConfirmed: (entity, listener) =>
      confirmationEmitter.addListener((confirmation) => {
        if (confirmation.entity !== entity) return;
        return listener(confirmation.record as OutboxConfirmations[typeof entity]);
      }),

    enqueueWrites: async (writes, { holdMs, relatedEntries = [] } = {}) => {
      if (holdMs) for (const { payload } of writes) holds.delayItem(payload.id, holdMs);
      await addItems(writes, clock.getTimestamp(), relatedEntries);
      void sendDueItems();
    },

    withdrawItem: async (id) => {
      const item = findItem(id);
      if (!item || !(holds.isDelayed(id) || item.refusalCode !== null)) return false;
      await trackOperation(id, removeItem(id));
      return true;
    },

    retryRefusedItems: async () => {
      const refusedItems = store.getState().items.filter((item) => item.refusalCode !== null);
      await Promise.all(refusedItems.map((item) => updateItem({ ...item, refusalCode: null })));
      await flushOutbox();
    },
  };
}
