import { chunk, difference, sortBy } from "es-toolkit";
import type { z } from "zod";
import { createStore } from "zustand/vanilla";

import { ApiError } from "@/lib/api/errors";
import { coalesceRuns } from "@/lib/coalesceRuns";
import type { ReadonlyStore } from "@/lib/derivedStore";
import { openStoredList } from "@/lib/storage/storedList";
import type { UserStorage } from "@/lib/storage/userStorage";
import { MINUTE_MS } from "@shared/rules/time";

import type { OutboxItem } from "./outboxEntity";

/** For fixes, about ten shifts on foot in 1 MB. Beyond it the oldest records are dropped. */
export const MAX_QUEUED_RECORD_COUNT = 10_000;
/** Each storage key holds the records of one such interval. */
const PARTITION_INTERVAL_MS = 15 * MINUTE_MS;
/** The refusals that one record can cause. Any other failure keeps the batch for a retry. */
const INVALID_RECORD_STATUSES = [400, 409, 413];

export interface BatchRecord {
  at: string;
}

/** A kind of high-volume record, which `session/outboxEntities.ts` lists. */
export interface BatchEntity<
  QueuedRecord extends BatchRecord = BatchRecord,
  Dependencies = unknown,
> {
  /** The prefix of its storage keys, so it never changes. */
  name: string;
  /** Sync status shows all of its unsent records as one item: `title`, `12 <recordNoun>s`. */
  title: string;
  recordNoun: string;
  recordSchema: z.ZodType<QueuedRecord>;
  maxBatchSize: number;
  /** Omits the records that must wait for one of `outboxItems`. */
  selectSendableRecords?(records: QueuedRecord[], outboxItems: OutboxItem[]): QueuedRecord[];
  deliverRecords(records: QueuedRecord[], dependencies: Dependencies): Promise<void>;
}

/** Checks an entity's definition and infers its record's type. */
export function defineBatchEntity<QueuedRecord extends BatchRecord, Dependencies>(
  entity: BatchEntity<QueuedRecord, Dependencies>,
): BatchEntity<QueuedRecord, Dependencies> {
  return entity;
}

export interface BatchState {
  entity: BatchEntity;
  /** The records that the server has not confirmed, oldest first. */
  records: BatchRecord[];
  /** Consecutive failed attempts. */
  attempts: number;
}

/** Returns the unsent records of `entity`, oldest first. */
export function selectBatchRecords<QueuedRecord extends BatchRecord>(
  batches: BatchState[],
  entity: BatchEntity<QueuedRecord>,
): QueuedRecord[] {
  return (batches.find((batch) => batch.entity === entity)?.records ?? []) as QueuedRecord[];
}

export interface BatchQueue extends ReadonlyStore<BatchState> {
  /** Never rejects: after a failed write, the records are still sent from memory. */
  addRecords: (records: BatchRecord[]) => Promise<void>;
  /** Resolves to whether the server answered every batch, and at least one. Never rejects. */
  sendRecords: () => Promise<boolean>;
}

interface BatchQueueDependencies {
  storage: UserStorage;
  selectDueRecords: (records: BatchRecord[]) => BatchRecord[];
  deliverRecords: (records: BatchRecord[]) => Promise<void>;
  reportError: (error: unknown) => void;
}

export async function createBatchQueue(
  entity: BatchEntity,
  { storage, selectDueRecords, deliverRecords, reportError }: BatchQueueDependencies,
): Promise<BatchQueue> {
  // Unlike writeEntries, writeCacheEntries does not evict the permits when storage is full.
  const storedList = await openStoredList(
    { ...storage, writeEntries: storage.writeCacheEntries },
    `${entity.name}:`,
    {
      itemSchema: entity.recordSchema,
      getPartitionName: ({ at }) => String(Math.floor(Date.parse(at) / PARTITION_INTERVAL_MS)),
    },
  );
  const { setState, ...store } = createStore<BatchState>(() => ({
    entity,
    records: sortBy(storedList.initialItems, ["at"]),
    attempts: 0,
  }));
  const getRecords = (): BatchRecord[] => store.getState().records;
  const writeRecords = coalesceRuns(() => storedList.writeItems(getRecords()).catch(reportError));

  /** Halves a refused batch until each invalid record is alone, and drops only those. */
  async function sendBatch(records: BatchRecord[]): Promise<void> {
    try {
      await deliverRecords(records);
    } catch (error) {
      if (!(error instanceof ApiError && INVALID_RECORD_STATUSES.includes(error.status))) {
        throw error;
      }
      if (records.length > 1) return sendBatches(records, Math.ceil(records.length / 2));
    }
    setState({ records: difference(getRecords(), records), attempts: 0 });
    await writeRecords();
  }

  async function sendBatches(records: BatchRecord[], batchSize: number): Promise<void> {
    for (const batch of chunk(records, batchSize)) await sendBatch(batch);
  }

  return {
    ...store,

    addRecords: (records) => {
      setState({ records: [...getRecords(), ...records].slice(-MAX_QUEUED_RECORD_COUNT) });
      return writeRecords();
    },

    sendRecords: coalesceRuns(async () => {
      const records = selectDueRecords(getRecords());
      try {
        await sendBatches(records, entity.maxBatchSize);
        return records.length > 0;
      } catch (error) {
        setState(({ attempts }) => ({ attempts: attempts + 1 }));
        reportError(error);
        return false;
      }
    }),
  };
}
