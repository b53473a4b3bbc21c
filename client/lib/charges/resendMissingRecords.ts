import { differenceBy, keyBy, sortBy, uniqBy } from "es-toolkit";

import type { Dependencies } from "@/lib/dependencies";
import { buildWrite, type OutboxWrite } from "@/lib/outbox/outboxEntity";
import { getPhotoDirectory, getPhotoPath } from "@/lib/photos/photoPaths";
import { isActive } from "@shared/rules/chargeState";
import { type Charge, chargeNoticeSchema } from "@shared/schemas/charges";

import { chargeEntity } from "./chargeEntity";
import { isLaterService } from "./chargeRecords";
import { clockChangeEntity } from "./clockChangeEntity";
import { noteEntity } from "./noteEntity";
import { photoEntity } from "./photoEntity";
import { printEntity } from "./printEntity";
import { serviceEntity } from "./serviceEntity";
import { voidRequestEntity } from "./voidRequestEntity";

export const LOST_CANCELLATION_REASON = "It was cancelled before the office restored its records.";

const getId = ({ id }: { id: string }): string => id;

/**
 * Queues each of `confirmedCharges` that `serverCharges` lacks, and likewise their photos and other
 * records. That happens when the database is restored from an older dump.
 */
export async function resendMissingRecords(
  { outbox, services, userId }: Dependencies<"outbox" | "services" | "userId">,
  confirmedCharges: Charge[],
  serverCharges: Charge[],
): Promise<void> {
  const serverChargesById = keyBy(serverCharges, getId);
  const unerasedCharges = confirmedCharges.filter(
    ({ id, erasedAt }) => !erasedAt && !serverChargesById[id]?.erasedAt,
  );

  function buildRecordWrites(charge: Charge): OutboxWrite[] {
    const serverCharge = serverChargesById[charge.id];
    const prints = differenceBy(charge.prints, serverCharge?.prints ?? [], getId);
    const reviews = differenceBy(charge.reviews, serverCharge?.reviews ?? [], getId);
    const clockChanges = serverCharge
      ? []
      : reviews.filter(({ reason }) => reason === "clock_changed");
    const voidRequests = reviews
      .filter(({ reason }) => reason === "void_request")
      .map(({ id, detail }) => ({ id, reason: detail ?? LOST_CANCELLATION_REASON }));

    // Only a supervisor can cancel, so a lost cancellation becomes a request for another.
    const isCancellationLost =
      !isActive(charge) &&
      charge.replacedByChargeId === null &&
      (!serverCharge || isActive(serverCharge));
    if (isCancellationLost && voidRequests.length === 0) {
      voidRequests.push({ id: services.generateUuid(), reason: LOST_CANCELLATION_REASON });
    }

    // A charge with a value that this version lacks is sent again by the phone that issued it.
    const notice = serverCharge ? undefined : chargeNoticeSchema.safeParse(charge).data;
    if (!serverCharge && !notice) return [];
    const service = isLaterService(charge.service, serverCharge?.service)
      ? serviceEntity.payloadSchema.safeParse({ ...charge.service, chargeId: charge.id }).data
      : undefined;
    const ownNotes = differenceBy(charge.addedNotes, serverCharge?.addedNotes ?? [], getId).filter(
      ({ userName }) => userName === charge.agentName,
    );

    return [
      ...(notice ? [buildWrite(chargeEntity, notice)] : []),
      ...clockChanges.map(({ id }) => buildWrite(clockChangeEntity, { id, chargeId: charge.id })),
      ...prints.map((print) => buildWrite(printEntity, print)),
      ...(service ? [buildWrite(serviceEntity, service)] : []),
      ...ownNotes.map((note) => buildWrite(noteEntity, { ...note, chargeId: charge.id })),
      ...voidRequests.map((request) =>
        buildWrite(voidRequestEntity, { ...request, chargeId: charge.id }),
      ),
    ];
  }

  /** A photo that another of the user's phones took has no file here. */
  async function buildPhotoWrites(): Promise<OutboxWrite[]> {
    // Oldest first, so that a photo that a correction shares is sent for the original.
    const missingPhotos = sortBy(unerasedCharges, ["issuedAt"]).flatMap(
      ({ id: chargeId, photos, service, servicePhotos }) => [
        ...differenceBy(photos, serverChargesById[chargeId]?.photos ?? [], getId),
        ...differenceBy(servicePhotos, serverChargesById[chargeId]?.servicePhotos ?? [], getId)
          .filter(({ id }) => service?.photoIds.includes(id))
          .map((photo) => ({ ...photo, chargeId, serviceId: service?.id })),
      ],
    );
    const photos = uniqBy(missingPhotos, getId);
    if (photos.length === 0) return [];
    const paths = new Set(await services.photoFiles.listPhotos(getPhotoDirectory(userId)));
    return photos
      .filter(({ id }) => paths.has(getPhotoPath(userId, id)))
      .map((photo) => buildWrite(photoEntity, photo));
  }

  const writes = [...unerasedCharges.flatMap(buildRecordWrites), ...(await buildPhotoWrites())];
  if (writes.length > 0) await outbox.enqueueWrites(writes);
}
