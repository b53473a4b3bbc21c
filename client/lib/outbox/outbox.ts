import pLimit from "p-limit";

import { isRefusal } from "@/lib/api/errors";
import type { ServerClock } from "@/lib/api/serverClock";
import { coalesceRuns } from "@/lib/coalesceRuns";
import { createDerivedStore, type ReadonlyStore } from "@/lib/derivedStore";
import type { UserStorage } from "@/lib/storage/userStorage";
import type { StorageEntry } from "@/services/storage";
import type { DeviceClock } from "@/services/system";
import { SECOND_MS } from "@shared/rules/time";

import {
  type BatchEntity,
  type BatchQueue,
  type BatchRecord,
  type BatchState,
  createBatchQueue,
} from "./batchQueue";
import {
  getDependencyId,
  MISSING_FILE_CODE,
  MissingFileError,
  type OutboxEntity,
  type OutboxItem,
  type OutboxPayload,
  type OutboxWrite,
} from "./outboxEntity";
import { createOutboxStore, type OutboxItemState } from "./outboxStore";
import { createItemDelays, getRetryDelayMs } from "./retrySchedule";

export const MAX_CONCURRENT_UPLOAD_COUNT = 2;
/** How long a batch collects records, unless something else is sent sooner. */
export const BATCH_INTERVAL_MS = 30 * SECOND_MS;

export interface OutboxState extends OutboxItemState {
  /** One for each batch entity that has unsent records. */
  batches: BatchState[];
}

interface EnqueueOptions {
  /** Postpones sending, for an undo. */
  holdMs?: number;
  /** Stored in the same write as the items, so that a kill cannot separate them. */
  relatedEntries?: StorageEntry[];
}

/** Every write goes through the outbox, online or not, and stays until the server confirms it. */
export interface Outbox extends ReadonlyStore<OutboxState> {
  /**
   * Resolves once all of `writes` are in storage; sending continues in the background. A write whose
   * id is already queued is ignored.
   */
  enqueueWrites: (writes: OutboxWrite[], options?: EnqueueOptions) => Promise<void>;
  /** Stores high-volume `records`, which are sent within `BATCH_INTERVAL_MS`. */
  enqueueRecords: <QueuedRecord extends BatchRecord>(
    entity: BatchEntity<QueuedRecord>,
    records: NoInfer<QueuedRecord>[],
  ) => Promise<void>;
  /** Removes an item that is held or refused. Returns false if the server may have it. */
  withdrawItem: (id: string) => Promise<boolean>;
  /** Sends at once, whatever the backoff, and resolves when everything has had an attempt. */
  flushOutbox: () => Promise<void>;
  /** Flushes, and resolves after at most `timeoutMs`. Sending continues in the background. */
  flushWithTimeout: (timeoutMs: number) => Promise<void>;
  /** Sends the items whose backoff has ended, and the batches. */
  sendDueItems: () => Promise<void>;
  /** Sends only the batches, and resolves to whether the server answered one. */
  sendBatches: () => Promise<boolean>;
  retryRefusedItems: () => Promise<void>;
}

export interface UnstartedOutbox<Dependencies> extends Outbox {
  /** Until this is called, writes are only stored. Each entity receives `dependencies`. */
  enableSending: (dependencies: Dependencies) => void;
}

export interface OutboxEntities<Dependencies> {
  entities: OutboxEntity<OutboxPayload, Dependencies>[];
  batchEntities: BatchEntity<BatchRecord, Dependencies>[];
}

interface OutboxDependencies {
  storage: UserStorage;
  clock: Pick<ServerClock, "getTimestamp">;
  deviceClock: DeviceClock;
  /** Stops the outbox. Its items stay in storage. */
  signal: AbortSignal;
  reportError: (error: unknown) => void;
}

/** Returns null if another attempt could succeed after `error`. */
function getRefusalCode(error: unknown): string | null {
  if (error instanceof MissingFileError) return MISSING_FILE_CODE;
  return isRefusal(error) ? error.code : null;
}

/** A write about an erased record is complete, because nothing of it may be kept. */
function ignoreErasure(error: unknown): void {
  if (!(isRefusal(error) && error.code === "erased")) throw error;
}

