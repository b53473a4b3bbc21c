import { fetchAllPages } from "@/lib/api/fetchAllPages";
import type { SessionCore } from "@/lib/session/sessionCore";
import { createSyncedList, type SyncedList } from "@/lib/sync/syncedList";
import type { Coordinates } from "@shared/schemas/common";
import { listPinsEndpoint, type SweepPin, sweepPinSchema } from "@shared/schemas/pins";

/** Today's sweep pins of every agent in the user's zones. */
export interface PinStore extends SyncedList<SweepPin> {
  dropPin: (zoneId: string, position: Coordinates) => Promise<void>;
}

export async function createPinStore(core: SessionCore): Promise<PinStore> {
  const { api, outbox, clock, services } = core;
  const list = await createSyncedList(core, {
    storageKey: "pins",
    itemSchema: sweepPinSchema,
    maxStoredItemCount: 2000,
    fetchItems: () =>
      fetchAllPages((cursor) => api.callEndpoint(listPinsEndpoint, { query: { cursor } })),
  });
  outbox.onConfirmed("pin", (pin) => list.upsertItems([pin]));

  return {
    ...list,
    dropPin: (zoneId, { lat, lng }) => {
      const id = services.generateUuid();
      const payload = { id, zoneId, lat, lng, createdAt: clock.getTimestamp() };
      return outbox.enqueueWrites([{ entity: "pin", payload }]);
    },
  };
}
