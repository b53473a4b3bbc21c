import { differenceBy } from "es-toolkit";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { chargeEntity } from "@/lib/charges/chargeEntity";
import { clockChangeEntity } from "@/lib/charges/clockChangeEntity";
import type { Dependencies } from "@/lib/dependencies";
import type { ReadonlyStore } from "@/lib/derivedStore";
import { observationEntity } from "@/lib/observations/observationEntities";
import { buildWrite, type OutboxItem, selectPayloads } from "@/lib/outbox/outboxEntity";
import { createStoredValue } from "@/lib/storage/storedValue";
import { MAX_CLOCK_ERROR_MS } from "@shared/rules/clock";
import { idSchema } from "@shared/schemas/common";

const MAX_OBSERVATION_ID_COUNT = 200;

const clockChangesSchema = z.object({
  /** The time has gone backwards since the last response. */
  hasChanged: z.boolean(),
  /** The latest observations that began in an offline period in which the clock was changed. */
  affectedObservationIds: z.array(idSchema),
});
export type ClockChanges = z.infer<typeof clockChangesSchema>;

/**
 * Finds changes of the phone's clock, and reports the charges issued since the previous response. A
 * clock that is set forward looks like sleep, until it is set back or the server contradicts it.
 */
export interface ClockMonitor extends ReadonlyStore<ClockChanges> {
  /** Also runs at start and on foregrounding, which follows any visit to the phone's settings. */
  checkClock: () => void;
}

export async function startClockMonitor({
  clock,
  onClose,
  outbox,
  reportError,
  services: { appLifecycle, deviceClock, generateUuid },
  storage,
}: Dependencies<
  "clock" | "onClose" | "outbox" | "reportError" | "services" | "storage"
>): Promise<ClockMonitor> {
  const storedChanges = createStoredValue(storage, "clockChanges", clockChangesSchema);
  const storedCheckTime = createStoredValue(storage, "clockCheckedAtMs", z.number());
  const initialChanges = (await storedChanges.readValue()) ?? {
    hasChanged: false,
    affectedObservationIds: [],
  };
  const { setState, ...store } = createStore(() => initialChanges);
  store.subscribe((changes) => void storedChanges.writeValue(changes).catch(reportError));

  let lastCheck = {
    epochMs: (await storedCheckTime.readValue()) ?? 0,
    monotonicMs: deviceClock.getMonotonicMs(),
  };
  /** The outbox at the last response. After a restart, every queued item counts as unverified. */
  let verifiedItems: OutboxItem[] = [];

  function recordCheck(): void {
    lastCheck = { epochMs: clock.getEpochMs(), monotonicMs: deviceClock.getMonotonicMs() };
    storedCheckTime.writeValue(lastCheck.epochMs).catch(reportError);
  }

  function hasMovedBackwards(): boolean {
    const minEpochMs = lastCheck.epochMs + deviceClock.getMonotonicMs() - lastCheck.monotonicMs;
    return clock.getEpochMs() < minEpochMs - MAX_CLOCK_ERROR_MS;
  }

  function checkClock(): void {
    if (hasMovedBackwards()) setState({ hasChanged: true });
    recordCheck();
  }

  async function reportChange(unverifiedItems: OutboxItem[]): Promise<void> {
    recordCheck();
    const observationIds = selectPayloads(unverifiedItems, observationEntity).map(({ id }) => id);
    setState(({ affectedObservationIds }) => ({
      hasChanged: false,
      affectedObservationIds: [...affectedObservationIds, ...observationIds].slice(
        -MAX_OBSERVATION_ID_COUNT,
      ),
    }));

    const writes = selectPayloads(unverifiedItems, chargeEntity).map((charge) =>
      buildWrite(clockChangeEntity, { id: generateUuid(), chargeId: charge.id }),
    );
    if (writes.length > 0) await outbox.enqueueWrites(writes);
  }

  async function handleVerification(errorMs: number): Promise<void> {
    const previousItems = verifiedItems;
    verifiedItems = outbox.getState().items;
    if (errorMs > MAX_CLOCK_ERROR_MS || store.getState().hasChanged || hasMovedBackwards()) {
      await reportChange(differenceBy(verifiedItems, previousItems, ({ id }) => id));
    }
  }

  checkClock();
  onClose(appLifecycle.onForeground(checkClock));
  onClose(clock.onVerification(handleVerification));
  return { ...store, checkClock };
}