export async function createOutbox<Dependencies extends object>(
  { entities, batchEntities }: OutboxEntities<Dependencies>,
  { storage, clock, deviceClock, signal, reportError }: OutboxDependencies,
): Promise<UnstartedOutbox<Dependencies>> {
  const store = await createOutboxStore(storage, entities);
  const batchQueues = await Promise.all(batchEntities.map(openBatchQueue));
  const getItems = (): OutboxItem[] => store.getState().items;
  let dependencies: Dependencies | undefined;
  const canSend = (): boolean => dependencies !== undefined && !signal.aborted;

  // Uploads and batches have their own queues, so that neither delays a record.
  const runRecordPass = coalesceRuns(sendDueRecords);
  const runUploadPass = coalesceRuns(sendDueUploads);
  const operationsById = new Map<string, Promise<void>>();
  const holds = createItemDelays(deviceClock, signal, () => void sendDueItems());
  const backoffs = createItemDelays(deviceClock, signal, () => void sendDueItems());
  const batchDelays = createItemDelays(deviceClock, signal, () => void sendBatches());
  let flushCount = 0;

  function openBatchQueue(entity: BatchEntity): Promise<BatchQueue> {
    return createBatchQueue(entity, {
      storage,
      reportError,
      deliverRecords: (records) => entity.deliverRecords(records, dependencies),
      selectDueRecords: (records) =>
        canSend() ? (entity.selectSendableRecords?.(records, getItems()) ?? records) : [],
    });
  }

  function isDue(item: OutboxItem): boolean {
    if (item.refusalCode !== null || store.findItem(getDependencyId(item))) return false;
    return !holds.isDelayed(item.id) && !backoffs.isDelayed(item.id);
  }

  async function attemptDelivery(item: OutboxItem): Promise<void> {
    const flushCountAtStart = flushCount;
    try {
      await item.entity.deliverPayload(item.payload, dependencies).catch(ignoreErasure);
      // A closed session stores no confirmation, so the next session sends the item again.
      if (!signal.aborted) await store.removeItem(item.id);
    } catch (error) {
      if (signal.aborted) return;
      const attempts = item.attempts + 1;
      const refusalCode = getRefusalCode(error);
      // A flush that began during this attempt, as on reconnection, repeats it without a backoff.
      if (refusalCode === null && flushCount === flushCountAtStart) {
        backoffs.delayItem(item.id, getRetryDelayMs(attempts));
      }
      const lastError = error instanceof Error ? error.message : String(error);
      await store.updateItem({ ...item, attempts, lastError, refusalCode }).catch(reportError);
    }
  }

  /** Records `operation` as the one in progress for the item, so that no other overlaps it. */
  function trackOperation(id: string, operation: Promise<void>): Promise<void> {
    const trackedOperation = operation.finally(() => operationsById.delete(id));
    operationsById.set(id, trackedOperation);
    return trackedOperation;
  }

  async function sendItemIfDue({ id }: OutboxItem): Promise<void> {
    while (operationsById.has(id)) await Promise.allSettled([operationsById.get(id)]);
    const item = store.findItem(id);
    if (item && isDue(item) && canSend()) await trackOperation(id, attemptDelivery(item));
  }

  async function sendDueRecords(): Promise<void> {
    const records = getItems().filter((item) => !item.entity.isUpload);
    for (const record of records) await sendItemIfDue(record);
  }

  async function sendDueUploads(): Promise<void> {
    const uploads = getItems().filter((item) => item.entity.isUpload && isDue(item));
    await pLimit(MAX_CONCURRENT_UPLOAD_COUNT).map(uploads, sendItemIfDue);
  }

  async function sendBatchQueue(queue: BatchQueue): Promise<boolean> {
    const isAnswered = await queue.sendRecords();
    const { entity, attempts } = queue.getState();
    if (attempts > 0) batchDelays.delayItem(entity.name, getRetryDelayMs(attempts));
    return isAnswered;
  }

  async function sendBatches(): Promise<boolean> {
    return (await Promise.all(batchQueues.map(sendBatchQueue))).includes(true);
  }

  async function sendDueItems(): Promise<void> {
    await runRecordPass();
    await Promise.all([runUploadPass(), sendBatches()]);
  }

  function flushOutbox(): Promise<void> {
    flushCount++;
    backoffs.clearDelays();
    return sendDueItems();
  }

  const state = createDerivedStore([store, ...batchQueues], (): OutboxState => ({
    ...store.getState(),
    batches: batchQueues
      .map((queue) => queue.getState())
      .filter(({ records }) => records.length > 0),
  }));

  return {
    ...state,
    flushOutbox,
    sendDueItems,
    sendBatches,

    enableSending: (entityDependencies) => {
      dependencies = entityDependencies;
    },

    flushWithTimeout: (timeoutMs) =>
      new Promise((resolve, reject) => {
        const cancelTimeout = deviceClock.startTimer(resolve, timeoutMs);
        flushOutbox().finally(cancelTimeout).then(resolve, reject);
      }),

    enqueueWrites: async (writes, { holdMs, relatedEntries = [] } = {}) => {
      if (holdMs) for (const { payload } of writes) holds.delayItem(payload.id, holdMs);
      await store.addItems(writes, clock.getTimestamp(), relatedEntries);
      void sendDueItems();
    },

    enqueueRecords: async (entity, records) => {
      const queue = batchQueues.find((candidate) => candidate.getState().entity === entity);
      if (!queue) throw new Error(`batchEntities does not include ${entity.name}`);
      if (!batchDelays.isDelayed(entity.name)) {
        batchDelays.delayItem(entity.name, BATCH_INTERVAL_MS);
      }
      await queue.addRecords(records);
    },

    withdrawItem: async (id) => {
      const item = store.findItem(id);
      if (!item || !(holds.isDelayed(id) || item.refusalCode !== null)) return false;
      await trackOperation(id, store.removeItem(id));
      return true;
    },

    retryRefusedItems: async () => {
      const refusedItems = getItems().filter((item) => item.refusalCode !== null);
      for (const item of refusedItems) await store.updateItem({ ...item, refusalCode: null });
      await flushOutbox();
    },
  };
}
