import type { Dependencies } from "@/lib/dependencies";
import { defineOutboxEntity, MissingFileError, requireRecordId } from "@/lib/outbox/outboxEntity";
import { getPhotoPath } from "@/lib/photos/photoPaths";
import { chargePhotoSchema, uploadPhotoEndpoint } from "@shared/schemas/chargePhotos";

import { type ChargeDependencies, persistChargeRecords } from "./chargeRecords";

export const photoEntity = defineOutboxEntity({
  name: "photo",
  payloadSchema: chargePhotoSchema.pick({ id: true, chargeId: true, takenAt: true }),
  isEvidence: true,
  isUpload: true,
  attachmentNoun: "photo",
  getDependencyId: ({ chargeId }) => chargeId,
  describePayload: ({ chargeId }) => ({ title: "Charge", chargeId }),
  async deliverPayload(
    { chargeId, ...body },
    dependencies: ChargeDependencies & Dependencies<"services" | "userId">,
  ) {
    const { api, services, userId } = dependencies;
    const appendFile = (form: FormData): Promise<void> =>
      services.photoFiles
        .appendPhoto(form, getPhotoPath(userId, body.id))
        .catch((cause: unknown) => {
          throw new MissingFileError(`Cannot read the file of photo ${body.id}`, { cause });
        });
    const input = { params: { id: chargeId }, body };
    const photo = await api.callEndpoint(uploadPhotoEndpoint, input, { appendFile });
    await persistChargeRecords(dependencies, chargeId, {
      photos: [requireRecordId(body.id, photo)],
    });
  },
});
