import {
  getDependencyId,
  type OutboxItem,
  selectItems,
  selectPayloads,
} from "@/lib/outbox/outboxEntity";
import { formatCount } from "@shared/format/text";
import { listReceivedPhotos } from "@shared/rules/chargePhotos";
import type { Charge } from "@shared/schemas/charges";

import { photoEntity } from "./photoEntity";

/** `absent` is on neither the server nor this phone: it was discarded, or another phone has it. */
export type UploadState = "pending" | "uploaded" | "failed" | "absent";

export interface EvidencePhoto {
  id: string;
  /** The record through which the server supplies the photo. */
  owner: { type: "charge" | "observation" | "dispute"; id: string };
  /** Null for an absent photo. */
  takenAt: string | null;
  uploadState: UploadState;
}

/** Returns the photos of `charge` in the order of capture. */
export function getEvidencePhotos(charge: Charge, outboxItems: OutboxItem[]): EvidencePhoto[] {
  const uploads = selectItems(outboxItems, photoEntity);

  const owner = { type: "charge", id: charge.id } as const;
  const receivedPhotos = listReceivedPhotos(charge);

  return [
    ...charge.observationPhotos.map(({ id }) => id),
    ...charge.photoIds,
    ...(charge.service?.photoIds ?? []),
  ].map((id) => {
    const storedPhoto = receivedPhotos.find((photo) => photo.id === id);
    if (storedPhoto) return { id, owner, takenAt: storedPhoto.takenAt, uploadState: "uploaded" };

    const upload = uploads.find((item) => item.id === id);
    if (!upload) return { id, owner, takenAt: null, uploadState: "absent" };
    const uploadState = upload.lastError ? "failed" : "pending";
    return { id, owner, takenAt: upload.payload.takenAt, uploadState };
  });
}

/** Whether the server refused the charge, or a photo, print or request that belongs to it. */
export function hasRefusedWrite(chargeId: string, outboxItems: OutboxItem[]): boolean {
  return outboxItems.some(
    (item) => item.refusalCode !== null && [item.id, getDependencyId(item)].includes(chargeId),
  );
}

/** `Saved · uploading 2 photos` */
export function formatSyncState(
  charge: Charge,
  outboxItems: OutboxItem[],
  isOnline: boolean,
): string {
  if (hasRefusedWrite(charge.id, outboxItems)) return "Saved on this phone · couldn't sync";
  if (charge.receivedAt === null) return "Saved on this phone · waiting to sync";

  const uploads = selectPayloads(outboxItems, photoEntity).filter(
    ({ chargeId }) => chargeId === charge.id,
  );
  if (uploads.length === 0) return "Saved and synced";
  const photos = formatCount(uploads.length, "photo");
  return isOnline ? `Saved · uploading ${photos}` : `Saved · ${photos} waiting to upload`;
}
