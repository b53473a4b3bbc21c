import { difference } from "es-toolkit";

import { fetchAllPages } from "@/lib/api/fetchAllPages";
import { type OutboxWrite, selectPayloads } from "@/lib/outbox/outboxItem";
import { getPhotoPath } from "@/lib/photos/photoPaths";
import type { SessionCore } from "@/lib/session/sessionCore";
import { createSyncedList, type SyncedList } from "@/lib/sync/syncedList";
import { DAY_MS } from "@shared/rules/time";
import {
  type Charge,
  type ChargeNotice,
  chargeSchema,
  listChargesEndpoint,
} from "@shared/schemas/charges";

import { addChargeRecords, type ChargeRecords } from "./localCharges";

/** Every TanStack Query that returns charges has a key that starts with this. */
export const CHARGES_QUERY_KEY = "charges";

const RECENT_PERIOD_MS = 2 * DAY_MS;

export interface CapturedPhoto {
  id: string;
  takenAt: string;
}

/** The user's recent charges: the last two days', and at least one page. */
export interface ChargeStore extends SyncedList<Charge> {
  /** Stores the charge, its photos and `relatedWrites` in the outbox, in one write. */
  issueCharge: (
    notice: ChargeNotice,
    photos: CapturedPhoto[],
    relatedWrites?: OutboxWrite[],
  ) => Promise<void>;
  recordPrint: (chargeId: string) => Promise<void>;
  requestVoid: (chargeId: string, reason: string) => Promise<void>;
}

export async function createChargeStore(core: SessionCore): Promise<ChargeStore> {
  const { api, outbox, clock, services } = core;
  const isOld = (charge: Charge): boolean =>
    clock.getEpochMs() - Date.parse(charge.issuedAt) > RECENT_PERIOD_MS;

  const list = await createSyncedList(core, {
    storageKey: "recentCharges",
    itemSchema: chargeSchema,
    maxStoredItemCount: 150,
    fetchItems: () =>
      fetchAllPages(
        (cursor) => api.callEndpoint(listChargesEndpoint, { query: { cursor } }),
        (charges) => charges.some(isOld),
      ),
  });

  async function addConfirmedRecords(chargeId: string, records: ChargeRecords): Promise<void> {
    const charge = list.getState().items.find(({ id }) => id === chargeId);
    if (charge) await list.upsertItems([addChargeRecords(charge, records)]);
    else await core.queryClient.invalidateQueries({ queryKey: [CHARGES_QUERY_KEY] });
  }

  /** A photo stays on the phone until it is uploaded and its charge is no longer recent. */
  function deleteUnusedPhotos(candidateIds: string[]): void {
    const recentPhotoIds = list.getState().items.flatMap((charge) => charge.photoIds);
    const pendingIds = outbox.getState().items.map((item) => item.id);
    for (const photoId of difference(candidateIds, [...recentPhotoIds, ...pendingIds])) {
      services.photoFiles.deletePhoto(getPhotoPath(core.userId, photoId)).catch(core.reportError);
    }
  }

  outbox.onConfirmed("charge", (charge) => list.upsertItems([charge]));
  outbox.onConfirmed("photo", (photo) => addConfirmedRecords(photo.chargeId, { photos: [photo] }));
  outbox.onConfirmed("print", (print) => addConfirmedRecords(print.chargeId, { prints: [print] }));
  outbox.onConfirmed("voidRequest", (review) =>
    addConfirmedRecords(review.chargeId, { reviews: [review] }),
  );

  list.subscribe((_state, { items }) =>
    deleteUnusedPhotos(items.flatMap((charge) => charge.photoIds)),
  );
  outbox.subscribe((_state, { items }) =>
    deleteUnusedPhotos(selectPayloads(items, "photo").map((photo) => photo.id)),
  );

  return {
    ...list,

    issueCharge: (notice, photos, relatedWrites = []) =>
      outbox.enqueueWrites([
        { entity: "charge", payload: notice },
        ...photos.map(({ id, takenAt }) => ({
          entity: "photo" as const,
          payload: { id, takenAt, chargeId: notice.id },
        })),
        ...relatedWrites,
      ]),

    recordPrint: (chargeId) => {
      const payload = { id: services.generateUuid(), chargeId, printedAt: clock.getTimestamp() };
      return outbox.enqueueWrites([{ entity: "print", payload }]);
    },

    requestVoid: (chargeId, reason) => {
      const payload = { id: services.generateUuid(), chargeId, reason };
      return outbox.enqueueWrites([{ entity: "voidRequest", payload }]);
    },
  };
}
