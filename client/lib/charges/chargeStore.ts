import { difference } from "es-toolkit";

import { fetchAllPages } from "@/lib/api/fetchAllPages";
import type { ServerList } from "@/lib/cache/serverList";
import type { Dependencies } from "@/lib/dependencies";
import { buildWrite, type OutboxWrite } from "@/lib/outbox/outboxEntity";
import { getPhotoPath } from "@/lib/photos/photoPaths";
import { DAY_MS } from "@shared/rules/time";
import {
  type Charge,
  type ChargeNotice,
  chargeSchema,
  listChargesEndpoint,
} from "@shared/schemas/charges";

import { chargeEntity } from "./chargeEntity";
import { CHARGES_QUERY_KEY, mergeChargeCopies } from "./chargeRecords";
import { applyPendingCharges } from "./localCharges";
import { photoEntity } from "./photoEntity";
import { printEntity } from "./printEntity";
import { resendMissingRecords } from "./resendMissingRecords";
import { voidRequestEntity } from "./voidRequestEntity";

const RECENT_PERIOD_MS = 7 * DAY_MS;

export interface CapturedPhoto {
  id: string;
  takenAt: string;
}

/** The user's unsent and recent charges, newest first: the last 7 days', and at least one page. */
export interface ChargeStore extends ServerList<Charge> {
  /** Stores the charge, its photos and `relatedWrites` in the outbox, in one write. */
  issueCharge: (
    notice: ChargeNotice,
    photos: CapturedPhoto[],
    relatedWrites?: OutboxWrite[],
  ) => Promise<void>;
  recordPrint: (chargeId: string) => Promise<void>;
  requestVoid: (chargeId: string, reason: string) => Promise<void>;
}

export function listPhotoIds(charges: Charge[]): string[] {
  return charges.flatMap((charge) => charge.photoIds);
}

export async function createChargeStore(
  dependencies: Dependencies<
    "api" | "clock" | "openServerList" | "outbox" | "reportError" | "services" | "userId"
  >,
): Promise<ChargeStore> {
  const { api, clock, openServerList, outbox, reportError, services, userId } = dependencies;
  const isOld = (charge: Charge): boolean =>
    clock.getEpochMs() - Date.parse(charge.issuedAt) > RECENT_PERIOD_MS;

  async function fetchRecentCharges(confirmedCharges: Charge[]): Promise<Charge[]> {
    const serverCharges = await fetchAllPages(
      (cursor) => api.callEndpoint(listChargesEndpoint, { query: { cursor } }),
      (charges) => charges.some(isOld),
    );
    const expectedCharges = confirmedCharges.filter(
      (charge) => charge.agentId === userId && !isOld(charge),
    );
    await resendMissingRecords(dependencies, expectedCharges, serverCharges);
    return serverCharges;
  }

  const list = await openServerList({
    name: CHARGES_QUERY_KEY,
    itemSchema: chargeSchema,
    // With a key for each charge, a confirmation writes only that charge.
    getPartitionName: ({ id }) => id,
    fetchItems: fetchRecentCharges,
    applyPendingWrites: applyPendingCharges,
    mergeCopies: mergeChargeCopies,
  });

  // A photo stays on the phone until it is uploaded and a refresh has removed its charge.
  list.subscribe((state, previousState) => {
    if (state.refreshedAt === previousState.refreshedAt) return;
    const usedIds = [...listPhotoIds(state.items), ...outbox.getState().items.map(({ id }) => id)];
    for (const photoId of difference(listPhotoIds(previousState.items), usedIds)) {
      services.photoFiles.deletePhoto(getPhotoPath(userId, photoId)).catch(reportError);
    }
  });

  return {
    ...list,

    issueCharge: (notice, photos, relatedWrites = []) =>
      outbox.enqueueWrites([
        buildWrite(chargeEntity, notice),
        ...photos.map((photo) => buildWrite(photoEntity, { ...photo, chargeId: notice.id })),
        ...relatedWrites,
      ]),

    recordPrint: (chargeId) => {
      const print = { id: services.generateUuid(), chargeId, printedAt: clock.getTimestamp() };
      return outbox.enqueueWrites([buildWrite(printEntity, print)]);
    },

    requestVoid: (chargeId, reason) => {
      const request = { id: services.generateUuid(), chargeId, reason };
      return outbox.enqueueWrites([buildWrite(voidRequestEntity, request)]);
    },
  };
}
