import { partition } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { OutboxWrite } from "@/lib/outbox/outboxItem";
import type { SessionCore } from "@/lib/session/sessionCore";
import type { SyncedList, SyncedListState } from "@/lib/sync/syncedList";
import { foldPlate } from "@shared/rules/plate";
import { SECOND_MS } from "@shared/rules/time";
import type { ChargeNotice } from "@shared/schemas/charges";
import type { Flag, QueueOutcome, Resolution } from "@shared/schemas/queue";

import { applyPendingResolutions } from "./pendingResolutions";
import {
  buildConflictToast,
  handleResolutionResults,
  selectRefusedResolutions,
} from "./resolutionResults";
import { createServerQueue } from "./serverQueue";

export const UNDO_INTERVAL_MS = 5 * SECOND_MS;

/** The outcomes that need no charge. */
export type OneTapOutcome = Exclude<QueueOutcome, "charged">;

export interface QueueState extends Omit<SyncedListState<Flag>, "items"> {
  openItems: Flag[];
  resolvedItems: Flag[];
}

/** The queue as the user sees it: the server's items, with the user's unsent resolutions applied. */
export interface QueueStore
  extends StoreApi<QueueState>, Pick<SyncedList<Flag>, "refreshItems" | "upsertItems"> {
  /** Stores the resolution now, offers Undo in a toast, and sends it when that offer ends. */
  resolveItem: (item: Flag, outcome: OneTapOutcome) => Promise<void>;
  /**
   * Returns the writes that resolve the open flags of the notice's plate and zone. The item that
   * started the charge, `queueItemId`, is included unless the officer entered another vehicle.
   */
  buildChargeResolutions: (notice: ChargeNotice, queueItemId?: string) => OutboxWrite[];
}

export async function createQueueStore(core: SessionCore): Promise<QueueStore> {
  const { outbox, clock, toasts, services } = core;
  const serverQueue = await createServerQueue(core);
  const store = createStore(() => deriveState());

  function deriveState(previousState?: QueueState): QueueState {
    const { items, ...refreshState } = serverQueue.getState();
    const [openItems, resolvedItems] = partition(
      applyPendingResolutions(items, outbox.getState().items, core.profile.getState().user),
      (item) => item.status === "open",
    );
    // The tab bar reads `openItems`, and must not render for an unrelated change of the outbox.
    const isUnchanged = previousState && shallow(previousState.openItems, openItems);
    return {
      ...refreshState,
      resolvedItems,
      openItems: isUnchanged ? previousState.openItems : openItems,
    };
  }

  function buildWrite(item: Flag, resolution: Omit<Resolution, "id">): OutboxWrite {
    const id = services.generateUuid();
    return {
      entity: "resolution",
      payload: { ...resolution, id, queueItemId: item.id, plate: item.plate },
    };
  }

  async function undoResolution(resolutionId: string, plate: string): Promise<void> {
    const isWithdrawn = await outbox.withdrawItem(resolutionId).catch(core.reportError);
    if (!isWithdrawn) {
      toasts.showToast({ tone: "warning", message: `Couldn't undo. ${plate} stays resolved.` });
    }
  }

  /** A new resolution replaces any of the same item that the server refused. */
  async function withdrawRefusedResolutions(item: Flag): Promise<void> {
    for (const { id, queueItemId } of selectRefusedResolutions(outbox.getState())) {
      if (queueItemId === item.id) await outbox.withdrawItem(id);
    }
  }

  async function resolveItem(item: Flag, outcome: OneTapOutcome): Promise<void> {
    const resolvedItem = store.getState().resolvedItems.find(({ id }) => id === item.id);
    if (resolvedItem?.resolvedBy === core.userId) return;
    if (resolvedItem) {
      return toasts.showToast(buildConflictToast(item.plate, resolvedItem.resolvedByName));
    }

    await withdrawRefusedResolutions(item);
    const write = buildWrite(item, { outcome, resolvedAt: clock.getTimestamp() });
    await outbox.enqueueWrites([write], { holdMs: UNDO_INTERVAL_MS });
    toasts.showToast({
      tone: "success",
      message: `${item.plate} marked as ${outcome}`,
      durationMs: UNDO_INTERVAL_MS,
      action: { label: "Undo", onPress: () => void undoResolution(write.payload.id, item.plate) },
    });
  }

  function buildChargeResolutions(notice: ChargeNotice, queueItemId?: string): OutboxWrite[] {
    const isCharged = ({ id, plate, zoneId }: Flag): boolean =>
      id === queueItemId
        ? foldPlate(plate) === foldPlate(notice.plate)
        : plate === notice.plate && zoneId === notice.zoneId;
    const resolution = {
      outcome: "charged",
      chargeId: notice.id,
      resolvedAt: notice.issuedAt,
    } as const;
    return store
      .getState()
      .openItems.filter(isCharged)
      .map((item) => buildWrite(item, resolution));
  }

  serverQueue.subscribe(() => store.setState(deriveState));
  outbox.subscribe(() => store.setState(deriveState));
  handleResolutionResults(core, serverQueue);

  const { refreshItems, upsertItems } = serverQueue;
  return { ...store, refreshItems, upsertItems, resolveItem, buildChargeResolutions };
}
