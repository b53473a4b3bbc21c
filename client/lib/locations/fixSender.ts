import { chunk } from "es-toolkit";

import { isRefusal } from "@/lib/api/errors";
import { coalesceRuns } from "@/lib/coalesceRuns";
import { type OutboxItem, selectPayloads } from "@/lib/outbox/outboxItem";
import type { FlagAlerts } from "@/lib/queue/flagAlerts";
import type { SessionCore } from "@/lib/session/sessionCore";
import {
  type AgentLocation,
  createLocationsEndpoint,
  MAX_LOCATION_BATCH_SIZE,
} from "@shared/schemas/locations";
import type { ShiftEvent } from "@shared/schemas/shifts";

import type { FixBuffer } from "./fixBuffer";

interface FixSender {
  /** Resolves to whether the server answered every batch, and at least one. Never rejects. */
  sendFixes: () => Promise<boolean>;
}

function findPendingShiftStart(items: OutboxItem[]): ShiftEvent | undefined {
  const pendingItems = items.filter((item) => item.refusalCode === null);
  return selectPayloads(pendingItems, "shiftEvent").find(({ type }) => type === "shift_start");
}

/** Sends the fixes in `buffer` on request, with each sync, and when a shift start has synced. */
export function startFixSender(
  core: SessionCore,
  buffer: FixBuffer,
  flagAlerts: FlagAlerts,
): FixSender {
  const sendFixes = coalesceRuns(sendBatches);

  /** The server discards a fix outside a shift, so a fix waits for the start event of its shift. */
  function getSendableFixes(): AgentLocation[] {
    const pendingStart = findPendingShiftStart(core.outbox.getState().items);
    return buffer.getFixes().filter((fix) => !pendingStart || fix.at < pendingStart.at);
  }

  async function sendBatch(locations: AgentLocation[]): Promise<void> {
    try {
      const response = await core.api.callEndpoint(createLocationsEndpoint, {
        body: { locations },
      });
      await flagAlerts.receiveOpenItems(response.queueItems).catch(core.reportError);
    } catch (error) {
      // A refused batch is dropped, because it would block every later fix.
      if (!isRefusal(error)) throw error;
    }
    await buffer.removeFixes(locations);
  }

  async function sendBatches(): Promise<boolean> {
    const batches = chunk(getSendableFixes(), MAX_LOCATION_BATCH_SIZE);
    try {
      for (const batch of batches) await sendBatch(batch);
      return batches.length > 0;
    } catch (error) {
      core.reportError(error);
      return false;
    }
  }

  core.onSync(async () => {
    await sendFixes();
  });
  core.outbox.subscribe((state, previousState) => {
    const previousStart = findPendingShiftStart(previousState.items);
    if (previousStart && previousStart.id !== findPendingShiftStart(state.items)?.id) {
      void sendFixes();
    }
  });

  return { sendFixes };
}
